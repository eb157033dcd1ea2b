import type { AddressInfo } from 'node:net';

import { createServer, type Server } from '../server/app';
import { checkDependencies, createDependencies } from './dependencies';
import { createMetricsServer } from './metrics';
import { parseSettings, SettingsError } from './settings';

/** Below the 30 seconds after which most process managers send SIGKILL. */
const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_SWEEP_MS = 100;

function waitForStopSignal(): Promise<NodeJS.Signals> {
  // The listeners stay, because npm forwards a signal that this process also receives directly.
  return new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
}

async function drainServer({ app, context, close }: Server): Promise<void> {
  setTimeout(() => {
    context.logger.warn(
      'drain timed out; another process will rerun unfinished jobs',
    );
    process.exit(1);
  }, DRAIN_TIMEOUT_MS);
  // A keep-alive connection that finishes its request during the drain would otherwise stay open.
  setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_CONNECTION_SWEEP_MS,
  );
  await close();
  await context.pool.end();
}

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const dependencies = createDependencies(settings);
  const { logger } = dependencies;
  // Node's own report would print every property of the error, rows included.
  process.on('uncaughtException', error => {
    logger.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });
  await checkDependencies(dependencies);

  const server = await createServer(dependencies);
  const stopSignal = waitForStopSignal();
  if (settings.METRICS_PORT !== undefined) {
    await createMetricsServer(server).listen({
      host: settings.METRICS_HOST,
      port: settings.METRICS_PORT,
    });
  }
  if (settings.SERVER_ROLE !== 'jobs') {
    await server.app.listen({ host: settings.HOST, port: settings.PORT });
  }
  if (settings.SERVER_ROLE !== 'api') {
    await server.startJobs();
  }
  const address = server.app.server.address() as AddressInfo | null;
  logger.info(
    { role: settings.SERVER_ROLE, port: address?.port },
    'server started',
  );

  logger.info({ signal: await stopSignal }, 'draining');
  await drainServer(server);
}

runServer().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error instanceof SettingsError ? error.message : error.stack);
    process.exit(1);
  },
);
