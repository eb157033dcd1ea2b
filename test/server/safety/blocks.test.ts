import { describe, expect, test } from 'vitest';

import {
  blockUser,
  createConversation,
  listConversations,
  listMessages,
  openConversation,
  sendMessages,
} from '../support/chat';
import { createEvent, getEvent, joinEvent } from '../support/events';
import { linkGuardian } from '../support/family';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectSocket } from '../support/socket';
import { createChild, createUser, type TestUser } from '../support/users';

const server = setUpTestServer();

async function createBlockedConversation() {
  const { sender, reader, conversationId } = await createConversation(server);
  await sendMessages(server, sender, conversationId, ['Hi']);
  await blockUser(reader, sender);
  return { blocker: reader, blocked: sender, conversationId };
}

async function blockAndUnblock(blocker: TestUser, blocked: TestUser) {
  await blockUser(blocker, blocked);
  await blocker.delete(`/blocks/${blocked.id}`);
}

describe('a block', () => {
  test.each(['blocker', 'blocked'] as const)(
    'hides the conversation from the %s',
    async side => {
      const { conversationId, [side]: user } =
        await createBlockedConversation();
      expect(await listConversations(user)).toEqual([]);
      expect(
        (await user.get('/conversations/unread')).body.conversationCount,
      ).toBe(0);
      expect(
        (await user.get(`/conversations/${conversationId}/messages`)).status,
      ).toBe(404);
    },
  );

  test.each(['blocker', 'blocked'] as const)(
    'stops the %s from writing',
    async side => {
      const { conversationId, [side]: user } =
        await createBlockedConversation();
      await expect(
        sendMessages(server, user, conversationId, ['Hi']),
      ).rejects.toThrow('not_found');
    },
  );

  test('sends the blocked person nothing', async () => {
    const { sender, reader } = await createConversation(server);
    const socket = await connectSocket(server, sender);
    await blockUser(reader, sender);
    await server.waitForJobs();
    await socket.flushFrames();
    expect(socket.frames.map(frame => frame.type)).toEqual(['ready', 'pong']);
  });

  test('is listed once, and for the blocker alone', async () => {
    const { blocker, blocked } = await createBlockedConversation();
    await blockUser(blocker, blocked);
    expect((await blocker.get('/blocks')).body.items).toMatchObject([
      { id: blocked.id },
    ]);
    expect((await blocked.get('/blocks')).body.items).toEqual([]);
  });

  test('cannot be undone by the blocked person', async () => {
    const { blocker, blocked } = await createBlockedConversation();
    await blocked.delete(`/blocks/${blocker.id}`);
    await blocked.delete(`/blocks/${blocked.id}`);
    expect((await blocked.get(`/users/${blocker.id}`)).status).toBe(404);
  });

  test('gives the history back when it is undone', async () => {
    const { blocker, blocked, conversationId } =
      await createBlockedConversation();
    await blocker.delete(`/blocks/${blocked.id}`);
    expect(await listMessages(blocker, conversationId)).toHaveLength(1);
  });

  test('ends the follows in both directions', async () => {
    const { sender, reader } = await createConversation(server);
    await sender.post('/follows', { followeeId: reader.id });
    await reader.post('/follows', { followeeId: sender.id });
    await blockAndUnblock(reader, sender);
    expect((await sender.get(`/users/${reader.id}`)).body).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
  });

  test('frees the seat of the blocked parent’s child', async () => {
    const [host, parent] = await Promise.all([
      createUser(server),
      createUser(server),
    ]);
    const event = await createEvent(server, host);
    await joinEvent(await createChild(server, parent), event);
    await blockUser(host, parent);
    expect((await getEvent(host, event)).attendeeCount).toBe(0);
  });

  test('takes an adult out of a teen’s circle', async () => {
    const [coach, teen] = await Promise.all([
      createUser(server),
      createUser(server, { age: 15 }),
    ]);
    const conversationId = await openConversation(teen, coach);
    await sendMessages(server, teen, conversationId, ['Hi']);
    await blockAndUnblock(teen, coach);
    await expect(
      sendMessages(server, coach, conversationId, ['Hi']),
    ).rejects.toThrow('request_pending');
  });

  test('does not let an adult repeat a request', async () => {
    const [coach, teen] = await Promise.all([
      createUser(server),
      createUser(server, { age: 15 }),
    ]);
    await openConversation(coach, teen);
    await blockAndUnblock(coach, teen);
    await openConversation(coach, teen);
    expect(await listConversations(teen)).toEqual([]);
  });

  test('cannot be bypassed through a managed profile', async () => {
    const { blocker, blocked } = await createBlockedConversation();
    const child = await createChild(server, blocked, { age: 15 });
    expect(
      (await child.post('/conversations', { withUserId: blocker.id })).status,
    ).toBe(404);
  });

  test('ends the link between a teen and a guardian', async () => {
    const [guardian, teen] = await Promise.all([
      createUser(server),
      createUser(server, { age: 15 }),
    ]);
    await linkGuardian(teen, guardian);
    await blockAndUnblock(teen, guardian);
    expect((await teen.get('/circle')).body.items).toEqual([]);
  });

  test('is refused within one household', async () => {
    const parent = await createUser(server);
    const child = await createChild(server, parent);
    for (const [blocker, blocked] of [
      [parent, parent],
      [parent, child],
      [child, parent],
    ]) {
      expect(
        (await blocker.post('/blocks', { blockedId: blocked.id })).status,
      ).toBe(400);
    }
  });
});

test('lists a blocked child without their photo', async () => {
  const coach = await createUser(server);
  const child = await createChild(server, await createUser(server));
  await child.post('/follows', { followeeId: coach.id });
  await blockUser(coach, child);
  await server.db
    .updateTable('users')
    .set({ avatarKey: `users/${child.id}/avatars/new.jpg` })
    .where('id', '=', child.id)
    .execute();
  expect((await coach.get('/blocks')).body.items).toMatchObject([
    { id: child.id, avatarUrl: null },
  ]);
});
