import { StartupError } from './preflight';

const SHUTDOWN_TIMEOUT_MS = 4000;

type Stop = () => Promise<void>;

/** Runs `start`, then calls the function that it returns on SIGINT or SIGTERM. */
export async function runEntry(start: () => Promise<Stop>): Promise<void> {
  try {
    const stop = await start();
    await new Promise(resolve =>
      process.once('SIGINT', resolve).once('SIGTERM', resolve),
    );
    setTimeout(() => process.exit(0), SHUTDOWN_TIMEOUT_MS);
    await stop();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
