import { EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type RunnerOptions,
  type Worker,
  type WorkerEvents,
} from 'graphile-worker';

import type { Context } from '../context';
import { acquireAdvisoryLock } from '../db/locks';
import {
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeats,
  unlockAbandonedJobs,
} from './heartbeat';
import { QUEUE_CONCURRENCY, type Job, type QueueName } from './job';
import {
  superviseRunner,
  type JobRunners,
  type QueueRunner,
} from './supervisor';
import { watchRunner } from './watchRunner';

export type { JobRunners };

function getSharedOptions({ logger, pool }: Context): RunnerOptions {
  return {
    pgPool: pool,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message, meta) => {
      // The 'job:error' listener logs a failed job through the error serializer.
      if ((level === 'error' || level === 'warning') && !meta?.failure) {
        logger.warn(message);
      }
    }),
  };
}

function createWorkerEvents(
  context: Context,
  busyWorkers: Set<Worker>,
): WorkerEvents {
  const events: WorkerEvents = new EventEmitter();
  events.on('job:start', ({ worker }) => busyWorkers.add(worker));
  events.on('job:complete', ({ worker }) => busyWorkers.delete(worker));
  events.on('job:error', ({ job, error }) =>
    context.logger.warn(
      { err: error, task: job.task_identifier, attempt: job.attempts },
      'job failed',
    ),
  );
  return events;
}

async function startQueue(
  context: Context,
  queue: QueueName,
  jobs: Job[],
  busyWorkers: Set<Worker>,
): Promise<QueueRunner> {
  const queueJobs = jobs.filter(job => job.queue === queue);
  const events = createWorkerEvents(context, busyWorkers);
  const runner = await run({
    ...getSharedOptions(context),
    events,
    concurrency: QUEUE_CONCURRENCY[queue],
    // With batching, a result that cannot be recorded stops the runner instead of crashing the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(
      queueJobs.map(job => [
        job.name,
        (payload: unknown) => job.run(context, payload),
      ]),
    ),
    parsedCronItems: parseCronItems(
      queueJobs.flatMap(job =>
        job.schedule ? [{ task: job.name, match: job.schedule }] : [],
      ),
    ),
  });
  return watchRunner(runner);
}

function startHeartbeat(
  { db, logger }: Context,
  busyWorkers: Set<Worker>,
): NodeJS.Timeout {
  return setInterval(async () => {
    try {
      await recordHeartbeats(
        db,
        [...busyWorkers].map(worker => worker.workerPool.id),
      );
      await unlockAbandonedJobs(db);
    } catch (error) {
      logger.warn({ err: error }, 'job heartbeat failed');
    }
  }, HEARTBEAT_INTERVAL_MS);
}

/** graphile-worker takes no lock of its own when servers start together. */
export async function migrateJobTables(context: Context): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    await acquireAdvisoryLock(transaction, 'migrate_job_tables');
    await runMigrations(getSharedOptions(context));
  });
}

export async function startJobRunners(
  context: Context,
  jobs: Job[],
): Promise<JobRunners> {
  const busyWorkers = new Set<Worker>();
  const queues = [...new Set(jobs.map(job => job.queue))];
  const runners = await Promise.all(
    queues.map(queue =>
      superviseRunner(
        () => startQueue(context, queue, jobs, busyWorkers),
        context.logger,
      ),
    ),
  );
  const heartbeatTimer = startHeartbeat(context, busyWorkers);
  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
      clearInterval(heartbeatTimer);
    },
  };
}
