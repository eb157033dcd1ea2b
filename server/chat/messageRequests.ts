import { isMinor } from '@contract/age';
import type { Conversation } from '@contract/chat';
import { requireConversationAccess } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { lockUsers } from '../events/locks';
import { ApiError } from '../http/errors';
import { createNotifications } from '../notifications/createNotifications';
import { getConversation } from './listConversations';

interface CirclePair {
  minorId: string;
  memberId: string;
}

async function addToCircle(
  transaction: Transaction,
  context: Context,
  pair: CirclePair,
): Promise<void> {
  const grantedAt = context.clock.now();
  await transaction
    .insertInto('circleGrants')
    .values({ ...pair, grantedAt })
    .onConflict(conflict =>
      conflict.columns(['minorId', 'memberId']).doUpdateSet({ grantedAt }),
    )
    .execute();
}

/** A request carries no text. One that is open or was declined is not sent again. */
export async function sendMessageRequest(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  { conversationId, minorId }: { conversationId: string; minorId: string },
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('conversationMembers')
    .set({ requestStatus: 'open' })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', minorId)
    .where('requestStatus', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    return;
  }
  const now = context.clock.now();
  await transaction
    .updateTable('conversations')
    .set({ activeAt: now })
    .where('id', '=', conversationId)
    .execute();
  // A minor who asks has written first, so the recipient can answer without a request of their own.
  if (isMinor(actor.birthYear, now)) {
    await addToCircle(transaction, context, {
      minorId: actor.userId,
      memberId: minorId,
    });
  }
  await createNotifications(transaction, context, [
    {
      userId: minorId,
      kind: 'message_request',
      targetId: conversationId,
      actorId: actor.userId,
    },
  ]);
}

/** The minor or a guardian answers. The sender is not told of a decline. */
export async function answerMessageRequest(
  context: Context,
  actor: Actor,
  conversationId: string,
  answer: 'accept' | 'decline',
): Promise<Conversation> {
  const { ownerId, otherId, audienceIds } = await requireConversationAccess(
    context,
    actor,
    conversationId,
  );
  const conversation = await getConversation(context, actor, conversationId);
  // The answer is a retry, or the minor and a guardian both answered.
  if (!conversation.pending) {
    return conversation;
  }
  await context.db.transaction().execute(async transaction => {
    await lockUsers(transaction, [ownerId, otherId]);
    await transaction
      .updateTable('conversationMembers')
      .set(
        answer === 'accept'
          ? { requestStatus: null, hasOpened: true }
          : { requestStatus: 'declined', hasOpened: false },
      )
      .where('conversationId', '=', conversationId)
      .where('userId', '=', ownerId)
      .where('requestStatus', '=', 'open')
      .returning('userId')
      .executeTakeFirstOrThrow(
        () => new ApiError(403, 'chat.errors.no_request'),
      );
    if (answer === 'accept') {
      await addToCircle(transaction, context, {
        minorId: ownerId,
        memberId: otherId,
      });
    }
  });
  context.realtime.publish(
    answer === 'accept' ? audienceIds : [ownerId, actor.userId],
    { type: 'conversation.changed', data: { conversationId } },
  );
  return getConversation(context, actor, conversationId);
}
