import { setTimeout as sleep } from 'node:timers/promises';
import type { Runner } from 'graphile-worker';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 1000;

export type QueueRunner = Pick<Runner, 'promise' | 'stop'>;

export interface JobRunners {
  /** Resolves once the jobs in progress have finished. */
  stop(): Promise<void>;
}

/** Restarts the runner whenever it exits, as it does when it cannot record a job's result. */
export async function superviseRunner(
  startRunner: () => Promise<QueueRunner>,
  logger: Logger,
): Promise<JobRunners> {
  let requestStop: () => void;
  const stopRequest = new Promise<'stop'>(resolve => {
    requestStop = () => resolve('stop');
  });

  async function runUntilExit(runner: QueueRunner): Promise<void> {
    if ((await Promise.race([runner.promise, stopRequest])) === 'stop') {
      await runner.stop();
      // `stop` does not wait for a worker pool that was already shutting down.
      await runner.promise;
    }
  }

  function logFailure(error: unknown): void {
    logger.warn({ err: error }, 'job runner failed');
  }

  async function runUntilStopped(firstRunner: QueueRunner): Promise<void> {
    await runUntilExit(firstRunner).catch(logFailure);
    while (
      (await Promise.race([stopRequest, sleep(RESTART_DELAY_MS)])) !== 'stop'
    ) {
      await startRunner().then(runUntilExit).catch(logFailure);
    }
  }

  const supervision = runUntilStopped(await startRunner());
  return {
    stop() {
      requestStop();
      return supervision;
    },
  };
}
