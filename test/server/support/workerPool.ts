import type { Pool } from 'pg';
import { inject } from 'vitest';

import { getDatabaseUrl } from '../../../dev/server/databaseAdmin';
import { cloneDatabase, listDatabases } from './databases';
import { createTestPool } from './dependencies';

let workerPool: Pool | undefined;

/**
 * Returns the pool of the database that this Vitest worker's files use in turn.
 * It stays open between files, since a new connection starts with cold caches.
 */
export async function openWorkerPool() {
  if (!workerPool) {
    const name = `${inject('workerDatabasePrefix')}_${process.env.VITEST_POOL_ID}`;
    if (!(await listDatabases(name)).includes(name)) {
      await cloneDatabase(name);
    }
    workerPool = createTestPool(getDatabaseUrl(name));
  }
  return workerPool;
}

/** Frees the pool's connections for a file that starts server processes. */
export async function closeWorkerPool() {
  const pool = workerPool;
  workerPool = undefined;
  await pool?.end();
}
