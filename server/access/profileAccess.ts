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
  requiresMessageRequest,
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
    .selectFrom(['users', 'users as viewer'])
    .select([
      'users.birthYear',
      'users.managerId',
      isGuardianOf(actor.userId, userId).as('isGuardian'),
      canListUser(actor, 'users', now).as('isListed'),
      canViewPrivateDetails(actor, 'users', now).as('canViewPrivateDetails'),
      requiresMessageRequest('viewer', 'users', now).as(
        'requiresMessageRequest',
      ),
    ])
    .where('users.id', '=', userId)
    .where('viewer.id', '=', actor.userId)
    .where(canViewProfile(actor, 'users', now))
    .executeTakeFirstOrThrow(createNotFoundError);
  return {
    ...access,
    userId,
    ageGroup: getAgeGroup(birthYear, now),
    isSelf: userId === actor.userId,
  };
}
