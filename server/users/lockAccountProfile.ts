import type { Transaction } from '../db/database';
import { createNotFoundError } from '../http/errors';

/**
 * Locks the account and returns its own profile, if it has one. Sign-in takes
 * the same lock, so no session misses a profile that `transaction` assigns.
 */
export async function lockAccountProfile(
  transaction: Transaction,
  accountId: string,
): Promise<{ id: string } | undefined> {
  await transaction
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  return transaction
    .selectFrom('users')
    .select('id')
    .where('accountId', '=', accountId)
    .executeTakeFirst();
}
