import type { Conversation } from '@contract/chat';
import { requireProfileAccess, type ProfileAccess } from '../access';
import { getAccountHolderId, type Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { lockUsers } from '../events/locks';
import { ApiError } from '../http/errors';
import { getConversation } from './listConversations';
import { sendMessageRequest } from './messageRequests';

/** A message to a child goes to the parent who runs the profile. */
async function resolveRecipient(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  userId: string,
): Promise<ProfileAccess> {
  const access = await requireProfileAccess(
    context,
    actor,
    userId,
    transaction,
  );
  return access.ageGroup === 'child' && access.managerId
    ? requireProfileAccess(context, actor, access.managerId, transaction)
    : access;
}

/** Returns the id of the pair's one conversation, and sends a request if `recipient` must accept first. */
async function upsertConversation(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  recipient: ProfileAccess,
): Promise<string> {
  const [firstId, secondId] = [actor.userId, recipient.userId].sort();
  const { id: conversationId } = await transaction
    .insertInto('conversations')
    .values({ firstId, secondId, activeAt: context.clock.now() })
    // The no-op update makes RETURNING give the existing row.
    .onConflict(conflict =>
      conflict
        .columns(['firstId', 'secondId'])
        .doUpdateSet(eb => ({ activeAt: eb.ref('conversations.activeAt') })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('conversationMembers')
    .values([
      {
        conversationId,
        userId: actor.userId,
        otherId: recipient.userId,
        hasOpened: true,
      },
      {
        conversationId,
        userId: recipient.userId,
        otherId: actor.userId,
        hasOpened: false,
      },
    ])
    .onConflict(conflict =>
      conflict
        .columns(['conversationId', 'userId'])
        .doUpdateSet({ hasOpened: true })
        .where('excluded.hasOpened', '=', true),
    )
    .execute();
  if (recipient.requiresMessageRequest) {
    await sendMessageRequest(transaction, context, actor, {
      conversationId,
      minorId: recipient.userId,
    });
  }
  return conversationId;
}

export async function openConversation(
  context: Context,
  actor: Actor,
  withUserId: string,
): Promise<Conversation> {
  const conversationId = await context.db
    .transaction()
    .execute(async transaction => {
      const recipient = await resolveRecipient(
        transaction,
        context,
        actor,
        withUserId,
      );
      if (getAccountHolderId(recipient) === getAccountHolderId(actor)) {
        throw new ApiError(400, 'chat.errors.own_profile');
      }
      await lockUsers(transaction, [actor.userId, recipient.userId]);
      return upsertConversation(transaction, context, actor, recipient);
    });
  return getConversation(context, actor, conversationId);
}

/** Sends `minorId` a message request from `actor`, unless the actor may already write to them. */
export async function requestConversation(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  minorId: string,
): Promise<void> {
  const recipient = await resolveRecipient(
    transaction,
    context,
    actor,
    minorId,
  );
  if (recipient.requiresMessageRequest) {
    await upsertConversation(transaction, context, actor, recipient);
  }
}
