import { sql } from 'kysely';

import type { Database } from './database';

/** Rejects if PostgreSQL does not answer. */
export async function pingDatabase(db: Database): Promise<void> {
  await sql`select 1`.execute(db);
}
