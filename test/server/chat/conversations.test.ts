import { describe, expect, test } from 'vitest';

import {
  createConversation,
  listConversations,
  openConversation,
  sendMessages,
} from '../support/chat';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = setUpTestServer();

describe('POST /conversations', () => {
  test('gives one conversation to a pair who open it at once', async () => {
    const [first, second] = await Promise.all([
      createUser(server),
      createUser(server),
    ]);
    const ids = await Promise.all([
      openConversation(first, second),
      openConversation(second, first),
      openConversation(first, second),
    ]);
    expect(new Set(ids).size).toBe(1);
  });

  test('refuses a conversation with oneself', async () => {
    const user = await createUser(server);
    expect(
      await user.post('/conversations', { withUserId: user.id }),
    ).toMatchObject({ status: 400, body: { code: 'own_profile' } });
  });
});

describe('GET /conversations', () => {
  test('lists an empty conversation only for the member who opened it', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    expect(await listConversations(sender)).toMatchObject([
      { id: conversationId, pending: false, lastMessageAt: null },
    ]);
    expect(await listConversations(reader)).toEqual([]);
  });

  test('carries the last message and each member’s unread count', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const [, lastMessage] = await sendMessages(server, sender, conversationId, [
      'a',
      'b',
    ]);
    expect(await listConversations(reader)).toMatchObject([
      {
        other: { id: sender.id },
        lastMessage,
        lastMessageAt: lastMessage.sentAt,
        unreadCount: 2,
      },
    ]);
    expect(await listConversations(sender)).toMatchObject([{ unreadCount: 0 }]);
  });

  test('pages by latest activity', async () => {
    const { sender, conversationId } = await createConversation(server);
    const emptyConversationId = await openConversation(
      sender,
      await createUser(server),
    );
    await sendMessages(server, sender, conversationId, ['Hi']);
    const { body: firstPage } = await sender.get('/conversations?limit=1');
    const secondPage = await listConversations(
      sender,
      `?cursor=${firstPage.nextCursor}`,
    );
    expect([...firstPage.items, ...secondPage]).toMatchObject([
      { id: conversationId },
      { id: emptyConversationId },
    ]);
  });

  test.each([
    ['jose pen', 1],
    ['PEÑA', 1],
    ['dana', 0],
    ['%', 0],
  ])('searches names for %j', async (text, expectedCount) => {
    const { sender } = await createConversation(server);
    expect(
      await listConversations(sender, `?q=${encodeURIComponent(text)}`),
    ).toHaveLength(expectedCount);
  });
});

describe('GET /conversations/unread', () => {
  test('counts conversations, not messages', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    await sendMessages(server, sender, conversationId, ['a', 'b']);
    expect((await reader.get('/conversations/unread')).body).toEqual({
      conversationCount: 1,
      countsByTeenId: {},
    });
  });
});
