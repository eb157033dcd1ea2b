import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import type { Pool } from 'pg';
import { mergeConfig, preview, type Plugin } from 'vite';

import { createProxyConfig } from '../../../dev/vite/proxyConfig';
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

async function listEmptyTables(pool: Pool) {
  const { rows } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const { rowCount } = await pool.query(`select from "${tablename}" limit 1`);
    if (rowCount === 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

/** Starts a real API server, and serves the built app in front of it as `npm run dev` does. */
export async function startSite() {
  const server = await startTestServer();
  const { pool, config } = server.context;
  const emptyTableNames = await listEmptyTables(pool);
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

  /** Deleting rows is much faster than cloning the database with its places again. */
  async function resetState() {
    await pool.query(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );
    await server.waitForJobs();
    for (const tableName of ['accounts', ...emptyTableNames]) {
      await pool.query(`delete from "${tableName}"`);
    }
    server.clock.setTime(new Date());
    await setApiReachable(true);
  }

  async function stop() {
    await webServer.close();
    await server.stop();
  }

  return { url, server, setApiReachable, resetState, stop };
}

export type Site = Awaited<ReturnType<typeof startSite>>;
