const createSharedTransformer = require('./createSharedTransformer');

/** Lazy imports, like Metro's inline requires, let Babel skip the library files that the app never uses. */
module.exports = createSharedTransformer({
  configFile: false,
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
});
