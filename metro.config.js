const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const publicSettings = require('./publicSettings');

const defaultConfig = getDefaultConfig(__dirname);

const svgComponentConfig = {
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: defaultConfig.resolver.assetExts.filter(
      extension => extension !== 'svg',
    ),
    sourceExts: [...defaultConfig.resolver.sourceExts, 'svg'],
  },
};

const settingsConfig = {
  // Babel inlines the settings, so a cached module would keep the values of an earlier build.
  cacheVersion: JSON.stringify(publicSettings),
  transformer: {
    async getTransformOptions(entryFiles, options) {
      if (!options.dev && !publicSettings.API_URL?.startsWith('https://')) {
        throw new Error(
          `A release build needs an https API_URL, in .env or the environment. API_URL is ${publicSettings.API_URL || 'not set'}.`,
        );
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options);
    },
  },
};

module.exports = withSentryConfig(
  mergeConfig(defaultConfig, svgComponentConfig, settingsConfig),
);
