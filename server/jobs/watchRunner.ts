import type { Runner } from 'graphile-worker';

import type { QueueRunner } from './supervisor';

/**
 * Stops `runner` and settles its promise in the two states in which
 * graphile-worker 0.17 neither runs jobs nor exits.
 */
export function watchRunner(runner: Runner): QueueRunner {
  const { events } = runner;
  const stalled = new Promise<unknown>(resolve => {
    // Failed batches corrupt its count of pending ones, so its shutdown can hang after this event.
    events.once('pool:gracefulShutdown:complete', resolve);

    // Its first poll looks up the task ids, and caches a failure for every later poll.
    const ignorePollErrors = () => events.off('worker:getJob:error', resolve);
    events.once('worker:getJob:error', resolve);
    events.once('worker:getJob:empty', ignorePollErrors);
    events.once('job:start', ignorePollErrors);
  });
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= runner.stop());
  return { stop, promise: Promise.race([runner.promise, stalled.then(stop)]) };
}
