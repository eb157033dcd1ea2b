import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { test } from 'node:test';

import {
  createTemporaryDirectory,
  PLATFORMS,
  readText,
  runTool,
} from './project';

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 9;
const NON_APP_DIRECTORY = /^(bench|deploy|dev|scripts|server|test)\//;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const IS_ARM_LINUX = process.platform === 'linux' && process.arch === 'arm64';

function getSizeMb(path: string): number {
  return Number((statSync(path).size / BYTES_PER_MB).toFixed(2));
}

for (const platform of PLATFORMS) {
  test(`Release bundle for ${platform}`, async context => {
    const outputDirectory = createTemporaryDirectory(context);
    const bundlePath = join(outputDirectory, 'index.bundle');
    runTool([
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // Xcode and Gradle also leave minification to Hermes.
      '--minify=false',
      '--entry-file=index.js',
      '--max-workers=2',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);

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
      { skip: IS_ARM_LINUX && 'hermesc has no build for Arm Linux' },
      () => {
        const bytecodePath = `${bundlePath}.hbc`;
        execFileSync(HERMESC_PATH, [
          '-w',
          '-O',
          '-emit-binary',
          '-output-source-map',
          '-out',
          bytecodePath,
          bundlePath,
        ]);
        context.diagnostic(
          `JavaScript ${getSizeMb(bundlePath)} MB, bytecode ${getSizeMb(bytecodePath)} MB`,
        );
        assert.ok(getSizeMb(bytecodePath) < MAX_BYTECODE_MB);
      },
    );
  });
}
