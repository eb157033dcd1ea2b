import { Migrator } from 'kysely';

import type { Database } from './database';
import { MIGRATIONS } from './migrations';

/** Safe to call from several processes at once: the migrator holds an advisory lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
