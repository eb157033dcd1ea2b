import type { FamilyUnread } from '@contract/family';
import { getAccountHolderId, type Actor } from '../auth/actor';
import { getUnreadSummary } from '../chat/listConversations';
import type { Context } from '../context';
import { countUnreadNotifications } from '../notifications/inbox';

/** Counts as each child's own token would. MAX_MANAGED_CHILDREN bounds the number of queries. */
export async function countUnreadByChild(
  context: Context,
  actor: Actor,
): Promise<FamilyUnread> {
  const children = await context.db
    .selectFrom('users')
    .select(['id as userId', 'role', 'birthYear', 'managerId'])
    .where('managerId', '=', getAccountHolderId(actor))
    .execute();
  const countsByChildId: Record<string, number> = {};
  for (const child of children) {
    const childActor = { ...actor, ...child };
    const [notifications, messages] = await Promise.all([
      countUnreadNotifications(context, childActor),
      getUnreadSummary(context, childActor),
    ]);
    countsByChildId[child.userId] =
      notifications.count + messages.conversationCount;
  }
  return { countsByChildId };
}
