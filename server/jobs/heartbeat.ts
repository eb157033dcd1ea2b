import { sql } from 'kysely';

import type { Database } from '../db/database';

export const HEARTBEAT_INTERVAL_MS = 5000;

// graphile-worker stamps its locks with the database's clock, so heartbeats use it too.
const HEARTBEAT_CUTOFF = sql`now() - interval '30 seconds'`;

/** Records that each pool of `workerPoolIds` is still running a job. */
export async function recordHeartbeats(
  db: Database,
  workerPoolIds: string[],
): Promise<void> {
  await sql`
    insert into job_heartbeats (worker_pool_id, recorded_at)
    select distinct unnest(${workerPoolIds}::text[]), now()
    on conflict (worker_pool_id) do update set recorded_at = now()
  `.execute(db);
}

/**
 * Unlocks the jobs of each pool that has neither taken a job nor sent a
 * heartbeat since the cutoff. graphile-worker would wait four hours.
 */
export async function unlockAbandonedJobs(db: Database): Promise<void> {
  await sql`delete from job_heartbeats where recorded_at < ${HEARTBEAT_CUTOFF}`.execute(
    db,
  );
  await sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_by is not null
      and locked_by not in (select worker_pool_id from job_heartbeats)
    group by locked_by
    having max(locked_at) < ${HEARTBEAT_CUTOFF}
  `.execute(db);
}
