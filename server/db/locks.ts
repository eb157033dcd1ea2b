import { sql } from 'kysely';

import type { Transaction } from './database';

/** Serializes the transactions that pass the same `key`. Released at commit or rollback. */
export async function acquireAdvisoryLock(
  transaction: Transaction,
  key: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
    transaction,
  );
}
