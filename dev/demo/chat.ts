import { addDuration, MINUTE_MS } from '@contract/time';
import { markRead } from '../../server/chat/markRead';
import { sendMessage } from '../../server/chat/sendMessage';
import type { Demo, DemoUserKey } from './demoUser';

const DAY_MINUTES = 24 * 60;

interface DemoConversation {
  /** The first member opens the conversation. */
  members: [DemoUserKey, DemoUserKey];
  messages: [sender: DemoUserKey, minutesAgo: number, text: string][];
  /** How many of the last messages stay unread. */
  unreadCount?: number;
}

// prettier-ignore
const CONVERSATIONS: DemoConversation[] = [
  { members: ['maya', 'ray'], messages: [
    ['maya', 4 * DAY_MINUTES + 40, 'That sandlot game was a blast. Thanks for having me!'],
    ['ray', 4 * DAY_MINUTES, 'Thanks for filling in last weekend.'],
  ] },
  { members: ['maya', 'avery'], unreadCount: 1, messages: [
    ['maya', 3 * DAY_MINUTES, 'Want to carpool to hitting lab?'],
  ] },
  { members: ['maya', 'thunder'], messages: [
    ['maya', 2 * DAY_MINUTES + 25, 'Which uniforms this weekend?'],
    ['thunder', 2 * DAY_MINUTES, 'Navy jerseys for the scrimmage.'],
  ] },
  { members: ['maya', 'luis'], messages: [
    ['maya', DAY_MINUTES + 70, 'The tee drill is already helping. Thank you!'],
    ['luis', DAY_MINUTES + 30, 'Great session. Keep those hands inside.'],
  ] },
  { members: ['maya', 'dana'], messages: [
    ['maya', DAY_MINUTES + 29, 'Hi Coach, I’m Maya. I play short for Plano Thunder 16U.'],
    ['maya', DAY_MINUTES + 28, 'Are you still looking for middle infielders this summer?'],
    ['dana', DAY_MINUTES + 1, 'We are. I just watched your backhand stop. Quick release!'],
    ['dana', DAY_MINUTES, 'Can you make the tryout?'],
    ['maya', 26, 'Yes! My scrimmage isn’t until 4. What should I bring?'],
    ['dana', 20, 'Cleats, glove and water. Check-in opens at 8:30 by Field 4.'],
    ['maya', 17, 'Perfect. Signing up now!'],
  ] },
  { members: ['maya', 'jordan'], unreadCount: 1, messages: [
    ['maya', 95, 'Our catcher is out next week. Know anyone?'],
    ['jordan', 10, 'I can catch next weekend if you need me'],
  ] },
  { members: ['maya', 'heat'], unreadCount: 2, messages: [
    ['maya', 6 * DAY_MINUTES, 'Happy to sub any time you’re short an infielder.'],
    ['heat', 4, 'Hi Maya! Our shortstop rolled her ankle at practice.'],
    ['heat', 3, 'Any chance you can play short tonight?'],
  ] },
  { members: ['elena', 'priya'], messages: [
    ['elena', DAY_MINUTES + 200, 'Hi Priya, we’d love to see Anika pitch at our next practice.'],
    ['priya', DAY_MINUTES + 150, 'She’ll be thrilled. We can be there by 5:30.'],
  ] },
  { members: ['rohan', 'marcus'], unreadCount: 1, messages: [
    ['rohan', 180, 'This is Rohan’s mom. Does he need his own helmet for camp?'],
    ['marcus', 45, 'We have spares, but his own will fit better. See you both there!'],
  ] },
  { members: ['dana', 'heat'], unreadCount: 1, messages: [
    ['dana', 300, 'Up for a scrimmage before the season opens?'],
    ['heat', 120, 'Absolutely. Post it and we’ll join.'],
  ] },
];

async function seedConversation(
  { context, users }: Demo,
  { members, messages, unreadCount = 0 }: DemoConversation,
): Promise<void> {
  const [opener, other] = members.map(key => users[key]);
  const { id: conversationId } = await opener.post('/conversations', {
    withUserId: other.id,
  });
  for (const [index, [senderKey, minutesAgo, text]] of messages.entries()) {
    const sender = users[senderKey];
    const sentAt = addDuration(context.clock.now(), -minutesAgo * MINUTE_MS);
    const { message } = await sendMessage(
      { ...context, clock: { now: () => sentAt } },
      sender.actor,
      { conversationId, text },
    );
    if (index < messages.length - unreadCount) {
      const reader = sender === opener ? other : opener;
      await markRead(context, reader.actor, {
        conversationId,
        messageId: message.id,
      });
    }
  }
}

export async function seedChat(demo: Demo): Promise<void> {
  for (const conversation of CONVERSATIONS) {
    await seedConversation(demo, conversation);
  }
  // An adult outside a teen's circle, so this is a message request.
  await demo.users.marlins.post('/conversations', {
    withUserId: demo.users.maya.id,
  });
}
