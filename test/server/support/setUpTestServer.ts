import { afterAll, beforeAll } from 'vitest';

import { startTestServer, type TestServer } from './testServer';
import { openWorkerPool } from './workerPool';

/** One server for the calling test file, on an emptied database. Its fields are set before the first test. */
export function setUpTestServer(
  options?: Parameters<typeof startTestServer>[1],
) {
  const server = {} as TestServer;
  beforeAll(async () => {
    const pool = await openWorkerPool();
    Object.assign(server, await startTestServer(pool, options));
  });
  afterAll(() => server.stop());
  return server;
}
