module.exports = () => global.stopTestServer();
