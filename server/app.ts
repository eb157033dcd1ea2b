import type { FastifyInstance } from 'fastify';

import type { Context, ServerDependencies } from './context';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createPreparedDatabase } from './db/preparedDatabase';
import { JOBS, ROUTES } from './domains';
import { createHttpServer } from './http/httpServer';
import {
  migrateJobTables,
  startJobRunners,
  type JobRunners,
} from './jobs/runner';
import { RealtimeHub } from './realtime/hub';
import { loadPlaces } from './places/loadPlaces';

export interface Server {
  context: Context;
  /** The entry point calls `listen` on it. */
  app: FastifyInstance;
  startJobs(): Promise<void>;
  /** Drains requests and jobs. The entry point ends the pool afterwards. */
  close(): Promise<void>;
}

/** Migrates the database, then builds the API and its jobs without starting either. */
export async function createServer(
  dependencies: ServerDependencies,
): Promise<Server> {
  const context: Context = {
    ...dependencies,
    db: createDatabase(dependencies.pool),
    preparedDb: createPreparedDatabase(dependencies.pool),
    realtime: new RealtimeHub(dependencies.pool, dependencies.logger),
  };
  await migrateJobTables(context);
  await migrateDatabase(context.db);
  await loadPlaces(context.db);

  const app = await createHttpServer(context, ROUTES);
  let jobRunners: JobRunners | undefined;
  return {
    context,
    app,
    async startJobs() {
      jobRunners = await startJobRunners(context, JOBS);
    },
    async close() {
      await app.close();
      await jobRunners?.stop();
      await context.realtime.close();
    },
  };
}
