const preset = require('@react-native/jest-preset/jest-preset');

// Babel inlines this into the release entry. No test sends a request to it.
process.env.API_URL = 'https://fullnine.example';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  'lucide-static',
  'nanoid',
];

function createProject(platform) {
  return {
    displayName: platform,
    roots: ['<rootDir>/test/phone'],
    testEnvironment: preset.testEnvironment,
    haste: { ...preset.haste, defaultPlatform: platform },
    resolver: '<rootDir>/test/phone/support/resolver.js',
    transform: {
      '\\.svg$': '<rootDir>/test/phone/support/svgTransformer.js',
      'node_modules/.+\\.(js|tsx?)$':
        '<rootDir>/test/phone/support/libraryTransformer.js',
      '\\.(js|tsx?)$': '<rootDir>/test/phone/support/sourceTransformer.js',
      ...preset.transform,
    },
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      // These builds are already plain JavaScript.
      'node_modules/.+/lib/commonjs/.+\\.js$',
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/libraryMocks.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/phone/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/phone/support/globalTeardown.js',
  // In one process, the two projects share their Babel transforms.
  maxWorkers: 1,
  testTimeout: 120_000,
};
