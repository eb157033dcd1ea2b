import { sql, type Expression, type RawBuilder } from 'kysely';

import type { Transaction } from '../db/database';

/** Subquery of the ids of every profile that is run from the same account as `userId`. */
export function selectHouseholdIds(
  userId: string | Expression<unknown>,
): RawBuilder<string> {
  const rootId = sql`(select coalesce(member.manager_id, member.id) from users as member where member.id = ${userId})`;
  return sql<string>`(
    select ${rootId} as id
    union all
    select managed.id from users as managed where managed.manager_id = ${rootId})`;
}

/**
 * Extends each block that involves the household of `userId` to every profile
 * of both households, so that switching profiles cannot bypass it. Call it
 * after inserting a managed profile, or with `blockedId` after inserting that one block.
 */
export async function expandBlocks(
  transaction: Transaction,
  userId: string,
  blockedId?: string,
): Promise<void> {
  const householdIds = sql`array${selectHouseholdIds(userId)}`;
  const isAffected = blockedId
    ? sql`blocks.blocker_id = ${userId} and blocks.blocked_id = ${blockedId}`
    : sql`blocks.blocker_id = any(${householdIds}) or blocks.blocked_id = any(${householdIds})`;
  await sql`
    insert into blocked_pairs (user_id, other_id, blocker_id, blocked_id)
    select pair.user_id, pair.other_id, blocks.blocker_id, blocks.blocked_id
    from blocks,
      lateral ${selectHouseholdIds(sql.ref('blocks.blockerId'))} as blocker,
      lateral ${selectHouseholdIds(sql.ref('blocks.blockedId'))} as blocked,
      lateral (values (blocker.id, blocked.id), (blocked.id, blocker.id)) as pair (user_id, other_id)
    where ${isAffected}
    on conflict do nothing`.execute(transaction);
}
