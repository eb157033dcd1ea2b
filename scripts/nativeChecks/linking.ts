import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { describe, test } from 'node:test';

import { dependencies } from '../../package.json';
import {
  createTemporaryDirectory,
  listFiles,
  PLATFORMS,
  readText,
  runTool,
} from './project';

const NATIVE_LIBRARIES = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

/** Runs the commands that the Podfile and settings.gradle run. */
function listLinkedLibraries(platform: string): string[] {
  const [reactNativeConfig, expoConfig] = [
    'react-native-config',
    'resolve',
  ].map(command =>
    JSON.parse(
      runTool([
        'expo-modules-autolinking',
        command,
        '--platform',
        platform,
        '--json',
      ]),
    ),
  );
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(
      ({ packageName }: { packageName: string }) => packageName,
    ),
  ];
}

/** Omits the libraries that have no spec or that ship their generated code. */
function listCodegenSpecNames(): string[] {
  return NATIVE_LIBRARIES.map(
    name =>
      JSON.parse(readText(`node_modules/${name}/package.json`)).codegenConfig,
  )
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => config.name);
}

describe('Native libraries', () => {
  for (const platform of PLATFORMS) {
    test(`autolinking finds all ${NATIVE_LIBRARIES.length} for ${platform}`, () => {
      const linkedLibraries = listLinkedLibraries(platform);
      assert.deepEqual(
        NATIVE_LIBRARIES.filter(name => !linkedLibraries.includes(name)),
        [],
      );
    });

    test(`codegen generates every spec for ${platform}`, context => {
      const outputDirectory = createTemporaryDirectory(context);
      runTool([
        'react-native',
        'codegen',
        '--platform',
        platform,
        '--outputPath',
        outputDirectory,
      ]);
      const outputPaths = listFiles(outputDirectory).join('\n');
      assert.deepEqual(
        listCodegenSpecNames().filter(
          name => !outputPaths.includes(`/${name}`),
        ),
        [],
      );
    });
  }
});
