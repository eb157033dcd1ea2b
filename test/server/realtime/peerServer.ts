import { onTestFinished } from 'vitest';

import { createServer } from '../../../server/app';
import {
  createTestDependencies,
  createTestPool,
} from '../support/dependencies';
import type { TestServer } from '../support/testServer';

/** A second server on the database of `server`, with its own pool. It stops when the test ends. */
export async function createPeerServer(server: TestServer) {
  const pool = createTestPool(server.databaseUrl);
  const peer = await createServer(createTestDependencies(pool, server.url));
  onTestFinished(async () => {
    await peer.close();
    await pool.end();
  });
  return {
    app: peer.app,
    pool,
    realtime: peer.context.realtime,
  };
}

export async function startPeerServer(server: TestServer) {
  const peer = await createPeerServer(server);
  return {
    ...peer,
    url: await peer.app.listen({ host: '127.0.0.1', port: 0 }),
  };
}
