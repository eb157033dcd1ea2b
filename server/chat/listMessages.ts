import * as v from 'valibot';

import type { Message, MessageQuery } from '@contract/chat';
import { createIntegerSchema, type Page } from '@contract/common';
import { requireConversationAccess } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { buildPage, decodeCursor } from '../http/cursor';
import { createNotFoundError } from '../http/errors';
import { toMessage } from './toMessage';

const MAX_SEQUENCE = 2 ** 31 - 1;

/** The cursor holds the direction, so a later page need not repeat `after`. */
const positionSchema = v.tuple([
  v.picklist(['asc', 'desc']),
  createIntegerSchema(0, MAX_SEQUENCE),
]);
type Position = v.InferOutput<typeof positionSchema>;

export async function getMessageSequence(
  context: Context,
  conversationId: string,
  messageId: string,
): Promise<number> {
  const { sequence } = await context.preparedDb
    .selectFrom('messages')
    .select('sequence')
    .where('id', '=', messageId)
    .where('conversationId', '=', conversationId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return sequence;
}

/** Newest first. With `after`, the later messages, oldest first. */
export async function listMessages(
  context: Context,
  actor: Actor,
  conversationId: string,
  { after, cursor, limit }: MessageQuery,
): Promise<Page<Message>> {
  const access = await requireConversationAccess(
    context,
    actor,
    conversationId,
  );
  const [direction, sequence]: Position =
    decodeCursor(cursor, positionSchema) ??
    (after
      ? ['asc', await getMessageSequence(context, conversationId, after)]
      : ['desc', MAX_SEQUENCE]);
  const rows = await context.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('sequence', direction === 'asc' ? '>' : '<', sequence)
    .where('sentAt', '>=', access.visibleSince)
    .orderBy('sequence', direction)
    .limit(limit + 1)
    .execute();
  return buildPage(
    rows,
    limit,
    row => [direction, row.sequence],
    row => toMessage(row, access),
  );
}
