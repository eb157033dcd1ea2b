// Browsers have these and Hermes does not. The phone entry polyfills Intl.PluralRules.
const INTL_APIS_ABSENT_FROM_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', '.data/', 'test-results/', 'android/', 'ios/'],
  rules: {
    'react-native/no-inline-styles': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      // This code runs on Hermes, so it may use only the globals that React Native defines.
      files: ['App.tsx', 'src/**', 'contract/**'],
      globals: { AbortSignal: 'readonly' },
      rules: {
        'no-undef': 'error',
        'no-restricted-globals': [
          'error',
          '__DEV__',
          'document',
          'navigator',
          'process',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          ...INTL_APIS_ABSENT_FROM_HERMES.map(property => ({
            object: 'Intl',
            property,
          })),
        ],
      },
    },
  ],
};
