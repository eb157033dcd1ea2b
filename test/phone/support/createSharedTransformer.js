const { createTransformer } = require('babel-jest');

/** Jest caches each project's transforms apart, although Babel's output is the same for iOS and Android. */
module.exports = function createSharedTransformer(babelOptions) {
  const transformer = createTransformer(babelOptions);
  const resultsByKey = new Map();
  return {
    ...transformer,
    process(source, path, options) {
      const key = [path, options.instrument, source].join();
      if (!resultsByKey.has(key)) {
        resultsByKey.set(key, transformer.process(source, path, options));
      }
      return resultsByKey.get(key);
    },
  };
};
