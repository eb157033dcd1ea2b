import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import { ignoreRepeatedReleases } from './repeatedReleases';
import type { Tables } from './tables';

export const DEFAULT_POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
/** By default, each end takes two hours to detect that its peer is unreachable. */
const KEEPALIVE_DELAY_MS = 10_000;

const SESSION_SETTINGS = [
  // JIT compilation costs more than any of these queries takes to run.
  'jit=off',
  // Another zone's historic offsets can hold seconds, which `Date` cannot parse.
  'timezone=UTC',
  // These release the locks of a server that loses power mid-transaction within 30 seconds.
  `tcp_keepalives_idle=${KEEPALIVE_DELAY_MS}ms`,
  'tcp_keepalives_interval=5s',
  'tcp_keepalives_count=4',
  'tcp_user_timeout=30s',
];

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

/** `poolSize` includes the connections that the job queues and the realtime hub hold for LISTEN. */
export function createPool(
  databaseUrl: string,
  logger: Logger,
  poolSize: number = DEFAULT_POOL_SIZE,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
  });
  // pg emits 'error' on a dropped connection, which ends the process if it has no listener.
  const logConnectionError = (error: Error) =>
    logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  ignoreRepeatedReleases(pool);
  return pool;
}

export const camelCasePlugin = new CamelCasePlugin({
  maintainNestedObjectKeys: true,
});

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [camelCasePlugin],
  });
}
