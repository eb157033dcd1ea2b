import { Client } from 'pg';

import { waitUntil } from './waitUntil';

/**
 * If its client disconnects meanwhile, a transaction paused 'before commit'
 * rolls back. One paused 'during commit' commits without an acknowledgement.
 */
export const PAUSE_POINTS = ['before commit', 'during commit'] as const;
export type PausePoint = (typeof PAUSE_POINTS)[number];

const PAUSE_LOCK_ID = 9;

/** A direct connection to a deployment's database, which pauses the writes of its servers and watches its jobs. */
export async function connectDatabaseControl(databaseUrl: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(`
    create function wait_for_pause_lock() returns trigger language plpgsql
    as 'begin perform pg_advisory_xact_lock_shared(${PAUSE_LOCK_ID}); return null; end'`);
  let triggerCount = 0;

  async function selectRows(query: string, values?: unknown[]) {
    return (await client.query(query, values)).rows;
  }

  return {
    selectRows,

    /** Makes `pauseWrites` apply to each write of a row of `table` that meets `condition`. */
    async addPausePoint(table: string, point: PausePoint, condition = 'true') {
      triggerCount += 1;
      await client.query(`
        create constraint trigger pause_${triggerCount} after insert or update on ${table}
        deferrable initially ${point === 'during commit' ? 'deferred' : 'immediate'}
        for each row when (${condition}) execute function wait_for_pause_lock()`);
    },

    pauseWrites: () => selectRows(`select pg_advisory_lock(${PAUSE_LOCK_ID})`),

    waitForPausedWrites: (count: number) =>
      waitUntil(async () => {
        const waiters = await selectRows(
          `select from pg_locks join pg_database on pg_database.oid = database
           where datname = current_database() and locktype = 'advisory'
             and objid = ${PAUSE_LOCK_ID} and not granted`,
        );
        return waiters.length === count;
      }),

    /** Resolves once each paused transaction has committed or rolled back. */
    async resumeWrites() {
      await client.query(`select pg_advisory_unlock(${PAUSE_LOCK_ID})`);
      await client.query(`select pg_advisory_xact_lock(${PAUSE_LOCK_ID})`);
    },

    /** Resolves once no job is due, running or awaiting a retry. */
    waitForJobs: () =>
      waitUntil(async () => {
        const jobs = await selectRows(
          'select from graphile_worker.jobs where run_at <= now() or attempts > 0',
        );
        return jobs.length === 0;
      }),

    /** Looks at the jobs whose payload or owner contains `id`. */
    async hasFailedJob(id: string) {
      const jobs = await selectRows(
        `select from graphile_worker._private_jobs as job
           where last_error is not null and strpos(job::text, $1) > 0`,
        [id],
      );
      return jobs.length > 0;
    },

    /** Makes each job due that has yet to run for the first time. */
    async skipJobDelays() {
      await client.query(`
        select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
        from graphile_worker.jobs where attempts = 0`);
      await client.query(`select pg_notify('jobs:insert', '{"count":4}')`);
    },

    close: () => client.end(),
  };
}

export type DatabaseControl = Awaited<
  ReturnType<typeof connectDatabaseControl>
>;
