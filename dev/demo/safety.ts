import { sendMessage } from '../../server/chat/sendMessage';
import type { Demo } from './demoUser';

export async function seedSafety({
  context,
  users: { marlins, ray },
}: Demo): Promise<void> {
  const { id: conversationId } = await marlins.post('/conversations', {
    withUserId: ray.id,
  });
  const { message } = await sendMessage(context, marlins.actor, {
    conversationId,
    text: 'LAST CHANCE! Raffle tickets are $20 each. Pay today and forward this to 10 friends.',
  });
  await ray.post('/reports', {
    targetKind: 'message',
    targetId: message.id,
    reason: 'spam',
    details:
      'I’ve never played with this team. Two of my friends got the same message.',
  });
}
