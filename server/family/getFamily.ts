import { isChild, isMinor } from '@contract/age';
import { MAX_MANAGED_CHILDREN, type Family } from '@contract/family';
import { getAccountHolderId, type Actor } from '../auth/actor';
import type { Context } from '../context';
import { createNotFoundError } from '../http/errors';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/summary';
import { listInvitations } from './readInvitations';

export async function getFamily(
  context: Context,
  actor: Actor,
): Promise<Family> {
  const db = context.preparedDb;
  const now = context.clock.now();
  const ownId = getAccountHolderId(actor);
  const [accountHolder, minors, guardians, invitations] = await Promise.all([
    db
      .selectFrom('users')
      .select([...USER_SUMMARY_COLUMNS, 'birthYear'])
      .where('id', '=', ownId)
      .executeTakeFirstOrThrow(createNotFoundError),
    db
      .selectFrom('guardianships')
      .innerJoin('users', 'users.id', 'guardianships.minorId')
      .select([...USER_SUMMARY_COLUMNS, 'birthYear', 'managerId'])
      .where('guardianId', '=', ownId)
      .orderBy('linkedAt')
      .execute(),
    db
      .selectFrom('guardianships')
      .innerJoin('users', 'users.id', 'guardianships.guardianId')
      .select(USER_SUMMARY_COLUMNS)
      .where('minorId', '=', ownId)
      .orderBy('linkedAt')
      .execute(),
    listInvitations(context, actor, db),
  ]);
  const children = minors.map(minor => ({
    ...toUserSummary(context, minor),
    birthYear: minor.birthYear,
    isManaged: minor.managerId === ownId,
    canHandOver: minor.managerId === ownId && !isChild(minor.birthYear, now),
  }));
  const isTeen = isMinor(accountHolder.birthYear, now);
  const managedCount = children.filter(child => child.isManaged).length;
  return {
    accountHolder: toUserSummary(context, accountHolder),
    children,
    guardians: guardians.map(guardian => toUserSummary(context, guardian)),
    invitations,
    canAddChild: !isTeen && managedCount < MAX_MANAGED_CHILDREN,
    canInviteGuardian: isTeen,
  };
}
