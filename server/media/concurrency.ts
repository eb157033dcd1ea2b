import pLimit from 'p-limit';

import { ApiError } from '../http/errors';

const MAX_RUNNING_TASKS = 2;
const MAX_QUEUED_TASKS = 50;

const limitConcurrency = pLimit(MAX_RUNNING_TASKS);

/** Bounds the video and photo work that requests start in this process. Throws a 429 when the queue is full. */
export async function runMediaTask<Result>(
  task: () => Promise<Result>,
): Promise<Result> {
  if (limitConcurrency.pendingCount >= MAX_QUEUED_TASKS) {
    throw new ApiError(429, 'media.errors.media_queue_full');
  }
  return limitConcurrency(task);
}
