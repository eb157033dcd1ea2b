const { createTransformer } = require('babel-jest');

/** Lazy imports, like Metro's inline requires, let Babel skip the library files that the app never uses. */
module.exports = createTransformer({
  configFile: false,
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
});
