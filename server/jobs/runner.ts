import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';

import type { Context } from '../context';
import { QUEUE_CONCURRENCY, type Job, type QueueName } from './job';

export interface JobRunners {
  /** Resolves once the jobs in progress have finished. */
  stop(): Promise<void>;
}

function getSharedOptions(context: Context): RunnerOptions {
  const logger = new WorkerLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      context.logger.warn(message);
    }
  });
  return { pgPool: context.pool, logger, noHandleSignals: true };
}

function startQueue(
  context: Context,
  queue: QueueName,
  jobs: Job[],
): Promise<Runner> {
  return run({
    ...getSharedOptions(context),
    concurrency: QUEUE_CONCURRENCY[queue],
    taskList: Object.fromEntries(
      jobs.map(job => [
        job.name,
        (payload: unknown) => job.run(context, payload),
      ]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(job =>
        job.schedule ? [{ task: job.name, match: job.schedule }] : [],
      ),
    ),
  });
}

export async function migrateJobTables(context: Context): Promise<void> {
  await runMigrations(getSharedOptions(context));
}

export async function startJobRunners(
  context: Context,
  jobs: Job[],
): Promise<JobRunners> {
  const queues = [...new Set(jobs.map(job => job.queue))];
  const runners = await Promise.all(
    queues.map(queue =>
      startQueue(
        context,
        queue,
        jobs.filter(job => job.queue === queue),
      ),
    ),
  );
  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
    },
  };
}
