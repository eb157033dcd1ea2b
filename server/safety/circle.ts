import { sql } from 'kysely';
import * as v from 'valibot';

import { createTextSchema, idSchema, type Page } from '@contract/common';
import { LIMITS } from '@contract/limits';
import type { CircleMember, CircleQuery } from '@contract/safety';
import {
  canListUser,
  requireProfileAccess,
  selectCircleMembers,
} from '../access';
import type { Actor } from '../auth/actor';
import { publishConversationChange } from '../chat/conversationChanges';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { lockUsers } from '../events/locks';
import { buildPage, decodeCursor } from '../http/cursor';
import { ApiError, createNotFoundError } from '../http/errors';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/summary';

async function requireCircleAccess(
  context: Context,
  actor: Actor,
  minorId: string,
): Promise<void> {
  const { isSelf, isGuardian, ageGroup } = await requireProfileAccess(
    context,
    actor,
    minorId,
  );
  if (ageGroup === 'adult' || !(isSelf || isGuardian)) {
    throw createNotFoundError();
  }
}

/** Sorted by name. For the minor or a guardian. */
export async function listCircle(
  context: Context,
  actor: Actor,
  { minorId = actor.userId, cursor, limit }: CircleQuery,
): Promise<Page<CircleMember>> {
  await requireCircleAccess(context, actor, minorId);
  const now = context.clock.now();
  const sortKey = decodeCursor(
    cursor,
    v.tuple([createTextSchema(0, LIMITS.displayNameLength), idSchema]),
  );
  const rows = await context.db
    .selectFrom('users')
    .innerJoin(
      selectCircleMembers(minorId, now).as('membership'),
      'membership.memberId',
      'users.id',
    )
    .select([
      ...USER_SUMMARY_COLUMNS,
      sql<CircleMember['reasons']>`array_agg(membership.reason)`.as('reasons'),
    ])
    .where(
      canListUser(
        { userId: minorId, managerId: actor.managerId },
        'users',
        now,
      ),
    )
    .where(
      sortKey
        ? sql<boolean>`(users.display_name, users.id) > (${sql.join(sortKey)})`
        : sql.lit(true),
    )
    .groupBy('users.id')
    .orderBy('users.displayName')
    .orderBy('users.id')
    .limit(limit + 1)
    .execute();
  return buildPage(
    rows,
    limit,
    row => [row.displayName, row.id],
    row => ({
      ...toUserSummary(context, row),
      reasons: [...new Set(row.reasons)].sort(),
    }),
  );
}

/** Cancels every earlier act by which each member entered the minor's circle. */
export async function recordCircleRemovals(
  transaction: Transaction,
  context: Context,
  pairs: { minorId: string; memberId: string }[],
): Promise<void> {
  const removedAt = context.clock.now();
  await transaction
    .insertInto('circleRemovals')
    .values(pairs.map(pair => ({ ...pair, removedAt })))
    .onConflict(conflict =>
      conflict.columns(['minorId', 'memberId']).doUpdateSet({ removedAt }),
    )
    .execute();
}

/** Also ends the minor's follow of the member. An adult then needs a new request to write. */
export async function removeCircleMember(
  context: Context,
  actor: Actor,
  memberId: string,
  minorId: string = actor.userId,
): Promise<void> {
  await requireCircleAccess(context, actor, minorId);
  const memberships = await context.db
    .selectFrom(
      selectCircleMembers(minorId, context.clock.now()).as('membership'),
    )
    .select('reason')
    .where('memberId', '=', memberId)
    .execute();
  if (memberships.length === 0) {
    return;
  }
  if (memberships.some(({ reason }) => reason === 'guardian')) {
    throw new ApiError(403, 'safety.errors.guardian_stays');
  }
  await context.db.transaction().execute(async transaction => {
    await lockUsers(transaction, [minorId, memberId]);
    await recordCircleRemovals(transaction, context, [{ minorId, memberId }]);
    await transaction
      .deleteFrom('follows')
      .where('followerId', '=', minorId)
      .where('followeeId', '=', memberId)
      .execute();
    await transaction
      .updateTable('conversationMembers')
      .set({ requestStatus: null })
      .where('userId', '=', minorId)
      .where('otherId', '=', memberId)
      .execute();
  });
  await publishConversationChange(context, minorId, memberId);
}
