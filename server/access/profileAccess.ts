import { getAgeGroup, type AgeGroup } from '@contract/age';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { createNotFoundError } from '../http/errors';
import {
  canListUser,
  canViewPrivateDetails,
  canViewProfile,
  isGuardianOf,
} from './predicates';

export interface ProfileAccess {
  userId: string;
  managerId: string | null;
  ageGroup: AgeGroup;
  isSelf: boolean;
  isGuardian: boolean;
  /** False for a child whom the actor sees only as a candidate or applicant. */
  isListed: boolean;
  canViewPrivateDetails: boolean;
  /** True if a conversation must start as a request that the minor or a guardian accepts. */
  requiresMessageRequest: boolean;
}

/**
 * Throws a 404 if `userId` is absent or hidden from `actor`.
 * Inside a transaction, pass that transaction as `db`.
 */
export async function requireProfileAccess(
  context: Context,
  actor: Actor,
  userId: string,
  db: Database = context.preparedDb,
): Promise<ProfileAccess> {
  const now = context.clock.now();
  const { birthYear, ...access } = await db
    .selectFrom('users')
    .select([
      'birthYear',
      'managerId',
      isGuardianOf(actor.userId, userId).as('isGuardian'),
      canListUser(actor, 'users', now).as('isListed'),
      canViewPrivateDetails(actor, 'users', now).as('canViewPrivateDetails'),
    ])
    .where('id', '=', userId)
    .where(canViewProfile(actor, 'users', now))
    .executeTakeFirstOrThrow(createNotFoundError);
  // An adult holds the token of a managed profile, so it never counts as a teen.
  const isTeenActor =
    actor.managerId === null && getAgeGroup(actor.birthYear, now) === 'teen';
  const ageGroup = getAgeGroup(birthYear, now);
  const areBothTeens = isTeenActor && ageGroup === 'teen';
  return {
    ...access,
    userId,
    ageGroup,
    isSelf: userId === actor.userId,
    requiresMessageRequest: !access.canViewPrivateDetails && !areBothTeens,
  };
}
