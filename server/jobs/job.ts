import { sql } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../db/database';

const DEFAULT_MAX_ATTEMPTS = 12;

/** Each queue has its own workers, so that an encode or a slow mail server never delays an alert. */
export const QUEUE_CONCURRENCY = { default: 4, mail: 4, media: 1 } as const;
export type QueueName = keyof typeof QUEUE_CONCURRENCY;

/** A job runs at least once, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  queue: QueueName;
  maxAttempts?: number;
  /** Crontab expression, in UTC, for a job that recurs without a payload. */
  schedule?: string;
  run(context: Context, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  delayMs?: number;
  /** Replaces the pending job that has the same key. */
  jobKey?: string;
  /** Keeps the run time of the replaced job, which throttles instead of debouncing. */
  preserveRunAt?: boolean;
  /** The profile whose deletion removes the job. Set it on a delayed job whose payload names one. */
  ownerId?: string;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

/** With a transaction as `db`, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await sql`select 1 from graphile_worker.add_job(
    identifier => ${job.name},
    payload => ${JSON.stringify(payload)}::json,
    run_at => now() + make_interval(secs => ${(options.delayMs ?? 0) / 1000}),
    max_attempts => ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS},
    flags => ${options.ownerId ? [options.ownerId] : null}::text[],
    job_key => ${options.jobKey ?? null},
    job_key_mode => ${options.preserveRunAt ? 'preserve_run_at' : 'replace'}
  )`.execute(db);
}

export async function removeOwnedJobs(
  db: Database,
  ownerIds: string[],
): Promise<void> {
  await sql`select 1 from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where flags ?| ${ownerIds}::text[]))`.execute(
    db,
  );
}
