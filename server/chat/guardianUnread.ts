import { sql, type RawBuilder } from 'kysely';

import { hasReceivedRequest, selectVisibleSides } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';

/**
 * Counts, up to `limit`, the messages to a teen that their linked guardian has
 * not read. The enclosing query must come from `selectVisibleSides`.
 */
export function selectGuardianUnreadCount(limit: number): RawBuilder<number> {
  return sql<number>`(select count(*)::integer from (
    select from messages
    where conversations.active_at >= viewer_link.linked_at
      and conversation_id = conversations.id and sender_id = member.other_id
      and sent_at >= viewer_link.linked_at
      and sequence > coalesce((
        select read_sequence from guardian_read_marks as mark
        where mark.guardian_id = viewer_link.guardian_id and mark.conversation_id = conversations.id), 0)
    order by sequence desc limit ${sql.lit(limit)}) as unread)`;
}

/** Counts, for each linked teen who has any, the conversations with a request or a message that `actor` has not read. */
export async function countUnreadByTeen(
  context: Context,
  actor: Actor,
): Promise<Record<string, number>> {
  const teens = await selectVisibleSides(context, actor)
    .select(['owner.id', sql<number>`count(*)::integer`.as('count')])
    .where(
      sql<boolean>`member.user_id = any(array(
        select minor_id from guardianships join users on users.id = minor_id
        where guardian_id = ${actor.userId} and manager_id is distinct from guardian_id))`,
    )
    .where(
      sql<boolean>`(${selectGuardianUnreadCount(1)} > 0 or ${hasReceivedRequest(context.clock.now())})`,
    )
    .groupBy('owner.id')
    .execute();
  return Object.fromEntries(teens.map(({ id, count }) => [id, count]));
}

/** Moves the guardian's own read position, and tells only the guardian's devices. */
export async function markReadByGuardian(
  context: Context,
  guardianId: string,
  conversationId: string,
  readSequence: number,
): Promise<void> {
  const mark = await context.preparedDb
    .insertInto('guardianReadMarks')
    .values({ guardianId, conversationId, readSequence })
    .onConflict(conflict =>
      conflict
        .columns(['guardianId', 'conversationId'])
        .doUpdateSet({ readSequence })
        .where('guardianReadMarks.readSequence', '<', readSequence),
    )
    .returning('conversationId')
    .executeTakeFirst();
  if (mark) {
    context.realtime.publish([guardianId], {
      type: 'conversation.changed',
      data: mark,
    });
  }
}
