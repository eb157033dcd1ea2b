import assert from 'node:assert/strict';
import { relative } from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, PLATFORMS, readText } from './project';
import {
  buildReleaseBundle,
  compileBytecode,
  getSizeMb,
  HAS_HERMES_COMPILER,
  MAX_BYTECODE_MB,
} from './releaseBundle';

const NON_APP_DIRECTORY = /^(bench|deploy|dev|scripts|server|test)\//;

for (const platform of PLATFORMS) {
  test(`Release bundle for ${platform}`, async context => {
    const outputDirectory = createTemporaryDirectory(context);
    const bundlePath = await buildReleaseBundle(platform, outputDirectory);

    await context.test('holds only the app and its libraries', () => {
      const { sources } = JSON.parse(readText(`${bundlePath}.map`)) as {
        sources: string[];
      };
      const paths = sources.map(source => relative('.', source));
      assert.ok(paths.includes('src/native/index.ts'));
      assert.deepEqual(
        paths.filter(path => NON_APP_DIRECTORY.test(path)),
        [],
      );
    });

    await context.test(
      `compiles to under ${MAX_BYTECODE_MB} MB of Hermes bytecode`,
      { skip: !HAS_HERMES_COMPILER && 'hermesc has no build for Arm Linux' },
      async () => {
        const bytecodePath = await compileBytecode(bundlePath);
        context.diagnostic(
          `JavaScript ${getSizeMb(bundlePath)} MB, bytecode ${getSizeMb(bytecodePath)} MB`,
        );
        assert.ok(getSizeMb(bytecodePath) < MAX_BYTECODE_MB);
      },
    );
  });
}
