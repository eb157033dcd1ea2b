const { fork } = require('node:child_process');
const { once } = require('node:events');

/** Runs the real server in a child process, because it cannot load in React Native's test environment. */
module.exports = async function startServer() {
  const child = fork(require.resolve('./runServer.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [apiUrl] = await Promise.race([
    once(child, 'message'),
    exit.then(([code]) => {
      throw new Error(`The test server exited with code ${code}`);
    }),
  ]);
  process.env.TEST_API_URL = apiUrl;
  global.stopTestServer = () => {
    child.disconnect();
    return exit;
  };
};
