const publicSettings = require('./publicSettings');

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    ['module-resolver', { alias: { '@': './src', '@contract': './contract' } }],
    [
      'module:react-native-dotenv',
      { allowlist: Object.keys(publicSettings), quiet: true },
    ],
  ],
};
