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
  ],
};
