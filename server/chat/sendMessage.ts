import { randomUUID } from 'node:crypto';

import type { Message, NewMessage } from '@contract/chat';
import { requireConversationAccess } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { ApiError, createNotFoundError } from '../http/errors';
import type { IncomingMessage } from './insertMessages';
import { getMessageWriter } from './messageWriter';
import { toMessage } from './toMessage';

interface SendResult {
  message: Message;
  /** True if `clientId` was stored earlier. The message is not published again. */
  isDuplicate: boolean;
}

/** Without an earlier message of the same `clientId`, the insert was refused for a pending request. */
async function requireEarlierMessage(
  context: Context,
  actor: Actor,
  { conversationId, senderId, clientId }: IncomingMessage,
): Promise<Message> {
  const access = await requireConversationAccess(
    context,
    actor,
    conversationId,
  );
  const row = await context.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId)
    .executeTakeFirstOrThrow(
      () => new ApiError(403, 'chat.errors.request_pending'),
    );
  return toMessage(row, access);
}

/** Stores the message, then publishes it to both members and their guardians. */
export async function sendMessage(
  context: Context,
  actor: Actor,
  { conversationId, text, clientId = null }: NewMessage,
): Promise<SendResult> {
  const incoming = {
    id: randomUUID(),
    conversationId,
    senderId: actor.userId,
    clientId,
    text,
  };
  const writer = getMessageWriter(context);
  const result = await writer.writeMessage(incoming);
  if (!result) {
    throw createNotFoundError();
  }
  if (!result.isStored) {
    const message = await requireEarlierMessage(context, actor, incoming);
    // The process that stored the message may have crashed before publishing it.
    context.realtime.publish(result.audienceIds, {
      type: 'conversation.changed',
      data: { conversationId },
    });
    return { message, isDuplicate: true };
  }
  const message = toMessage({
    ...incoming,
    sequence: result.sequence,
    sentAt: result.sentAt,
  });
  context.realtime.publish(result.audienceIds, {
    type: 'message.new',
    data: message,
  });
  await writer.schedulePush();
  return { message, isDuplicate: false };
}
