import { sql, type RawBuilder } from 'kysely';

import type { Page, PageQuery, UserSummary } from '@contract/common';
import {
  expandBlocks,
  isChildUser,
  requireProfileAccess,
  selectHouseholdIds,
} from '../access';
import { getAccountHolderId, type Actor } from '../auth/actor';
import { publishConversationChange } from '../chat/conversationChanges';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { lockUsers } from '../events/locks';
import { releaseBlockedAttendances } from '../events/release';
import { endGuardianship } from '../family/guardianships';
import { buildPage, decodeCursor, timeSortKeySchema } from '../http/cursor';
import { ApiError } from '../http/errors';
import { removeFollowsBetween } from '../users/follows';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/summary';
import { recordCircleRemovals } from './circle';

interface Block {
  blockerId: string;
  blockedId: string;
}

/** Any profile of an account sees and undoes the blocks of all of them. */
function isHouseholdBlock(actor: Actor): RawBuilder<boolean> {
  return sql<boolean>`blocks.blocker_id = any(array${selectHouseholdIds(actor.userId)})`;
}

/** Ends what ties the two households of `block`, so that unblocking restores none of it. */
async function endRelationships(
  transaction: Transaction,
  context: Context,
  { blockerId, blockedId }: Block,
): Promise<void> {
  await releaseBlockedAttendances(transaction, context, blockerId, blockedId);
  await removeFollowsBetween(transaction, blockerId, blockedId);
  const pairsQuery = transaction
    .selectFrom('blockedPairs')
    .select(['userId', 'otherId'])
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId);
  const links = await transaction
    .selectFrom('guardianships')
    .select(['minorId', 'guardianId'])
    .where(sql<boolean>`(minor_id, guardian_id) in ${pairsQuery}`)
    .execute();
  for (const link of links) {
    await endGuardianship(transaction, context, link);
  }
  // Declined, not cleared, so that blocking and unblocking cannot send a request again.
  await transaction
    .updateTable('conversationMembers')
    .set({ requestStatus: 'declined' })
    .where('requestStatus', '=', 'open')
    .where(sql<boolean>`(user_id, other_id) in ${pairsQuery}`)
    .execute();
  const pairs = await pairsQuery.orderBy('userId').orderBy('otherId').execute();
  await recordCircleRemovals(
    transaction,
    context,
    pairs.map(pair => ({ minorId: pair.userId, memberId: pair.otherId })),
  );
}

export async function blockUser(
  context: Context,
  actor: Actor,
  blockedId: string,
): Promise<void> {
  const existingBlock = await context.db
    .selectFrom('blocks')
    .select('blockedId')
    .where(isHouseholdBlock(actor))
    .where('blockedId', '=', blockedId)
    .executeTakeFirst();
  if (existingBlock) {
    return;
  }
  const target = await requireProfileAccess(context, actor, blockedId);
  if (getAccountHolderId(target) === getAccountHolderId(actor)) {
    throw new ApiError(400, 'safety.errors.own_profile');
  }
  const block = { blockerId: actor.userId, blockedId };
  await context.db.transaction().execute(async transaction => {
    await lockUsers(transaction, [actor.userId, blockedId]);
    await transaction
      .insertInto('blocks')
      .values({ ...block, createdAt: context.clock.now() })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await expandBlocks(transaction, actor.userId, blockedId);
    await endRelationships(transaction, context, block);
  });
  await publishConversationChange(context, actor.userId, blockedId);
}

export async function unblockUser(
  context: Context,
  actor: Actor,
  blockedId: string,
): Promise<void> {
  await context.db
    .deleteFrom('blocks')
    .where(isHouseholdBlock(actor))
    .where('blockedId', '=', blockedId)
    .execute();
}

/** Most recently blocked first. A child's photo is left out, because a block ends circle membership. */
export async function listBlockedUsers(
  context: Context,
  actor: Actor,
  { cursor, limit }: PageQuery,
): Promise<Page<UserSummary>> {
  const sortKey = decodeCursor(cursor, timeSortKeySchema);
  const rows = await context.db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select([
      ...USER_SUMMARY_COLUMNS,
      'blocks.createdAt',
      isChildUser('users', context.clock.now()).as('isChild'),
    ])
    .where(isHouseholdBlock(actor))
    .where(
      sortKey
        ? sql<boolean>`(blocks.created_at, users.id) < (${sql.join(sortKey)})`
        : sql.lit(true),
    )
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('users.id', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(
    rows,
    limit,
    row => [row.createdAt.getTime(), row.id],
    row =>
      toUserSummary(context, row.isChild ? { ...row, avatarKey: null } : row),
  );
}
