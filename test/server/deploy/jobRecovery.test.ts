import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pino from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createDatabase, createPool } from '../../../server/db/database';
import {
  recordHeartbeats,
  unlockAbandonedJobs,
} from '../../../server/jobs/heartbeat';
import { defineJob, enqueueJob } from '../../../server/jobs/job';
import { startJobRunners } from '../../../server/jobs/runner';
import { superviseRunner } from '../../../server/jobs/supervisor';
import { startDatabaseProxy } from '../support/databaseProxy';
import { setUpTestServer } from '../support/setUpTestServer';

const POLL_OPTIONS = { timeout: 30_000 };
const logger = pino({ level: 'silent' });
const server = setUpTestServer();

/** Inserts a job named `poolId` that the pool of that id locked `lockAgeSeconds` ago. */
async function insertLockedJob(poolId: string, lockAgeSeconds: number) {
  await enqueueJob(
    server.db,
    defineJob({ name: poolId, queue: 'default', run: vi.fn() }),
    {},
    { jobKey: poolId },
  );
  await sql`
    update graphile_worker._private_jobs
    set locked_by = ${poolId}, locked_at = now() - make_interval(secs => ${lockAgeSeconds})
    where key = ${poolId}`.execute(server.db);
}

async function listLockOwners(jobName: string) {
  const { rows } = await sql<{ lockedBy: string | null }>`
    select locked_by from graphile_worker.jobs where task_identifier = ${jobName}`.execute(
    server.db,
  );
  return rows.map(row => row.lockedBy);
}

test('unlocks the job of a pool whose heartbeats stopped', async () => {
  await insertLockedJob('killed', 120);
  await sql`insert into job_heartbeats values ('killed', now() - interval '31 seconds')`.execute(
    server.db,
  );
  await unlockAbandonedJobs(server.db);
  expect(await listLockOwners('killed')).toEqual([null]);
});

test('keeps the lock of a long job whose pool sends heartbeats', async () => {
  await recordHeartbeats(server.db, ['encoding', 'encoding']);
  await insertLockedJob('encoding', 120);
  await unlockAbandonedJobs(server.db);
  expect(await listLockOwners('encoding')).toEqual(['encoding']);
});

test('keeps a new lock whose pool has yet to send a heartbeat', async () => {
  await insertLockedJob('starting', 1);
  await unlockAbandonedJobs(server.db);
  expect(await listLockOwners('starting')).toEqual(['starting']);
});

test('a pool sends heartbeats while it runs a job', async () => {
  let finishJob = () => {};
  const job = defineJob({
    name: 'long',
    queue: 'media',
    run: () => new Promise<void>(resolve => (finishJob = resolve)),
  });
  const runners = await startJobRunners(server.context, [job]);
  onTestFinished(() => {
    finishJob();
    return runners.stop();
  });
  await enqueueJob(server.db, job, {});

  const heartbeatQuery = sql`
    select 1 from job_heartbeats join graphile_worker.jobs on locked_by = worker_pool_id
    where task_identifier = 'long'`;
  await expect
    .poll(
      async () => (await heartbeatQuery.execute(server.db)).rows,
      POLL_OPTIONS,
    )
    .toHaveLength(1);
});

test('stop resolves only after the result of a running job is recorded', async () => {
  const run = vi.fn(() => sleep(200));
  const job = defineJob({ name: 'draining', queue: 'default', run });
  const runners = await startJobRunners(server.context, [job]);
  await enqueueJob(server.db, job, {});
  await expect.poll(() => run.mock.calls, POLL_OPTIONS).toHaveLength(1);

  await runners.stop();
  expect(await listLockOwners('draining')).toEqual([]);
});

test('keeps running jobs after one ends during a database outage', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const pool = createPool(proxy.url, logger, 4);
  const run = vi.fn().mockImplementationOnce(async () => {
    proxy.close();
    setTimeout(proxy.reopen, 300);
  });
  const job = defineJob({ name: 'outage', queue: 'media', run });
  const runners = await startJobRunners(
    { ...server.context, logger, pool, db: createDatabase(pool) },
    [job],
  );
  onTestFinished(async () => {
    await runners.stop();
    await pool.end();
    proxy.close();
  });
  await enqueueJob(server.db, job, {});
  await expect.poll(() => run.mock.calls, POLL_OPTIONS).toHaveLength(1);

  await enqueueJob(server.db, job, {});
  await expect.poll(() => run.mock.calls, POLL_OPTIONS).toHaveLength(2);
});

test('restarts a runner that exits, even if one restart fails', async () => {
  const stop = vi.fn();
  const healthyRunner = {
    promise: new Promise(resolve => stop.mockImplementation(resolve)),
    stop,
  };
  const startRunner = vi
    .fn()
    .mockResolvedValueOnce({ promise: Promise.resolve() })
    .mockRejectedValueOnce(new Error('connection refused'))
    .mockResolvedValue(healthyRunner);
  const supervisor = await superviseRunner(startRunner, logger);

  await expect.poll(() => startRunner.mock.calls, POLL_OPTIONS).toHaveLength(3);
  await supervisor.stop();
  expect(stop).toHaveBeenCalledOnce();
});
