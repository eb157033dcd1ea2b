import type { Message } from '@contract/chat';
import type { ConversationAccess } from '../access';
import type { MessagesTable } from './tables';

type ReadState = Pick<
  ConversationAccess,
  'ownerId' | 'otherId' | 'ownerReadSequence' | 'otherReadSequence'
>;

function getReaderIds(row: MessagesTable, readState: ReadState): string[] {
  const [recipientId, readSequence] =
    row.senderId === readState.ownerId
      ? [readState.otherId, readState.otherReadSequence]
      : [readState.ownerId, readState.ownerReadSequence];
  return row.sequence <= readSequence ? [recipientId] : [];
}

/** Without `readState`, the message is unread. */
export function toMessage(row: MessagesTable, readState?: ReadState): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    senderId: row.senderId,
    sequence: row.sequence,
    clientId: row.clientId,
    text: row.text,
    sentAt: row.sentAt.toISOString(),
    readBy: readState ? getReaderIds(row, readState) : [],
  };
}
