import { describe, expect, test } from 'vitest';

import {
  blockUser,
  getConversation,
  listConversations,
  listMessages,
  openConversation,
  sendMessages,
} from '../support/chat';
import { createEvent, joinEvent } from '../support/events';
import { linkGuardian } from '../support/family';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectSocket } from '../support/socket';
import { createChild, createUser } from '../support/users';

const server = setUpTestServer();

async function createFamily() {
  const [parent, coach] = await Promise.all([
    createUser(server, { role: 'parent' }),
    createUser(server),
  ]);
  return { parent, coach, child: await createChild(server, parent) };
}

/** The teen writes once before the guardian is linked. */
async function createSupervisedConversation() {
  const [teen, guardian, coach] = await Promise.all([
    createUser(server, { age: 15 }),
    createUser(server, { role: 'parent' }),
    createUser(server),
  ]);
  const conversationId = await openConversation(teen, coach);
  await sendMessages(server, teen, conversationId, ['Before the link']);
  await linkGuardian(teen, guardian);
  return { teen, guardian, coach, conversationId };
}

describe('a child', () => {
  test('is reached through the parent', async () => {
    const { parent, coach, child } = await createFamily();
    await joinEvent(child, await createEvent(server, coach));
    const { body } = await coach.post('/conversations', {
      withUserId: child.id,
    });
    expect(body).toMatchObject({
      memberIds: [coach.id, parent.id].sort(),
      pending: false,
    });
  });

  test('cannot be messaged by a stranger', async () => {
    const { coach, child } = await createFamily();
    expect(
      (await coach.post('/conversations', { withUserId: child.id })).status,
    ).toBe(404);
  });

  test('has conversations that the parent sees without switching', async () => {
    const { parent, coach, child } = await createFamily();
    const conversationId = await openConversation(child, coach);
    await sendMessages(server, child, conversationId, ['Is camp on?']);
    const socket = await connectSocket(server, parent);
    await sendMessages(server, coach, conversationId, ['Yes']);
    expect((await socket.waitForFrame('message.new')).text).toBe('Yes');
    expect(await listConversations(parent)).toMatchObject([
      { owner: { id: child.id }, viewerRole: 'manager', unreadCount: 1 },
    ]);
    expect(
      (await parent.get('/conversations/unread')).body.conversationCount,
    ).toBe(1);
  });

  test('has messages marked as read by the parent', async () => {
    const { parent, coach, child } = await createFamily();
    const conversationId = await openConversation(child, coach);
    await sendMessages(server, child, conversationId, ['Is camp on?']);
    const [reply] = await sendMessages(server, coach, conversationId, ['Yes']);
    const socket = await connectSocket(server, parent);
    socket.sendFrame('message.read', { conversationId, messageId: reply.id });
    expect((await socket.waitForFrame('message.read')).readerId).toBe(child.id);
  });

  test('has a token that does not read the parent’s conversations', async () => {
    const { parent, coach, child } = await createFamily();
    expect(
      (
        await child.get(
          `/conversations/${await openConversation(parent, coach)}`,
        )
      ).status,
    ).toBe(404);
  });
});

describe('a teen’s linked guardian', () => {
  test('reads only what was sent since the link', async () => {
    const { guardian, coach, conversationId } =
      await createSupervisedConversation();
    await sendMessages(server, coach, conversationId, ['After the link']);
    expect(await listMessages(guardian, conversationId)).toMatchObject([
      { text: 'After the link' },
    ]);
  });

  test('gets no preview of what was sent before the link', async () => {
    const { teen, guardian, conversationId } =
      await createSupervisedConversation();
    expect(await listConversations(guardian, `?ownerId=${teen.id}`)).toEqual(
      [],
    );
    expect(
      (await getConversation(guardian, conversationId)).lastMessage,
    ).toBeNull();
  });

  test('is shown to both members', async () => {
    const { teen, coach, conversationId } =
      await createSupervisedConversation();
    for (const member of [teen, coach]) {
      expect(
        (await getConversation(member, conversationId)).supervisedMemberIds,
      ).toEqual([teen.id]);
    }
  });

  test('cannot write', async () => {
    const { guardian, conversationId } = await createSupervisedConversation();
    const socket = await connectSocket(server, guardian);
    socket.sendFrame('message.send', { conversationId, text: 'Hi' });
    expect((await socket.waitForFrame('error')).code).toBe('not_found');
  });

  test('has a message unread after the teen has read it', async () => {
    const { teen, guardian, coach, conversationId } =
      await createSupervisedConversation();
    const [message] = await sendMessages(server, coach, conversationId, ['Hi']);
    const socket = await connectSocket(server, teen);
    socket.sendFrame('message.read', { conversationId, messageId: message.id });
    await socket.waitForFrame('message.read');
    expect((await guardian.get('/conversations/unread')).body).toEqual({
      conversationCount: 0,
      countsByTeenId: { [teen.id]: 1 },
    });
  });

  test('clears only their own unread count by reading', async () => {
    const { teen, guardian, coach, conversationId } =
      await createSupervisedConversation();
    const [message] = await sendMessages(server, coach, conversationId, [
      'Hi',
      'Still there?',
    ]);
    const socket = await connectSocket(server, guardian);
    socket.sendFrame('message.read', { conversationId, messageId: message.id });
    await socket.waitForFrame('conversation.changed');
    expect(
      await Promise.all(
        [guardian, teen, coach].map(user =>
          getConversation(user, conversationId),
        ),
      ),
    ).toMatchObject([
      { unreadCount: 1 },
      { unreadCount: 2 },
      { otherReadSequence: 0 },
    ]);
  });

  test('may accept a request', async () => {
    const { teen, guardian } = await createSupervisedConversation();
    const scout = await createUser(server);
    const conversationId = await openConversation(scout, teen);
    await guardian.post(`/conversations/${conversationId}/accept`);
    expect((await getConversation(scout, conversationId)).pending).toBe(false);
  });

  test('still reads the conversation after the adult blocks the teen', async () => {
    const { teen, guardian, coach, conversationId } =
      await createSupervisedConversation();
    await sendMessages(server, coach, conversationId, ['Keep this secret']);
    await blockUser(coach, teen);
    expect(
      await listConversations(guardian, `?ownerId=${teen.id}`),
    ).toMatchObject([{ lastMessage: { text: 'Keep this secret' } }]);
  });

  test('is the only outsider who can list the conversations', async () => {
    const { teen, coach } = await createSupervisedConversation();
    expect(await listConversations(coach, `?ownerId=${teen.id}`)).toEqual([]);
  });

  test('gets no frame and no history once the link has ended', async () => {
    const { teen, guardian, coach, conversationId } =
      await createSupervisedConversation();
    const socket = await connectSocket(server, guardian);
    await blockUser(teen, guardian);
    await sendMessages(server, coach, conversationId, ['Hi']);
    await socket.flushFrames();
    expect(socket.listFrames('message.new')).toEqual([]);
    expect(
      (await guardian.get(`/conversations/${conversationId}/messages`)).status,
    ).toBe(404);
  });
});
