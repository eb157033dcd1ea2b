import { once } from 'node:events';
import getPort from 'get-port';

import { createTestDatabase } from '../../server/support/databases';
import prepareTemplateDatabase from '../../server/support/globalSetup';

/** Serves the dev API on a throwaway database until the parent process disconnects. */
async function runServer() {
  const disconnection = once(process, 'disconnect');
  await prepareTemplateDatabase();
  const database = await createTestDatabase();
  process.env.DATABASE_URL = database.url;
  process.env.DATABASE_POOL_SIZE = '8';
  process.env.HOST = '127.0.0.1';
  process.env.PORT = String(await getPort({ host: process.env.HOST }));

  // This module reads the environment when it loads.
  const { API_URL, createDevApi } = require('../../../dev/server/devApi');
  const api = await createDevApi(API_URL);
  await api.start();
  process.send!(API_URL);

  await disconnection;
  await api.stop();
  await database.drop();
}

runServer();
