import { afterAll, beforeAll } from 'vitest';

import { startTestServer, type TestServer } from './testServer';

/** One server for the calling test file. Its fields are set before the first test. */
export function setUpTestServer(
  options?: Parameters<typeof startTestServer>[0],
) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop());
  return server;
}
