import { sql } from 'kysely';

import { selectHouseholdIds } from '../access';
import type { Database } from '../db/database';

/** The account's own profile and those that it runs. Empty before onboarding. */
export async function listAccountProfileIds(
  db: Database,
  accountId: string,
): Promise<string[]> {
  const household = await db
    .selectFrom('users')
    .select(
      sql<string[]>`array${selectHouseholdIds(sql.ref('users.id'))}`.as('ids'),
    )
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return household?.ids ?? [];
}
