import { sql } from 'kysely';
import { Client } from 'pg';
import pino from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createDatabase, createPool } from '../../../server/db/database';
import {
  defineJob,
  enqueueJob,
  QUEUE_CONCURRENCY,
  type Job,
} from '../../../server/jobs/job';
import { startJobRunners } from '../../../server/jobs/runner';
import { startDatabaseProxy } from '../support/databaseProxy';
import { setUpTestServer } from '../support/setUpTestServer';
import { waitUntil } from './waitUntil';

const POLL_OPTIONS = { timeout: 30_000 };
const logger = pino({ level: 'silent' });
const server = setUpTestServer();

/** Runs `jobs` through a database proxy, which it returns. */
async function startProxiedQueue(jobs: Job[]) {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const pool = createPool(proxy.url, logger, 4);
  const runners = await startJobRunners(
    { ...server.context, logger, pool, db: createDatabase(pool) },
    jobs,
  );
  onTestFinished(async () => {
    await runners.stop();
    await pool.end();
    proxy.close();
  });
  return proxy;
}

function waitForBlockedTaskLookup() {
  return waitUntil(async () => {
    const { rowCount } = await server.context.pool.query(
      `select from pg_stat_activity where datname = current_database()
         and wait_event_type = 'Lock' and query like 'insert into %_private_tasks%'`,
    );
    return rowCount;
  });
}

test('a queue runs jobs after an outage that hits its first poll', async () => {
  const run = vi.fn();
  const job = defineJob({ name: 'first', queue: 'default', run });
  const proxy = await server.db.transaction().execute(async transaction => {
    await sql`lock table graphile_worker._private_tasks in share mode`.execute(
      transaction,
    );
    const openProxy = await startProxiedQueue([job]);
    await waitForBlockedTaskLookup();
    openProxy.close();
    return openProxy;
  });
  await proxy.reopen();

  await enqueueJob(server.db, job, {});
  await expect.poll(() => run.mock.calls, POLL_OPTIONS).toHaveLength(1);
});

test('a queue runs new jobs after its running jobs end one by one during an outage', async () => {
  const logWarning = vi.spyOn(logger, 'warn');
  const finishCallbacks: (() => void)[] = [];
  const heldJob = defineJob({
    name: 'held',
    queue: 'default',
    maxAttempts: 1,
    run: () => new Promise<void>(resolve => finishCallbacks.push(resolve)),
  });
  const run = vi.fn();
  const laterJob = defineJob({ name: 'later', queue: 'default', run });
  const proxy = await startProxiedQueue([heldJob, laterJob]);
  for (let index = 0; index < QUEUE_CONCURRENCY.default; index++) {
    await enqueueJob(server.db, heldJob, {});
  }
  await waitUntil(() => finishCallbacks.length === QUEUE_CONCURRENCY.default);

  proxy.close();
  for (const finishJob of finishCallbacks) {
    logWarning.mockClear();
    finishJob();
    await waitUntil(() =>
      logWarning.mock.calls.join().includes('Failed to complete jobs'),
    );
  }
  await proxy.reopen();

  await enqueueJob(server.db, laterJob, {});
  await expect.poll(() => run.mock.calls, POLL_OPTIONS).toHaveLength(1);
});

test('a queue stops without an unhandled rejection if its connection drops during LISTEN', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const pool = createPool(proxy.url, logger, 4);
  const queries: string[] = [];
  pool.on('connect', client => {
    client.query = (query, ...rest) => {
      queries.push(String(query));
      const heldQuery = /^LISTEN/.test(query) ? 'select pg_sleep(60)' : query;
      return Client.prototype.query.call(client, heldQuery, ...rest);
    };
  });
  const runners = await startJobRunners(
    { ...server.context, logger, pool, db: createDatabase(pool) },
    [defineJob({ name: 'idle', queue: 'default', run: vi.fn() })],
  );
  await waitUntil(() => queries.some(query => /^LISTEN/.test(query)));
  const stopping = runners.stop().then(() => pool.end());
  await waitUntil(() => queries.some(query => /^UNLISTEN/.test(query)));
  proxy.close();
  await stopping;
  expect(pool.totalCount).toBe(0);
});
