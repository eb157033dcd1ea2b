const createSharedTransformer = require('./createSharedTransformer');

/** Uses babel.config.js, as the phone's bundler does. */
module.exports = createSharedTransformer();
