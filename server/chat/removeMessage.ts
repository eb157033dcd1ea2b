import { selectAudienceIds } from '../access';
import type { Context } from '../context';
import type { Transaction } from '../db/database';

/** The row stays, so that the conversation's sequence has no gap. */
export async function eraseMessageText(
  transaction: Transaction,
  messageId: string,
): Promise<void> {
  await transaction
    .updateTable('messages')
    .set({ text: '' })
    .where('id', '=', messageId)
    .execute();
}

export async function publishMessageRemoval(
  context: Context,
  messageId: string,
): Promise<void> {
  const row = await context.db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .innerJoin('users as firstUser', 'firstUser.id', 'conversations.firstId')
    .innerJoin('users as secondUser', 'secondUser.id', 'conversations.secondId')
    .select([
      'conversationId',
      selectAudienceIds('firstUser', 'secondUser', context.clock.now()).as(
        'audienceIds',
      ),
    ])
    .where('messages.id', '=', messageId)
    .executeTakeFirst();
  if (row) {
    context.realtime.publish(row.audienceIds, {
      type: 'message.removed',
      data: { conversationId: row.conversationId, messageId },
    });
  }
}
