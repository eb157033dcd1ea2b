import { sql } from 'kysely';

import type { ReadMarker } from '@contract/chat';
import { requireConversationAccess } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { markReadByGuardian } from './guardianUnread';
import { getMessageSequence } from './listMessages';

/** Marks every message up to `messageId` as read. The read position never moves back. */
export async function markRead(
  context: Context,
  actor: Actor,
  { conversationId, messageId }: ReadMarker,
): Promise<void> {
  const { ownerId, otherId, viewerRole, audienceIds } =
    await requireConversationAccess(context, actor, conversationId);
  const sequence = await getMessageSequence(context, conversationId, messageId);
  if (viewerRole === 'guardian') {
    await markReadByGuardian(context, actor.userId, conversationId, sequence);
    return;
  }
  const { numUpdatedRows } = await context.preparedDb
    .updateTable('conversationMembers as member')
    .set({
      readSequence: sequence,
      // Subtracting, unlike recounting, keeps a message that commits meanwhile.
      unreadCount: sql`member.unread_count - (
        select count(*) from messages
        where conversation_id = ${conversationId} and sender_id = ${otherId}
          and sequence > member.read_sequence and sequence <= ${sequence})`,
    })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', ownerId)
    .where('readSequence', '<', sequence)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) {
    context.realtime.publish(audienceIds, {
      type: 'message.read',
      data: { conversationId, messageId, sequence, readerId: ownerId },
    });
  }
}
