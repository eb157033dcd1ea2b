import { isChild, isMinor } from '@contract/age';
import { isMinorUser } from '../access';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { removeEvent } from '../events/release';
import { endGuardianship } from '../family/guardianships';
import { transferToGuardian } from '../family/ownership';
import { createNotFoundError } from '../http/errors';
import { assertValidAgeAndRole } from '../users/ageRules';
import { getHousehold, isHolderUnderage, suspendAccount } from './suspension';

async function endGuardianRoles(
  transaction: Transaction,
  context: Context,
  guardianId: string,
): Promise<void> {
  const links = await transaction
    .selectFrom('guardianships')
    .select(['minorId', 'guardianId'])
    .where('guardianId', '=', guardianId)
    .execute();
  for (const link of links) {
    await endGuardianship(transaction, context, link);
  }
}

/** The minors who followed or wrote to `memberId` took them for another minor. */
async function removeFromCircles(
  transaction: Transaction,
  memberId: string,
  now: Date,
): Promise<void> {
  await transaction
    .deleteFrom('circleGrants')
    .where('memberId', '=', memberId)
    .execute();
  await transaction
    .deleteFrom('follows')
    .using('users')
    .whereRef('users.id', '=', 'follows.followerId')
    .where('followeeId', '=', memberId)
    .where(isMinorUser('users', now))
    .execute();
}

/** An event shows its host to everyone, which a child must never be. */
async function removeHostedEvents(
  transaction: Transaction,
  context: Context,
  hostId: string,
): Promise<void> {
  const events = await transaction
    .selectFrom('events')
    .select('id')
    .where('hostId', '=', hostId)
    .execute();
  for (const event of events) {
    await removeEvent(transaction, context, event.id);
  }
}

/**
 * Sets `birthYear`, and takes away what that age may not have. A child's profile
 * passes to its first guardian. Without one, the account is suspended.
 */
export async function correctBirthYear(
  transaction: Transaction,
  context: Context,
  userId: string,
  birthYear: number,
): Promise<void> {
  const now = context.clock.now();
  assertValidAgeAndRole({ role: 'player', birthYear, managerId: null }, now);
  const previous = await transaction
    .selectFrom('users')
    .select('birthYear')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  await transaction
    .updateTable('users')
    .set({ birthYear, role: isMinor(birthYear, now) ? 'player' : undefined })
    .where('id', '=', userId)
    .execute();
  if (isMinor(birthYear, now)) {
    await endGuardianRoles(transaction, context, userId);
  } else if (isMinor(previous.birthYear, now)) {
    await removeFromCircles(transaction, userId, now);
  }
  if (isChild(birthYear, now)) {
    await removeHostedEvents(transaction, context, userId);
    await transaction
      .updateTable('follows')
      .set({ mayBeChild: true })
      .where('followerId', '=', userId)
      .execute();
  }
  const household = await getHousehold(transaction, userId);
  if (!isHolderUnderage(household, now)) {
    return;
  }
  const isTransferred =
    household.userIds.length === 1 &&
    (await transferToGuardian(transaction, userId));
  if (!isTransferred) {
    await suspendAccount(transaction, context, userId);
  }
}
