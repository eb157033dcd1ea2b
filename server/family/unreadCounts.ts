import { sql } from 'kysely';

import type { FamilyUnread } from '@contract/family';
import { getAccountHolderId, type Actor } from '../auth/actor';
import { selectUnreadSummary } from '../chat/listConversations';
import type { Context } from '../context';
import { selectUnreadCount } from '../notifications/inbox';

/** Counts as each child's own token would. */
export async function countUnreadByChild(
  context: Context,
  actor: Actor,
): Promise<FamilyUnread> {
  const child = { userId: sql.ref('child.id') };
  const notificationCount = selectUnreadCount(child, context.clock.now());
  const conversationCount = selectUnreadSummary(context, child);
  const children = await context.preparedDb
    .selectFrom('users as child')
    .select([
      'child.id',
      sql<number>`${notificationCount} + ${conversationCount}`.as('count'),
    ])
    .where('child.managerId', '=', getAccountHolderId(actor))
    .execute();
  return {
    countsByChildId: Object.fromEntries(
      children.map(({ id, count }) => [id, count]),
    ),
  };
}
