import type { Conversation, Message, ReadReceipt } from '@contract/chat';

/* Frames can repeat or arrive out of order, so each function here is idempotent. */

export function applyMessage(
  conversation: Conversation,
  message: Message,
): Conversation {
  if (message.sequence <= (conversation.lastMessage?.sequence ?? 0)) {
    return conversation;
  }
  const isOwn = message.senderId === conversation.owner.id;
  return {
    ...conversation,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    activeAt: message.sentAt,
    unreadCount: conversation.unreadCount + (isOwn ? 0 : 1),
    pending: false,
    request: null,
    sendingExtendsCircle: false,
  };
}

export function applyReadReceipt(
  conversation: Conversation,
  { readerId, sequence }: ReadReceipt,
): Conversation {
  if (readerId === conversation.other.id) {
    return {
      ...conversation,
      otherReadSequence: Math.max(conversation.otherReadSequence, sequence),
    };
  }
  // A guardian's count follows their own reading, not the teen's.
  if (conversation.viewerRole === 'guardian') {
    return conversation;
  }
  const laterCount = Math.max(
    (conversation.lastMessage?.sequence ?? 0) - sequence,
    0,
  );
  return {
    ...conversation,
    unreadCount: Math.min(conversation.unreadCount, laterCount),
  };
}

/**
 * Adds to `history` (newest first) each of `messages` (oldest first) that
 * continues its sequence. One that would leave a gap is left for catch-up.
 */
export function extendHistory(
  history: Message[],
  messages: Message[],
): Message[] {
  const lastSequence = history[0]?.sequence ?? 0;
  const continuation = messages
    .filter(message => message.sequence > lastSequence)
    .filter((message, index) => message.sequence === lastSequence + index + 1);
  return [...continuation.reverse(), ...history];
}
