// Only these variables can reach the bundle.
const PUBLIC_SETTINGS = [
  'API_URL',
  'SENTRY_DSN',
  'GOOGLE_MAPS_IOS_KEY',
  'GOOGLE_MAPS_ANDROID_KEY',
];

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    ['module-resolver', { alias: { '@': './src', '@contract': './contract' } }],
    ['module:react-native-dotenv', { allowlist: PUBLIC_SETTINGS, quiet: true }],
  ],
};
