import { onTestFinished } from 'vitest';

import { createServer } from '../../../server/app';
import { createTestDependencies } from '../support/dependencies';
import type { TestServer } from '../support/testServer';

/** A second server on the database of `server`, with its own pool. It stops when the test ends. */
export async function createPeerServer(server: TestServer) {
  const dependencies = createTestDependencies(server.databaseUrl, server.url);
  const peer = await createServer(dependencies);
  onTestFinished(async () => {
    await peer.close();
    await dependencies.pool.end();
  });
  return {
    app: peer.app,
    pool: dependencies.pool,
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
