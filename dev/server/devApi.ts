import { resolve } from 'node:path';
import pino from 'pino';

import { createServer, type Server } from '../../server/app';
import { createPool, DEFAULT_POOL_SIZE } from '../../server/db/database';
import { DiskMediaStore } from '../../server/media/diskStore';
import { isFfmpegAvailable } from '../../server/media/ffmpeg';
import { getDatabaseUrl } from './databaseAdmin';
import { createDevConfig } from './devConfig';
import { createOutbox } from './outbox';
import { registerOutboxRoutes } from './outboxRoutes';
import { assertPortIsFree, prepareDatabase } from './preflight';

export const HOST = process.env.HOST ?? '127.0.0.1';
const API_PORT = Number(process.env.PORT ?? 3000);
export const API_URL = `http://${HOST}:${API_PORT}`;
const MEDIA_DIRECTORY = resolve(process.env.MEDIA_DIR ?? '.data/media');
const POOL_SIZE = Number(process.env.DATABASE_POOL_SIZE ?? DEFAULT_POOL_SIZE);
const OUTBOX_POOL_SIZE = 2;

interface DevApi {
  server: Server;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Builds the API and its jobs with stand-ins, on a migrated database that holds the places. */
export async function createDevApi(
  defaultPublicUrl: string,
  appLinkPrefix?: string,
): Promise<DevApi> {
  const config = {
    ...createDevConfig(process.env.PUBLIC_URL ?? defaultPublicUrl),
    appLinkPrefix,
  };
  await assertPortIsFree(HOST, API_PORT, 'PORT');
  console.log('Preparing the database (the first start loads the places)…');
  await prepareDatabase();
  if (!(await isFfmpegAvailable(config))) {
    console.warn(
      'Video uploads need ffmpeg and ffprobe. Add them to PATH, or set FFMPEG_PATH and FFPROBE_PATH.',
    );
  }

  const logger = pino({ level: process.env.LOG_LEVEL ?? 'warn' });
  const pool = createPool(getDatabaseUrl(), logger, POOL_SIZE);
  const outboxPool = createPool(getDatabaseUrl(), logger, OUTBOX_POOL_SIZE);
  const outbox = await createOutbox(outboxPool);
  const server = await createServer({
    config,
    pool,
    logger,
    clock: { now: () => new Date() },
    mailSender: outbox.mailSender,
    pushSender: outbox.pushSender,
    mediaStore: new DiskMediaStore(MEDIA_DIRECTORY),
  });
  registerOutboxRoutes(server.app, outbox);

  return {
    server,
    async start() {
      await server.startJobs();
      await server.app.listen({ host: HOST, port: API_PORT });
    },
    async stop() {
      await server.close();
      await Promise.all([pool.end(), outboxPool.end()]);
    },
  };
}
