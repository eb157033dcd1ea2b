import type { Context } from '../context';

/** Has the devices of `userId` refetch the conversation with `otherId`, if there is one. */
export async function publishConversationChange(
  context: Context,
  userId: string,
  otherId: string,
): Promise<void> {
  const member = await context.db
    .selectFrom('conversationMembers')
    .select('conversationId')
    .where('userId', '=', userId)
    .where('otherId', '=', otherId)
    .executeTakeFirst();
  if (member) {
    context.realtime.publish([userId], {
      type: 'conversation.changed',
      data: member,
    });
  }
}
