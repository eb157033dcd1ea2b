import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { mergeConfig, preview, type Plugin } from 'vite';

import { createProxyConfig } from '../../../dev/vite/proxyConfig';
import { clearDatabase, deleteJobs } from '../../server/support/clearDatabase';
import { createTestDatabase } from '../../server/support/databases';
import { createTestPool } from '../../server/support/dependencies';
import { startTestServer } from '../../server/support/testServer';

export const BUILD_DIRECTORY = resolve('.data/browser-tests');

/** The preview server would otherwise gzip the whole bundle for each page. */
const NO_COMPRESSION_PLUGIN: Plugin = {
  name: 'no-compression',
  configurePreviewServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

/** Starts a real API server, and serves the built app in front of it as `npm run dev` does. */
export async function startSite() {
  const database = await createTestDatabase();
  const pool = createTestPool(database.url);
  const server = await startTestServer(pool);
  const { config } = server.context;
  const webServer = await preview(
    mergeConfig(createProxyConfig(server.url), {
      configFile: false,
      logLevel: 'silent',
      plugins: [NO_COMPRESSION_PLUGIN],
      build: { outDir: BUILD_DIRECTORY },
      preview: {
        host: '127.0.0.1',
        port: 0,
        headers: { 'Cache-Control': 'max-age=3600' },
      },
    }),
  );
  const { port } = webServer.httpServer.address() as AddressInfo;
  const url = `http://127.0.0.1:${port}`;
  config.publicUrl = `${url}/api`;
  config.appLinkPrefix = `${url}/`;

  /** While `isReachable` is false, every page's API requests and sockets are dropped. */
  async function setApiReachable(isReachable: boolean) {
    await fetch(`${url}/dev/connection`, {
      method: isReachable ? 'PUT' : 'DELETE',
    });
  }

  async function resetState() {
    await deleteJobs(pool);
    await server.waitForJobs();
    await clearDatabase(pool);
    server.clock.setTime(new Date());
    await setApiReachable(true);
  }

  async function stop() {
    await webServer.close();
    await server.stop();
    await pool.end();
    await database.drop();
  }

  return { url, server, setApiReachable, resetState, stop };
}

export type Site = Awaited<ReturnType<typeof startSite>>;
