import { expandBlocks } from '../access';
import type { Transaction } from '../db/database';
import { transferEventsToChild } from '../events/transferEvents';
import { ApiError, createNotFoundError } from '../http/errors';
import { lockAccountProfile } from '../users/lockAccountProfile';
import { listGuardianIds } from './guardianships';

/** Makes the managed profile `minorId` the own profile of `accountId`. The parent stays a guardian. */
export async function transferToAccount(
  transaction: Transaction,
  minorId: string,
  accountId: string,
): Promise<void> {
  const existingProfile = await lockAccountProfile(transaction, accountId);
  if (existingProfile) {
    throw new ApiError(409, 'family.errors.profile_exists');
  }
  await transaction
    .updateTable('users')
    .set({ accountId, managerId: null })
    .where('id', '=', minorId)
    .execute();
  await transferEventsToChild(transaction, minorId);
  await transaction
    .deleteFrom('sessions')
    .where('userId', '=', minorId)
    .execute();
  await transaction
    .updateTable('sessions')
    .set({ userId: minorId })
    .where('accountId', '=', accountId)
    .execute();
}

/**
 * Has the first guardian run the profile `minorId`, and deletes the profile's
 * own sign-in. Returns false, and changes nothing, if it has no guardian.
 */
export async function transferToGuardian(
  transaction: Transaction,
  minorId: string,
): Promise<boolean> {
  const { accountId } = await transaction
    .selectFrom('users')
    .select('accountId')
    .where('id', '=', minorId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  if (accountId === null) {
    return true;
  }
  const [guardianId] = await listGuardianIds(transaction, minorId);
  if (!guardianId) {
    return false;
  }
  await transaction
    .updateTable('users')
    .set({ accountId: null, managerId: guardianId })
    .where('id', '=', minorId)
    .execute();
  // Only a guardian may publish a child's resume.
  await transaction
    .deleteFrom('resumeLinks')
    .where('ownerId', '=', minorId)
    .execute();
  await transaction
    .deleteFrom('accounts')
    .where('id', '=', accountId)
    .execute();
  await expandBlocks(transaction, minorId);
  return true;
}
