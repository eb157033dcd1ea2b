import { rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';

import { createServer } from '../../../server/app';
import { createApiClient } from './apiClient';
import { clearDatabase } from './clearDatabase';
import { createTestDependencies } from './dependencies';

const JOB_TIMEOUT_MS = 60_000;
const JOB_POLL_INTERVAL_MS = 15;

/** Empties the throwaway database of `pool`, then starts the API and its jobs on a free loopback port. */
export async function startTestServer(
  pool: Pool,
  options: { now?: string } = {},
) {
  const dependencies = createTestDependencies(pool, 'http://127.0.0.1');
  const { clock, config, mediaStore } = dependencies;
  if (options.now) {
    clock.setTime(options.now);
  }
  await clearDatabase(pool);
  const server = await createServer(dependencies);
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  config.publicUrl = url;
  await server.startJobs();

  /** Resolves once no job is due or running. */
  async function waitForJobs() {
    const deadline = Date.now() + JOB_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const { rowCount } = await pool.query(
        `select from graphile_worker.jobs
         where locked_at is not null or (run_at <= now() and attempts < max_attempts)`,
      );
      if (rowCount === 0) {
        return;
      }
      await sleep(JOB_POLL_INTERVAL_MS);
    }
    throw new Error(`Jobs still due after ${JOB_TIMEOUT_MS} ms`);
  }

  /** Moves the clock and runs the delayed jobs that become due. */
  async function advanceTime(durationMs: number) {
    await waitForJobs();
    clock.advanceTime(durationMs);
    await pool.query(
      `select graphile_worker.reschedule_jobs(array[id], run_at => run_at - make_interval(secs => $1))
       from graphile_worker.jobs`,
      [durationMs / 1000],
    );
    // Wakes the workers before their next poll.
    await pool.query(`select pg_notify('jobs:insert', '{"count":4}')`);
    await waitForJobs();
  }

  async function stop() {
    // A response that a test left unread would hold its connection until the keep-alive timeout.
    server.app.server.closeAllConnections();
    await server.close();
    await rm(mediaStore.rootDirectory, { recursive: true, force: true });
  }

  return {
    url,
    databaseUrl: pool.options.connectionString as string,
    context: server.context,
    db: server.context.db,
    clock,
    mailbox: dependencies.mailSender,
    pushRecorder: dependencies.pushSender,
    mediaDirectory: mediaStore.rootDirectory,
    anonymous: createApiClient(url),
    waitForJobs,
    advanceTime,
    stop,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
