import { sql } from 'kysely';

import type { Follow } from '@contract/people';
import {
  isChildUser,
  requireProfileAccess,
  selectHouseholdIds,
} from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { acquireAdvisoryLock } from '../db/locks';
import { ApiError, createForbiddenError } from '../http/errors';
import { createNotifications } from '../notifications/createNotifications';

/** Serializes a follow with a block between the two households, and with the deletion of either profile. */
async function lockHouseholdPair(
  transaction: Transaction,
  userIds: [string, string],
): Promise<void> {
  const users = await transaction
    .selectFrom('users')
    .select(['id', 'managerId'])
    .where('id', 'in', userIds)
    .forKeyShare()
    .execute();
  const householdIds = users.map(user => user.managerId ?? user.id).sort();
  await acquireAdvisoryLock(transaction, `follows:${householdIds.join(':')}`);
}

/** Following twice changes nothing. The followee is notified only the first time ever. */
export async function followUser(
  context: Context,
  actor: Actor,
  followeeId: string,
): Promise<Follow> {
  const followerId = actor.userId;
  if (followeeId === followerId) {
    throw new ApiError(400, 'users.errors.self_follow');
  }
  return context.db.transaction().execute(async transaction => {
    await lockHouseholdPair(transaction, [followerId, followeeId]);
    const { isListed } = await requireProfileAccess(
      context,
      actor,
      followeeId,
      transaction,
    );
    if (!isListed) {
      throw createForbiddenError();
    }
    const firstFollow = await transaction
      .insertInto('notifiedFollows')
      .values({ followerId, followeeId })
      .onConflict(conflict => conflict.doNothing())
      .returning('followerId')
      .executeTakeFirst();
    if (firstFollow) {
      await createNotifications(transaction, context, [
        {
          userId: followeeId,
          kind: 'followed',
          targetId: followerId,
          actorId: followerId,
        },
      ]);
    }
    const now = context.clock.now();
    // Last, because its trigger locks the followee's count until commit.
    const { createdAt } = await transaction
      .insertInto('follows')
      .values({
        followerId,
        followeeId,
        createdAt: now,
        mayBeChild: sql`(select ${isChildUser('users', now)} from users where id = ${followerId})`,
      })
      // The no-op update makes RETURNING give the existing row.
      .onConflict(conflict =>
        conflict
          .columns(['followerId', 'followeeId'])
          .doUpdateSet(eb => ({ createdAt: eb.ref('follows.createdAt') })),
      )
      .returning('createdAt')
      .executeTakeFirstOrThrow();
    return { followerId, followeeId, createdAt: createdAt.toISOString() };
  });
}

export async function unfollowUser(
  context: Context,
  actor: Actor,
  followeeId: string,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    await lockHouseholdPair(transaction, [actor.userId, followeeId]);
    await transaction
      .deleteFrom('follows')
      .where('followerId', '=', actor.userId)
      .where('followeeId', '=', followeeId)
      .execute();
  });
}

/** Ends every follow between two households. Call it in the transaction that stores their block. */
export async function removeFollowsBetween(
  transaction: Transaction,
  userId: string,
  otherId: string,
): Promise<void> {
  await lockHouseholdPair(transaction, [userId, otherId]);
  const ownIds = sql`array${selectHouseholdIds(userId)}`;
  const otherIds = sql`array${selectHouseholdIds(otherId)}`;
  await sql`
    delete from follows
    where (follower_id = any(${ownIds}) and followee_id = any(${otherIds}))
      or (follower_id = any(${otherIds}) and followee_id = any(${ownIds}))`.execute(
    transaction,
  );
}
