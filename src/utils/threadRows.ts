import type {
  MessageStatus,
  ThreadMessage,
  ThreadRow,
  UnsentMessage,
} from '@/type/chat';
import type { Conversation, Message } from '@contract/chat';
import { MINUTE_MS } from '@contract/time';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

export function getMessageStatus(
  message: Message,
  { owner, otherReadSequence }: Conversation,
): MessageStatus {
  if (message.senderId !== owner.id) {
    return 'received';
  }
  return message.sequence <= otherReadSequence ? 'read' : 'sent';
}

function isSameDay(first: ThreadMessage, second: ThreadMessage): boolean {
  return (
    new Date(first.sentAt).toDateString() ===
    new Date(second.sentAt).toDateString()
  );
}

function isSameGroup(older: ThreadMessage, newer: ThreadMessage): boolean {
  return (
    older.status === newer.status &&
    older.status !== 'failed' &&
    Date.parse(newer.sentAt) - Date.parse(older.sentAt) <= MAX_GROUP_GAP_MS &&
    isSameDay(older, newer)
  );
}

/** `history` and the result are newest first. `unsentMessages` are oldest first. */
export function buildThreadRows(
  conversation: Conversation,
  history: Message[],
  unsentMessages: UnsentMessage[],
): ThreadRow[] {
  const messages: ThreadMessage[] = [
    ...unsentMessages
      .map(({ clientId, text, sentAt, status, error }) => ({
        id: clientId,
        text,
        sentAt,
        status,
        error,
      }))
      .reverse(),
    ...history.map(message => ({
      id: message.id,
      text: message.text,
      sentAt: message.sentAt,
      status: getMessageStatus(message, conversation),
    })),
  ];
  return messages.map((message, index) => ({
    ...message,
    startsDay:
      index === messages.length - 1 || !isSameDay(messages[index + 1], message),
    endsGroup: index === 0 || !isSameGroup(message, messages[index - 1]),
  }));
}
