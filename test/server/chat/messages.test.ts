import { describe, expect, test } from 'vitest';

import { LIMITS } from '@contract/limits';
import { countWrite } from '../../../server/http/writeLimit';
import {
  createConversation,
  generateTexts,
  getConversation,
  listMessages,
  sendMessages,
} from '../support/chat';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectSocket } from '../support/socket';
import { createUser } from '../support/users';

const server = setUpTestServer();

function getTexts(messages: { text: string }[]) {
  return messages.map(message => message.text);
}

describe('message.send', () => {
  test('delivers the stored message to every device of both members', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const sockets = await Promise.all(
      [sender, sender, reader, reader].map(user => connectSocket(server, user)),
    );
    sockets[0].sendFrame('message.send', {
      conversationId,
      text: ' <b>Hi</b> ',
    });
    const frames = await Promise.all(
      sockets.map(socket => socket.waitForFrame('message.new')),
    );
    const [stored] = await listMessages(reader, conversationId);
    expect(stored).toMatchObject({
      senderId: sender.id,
      text: '<b>Hi</b>',
      sequence: 1,
      readBy: [],
    });
    expect(frames).toEqual([stored, stored, stored, stored]);
  });

  test('stores one message when it is sent again after a lost acknowledgement', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const readerSocket = await connectSocket(server, reader);
    const [first] = await sendMessages(server, sender, conversationId, ['Hi']);
    const socket = await connectSocket(server, sender);
    socket.sendFrame('message.send', {
      conversationId,
      text: 'Hi',
      clientId: first.clientId,
    });
    expect(await socket.waitForFrame('message.new')).toEqual(first);
    await readerSocket.flushFrames();
    expect(readerSocket.listFrames('message.new')).toEqual([first]);
    expect(await getConversation(reader, conversationId)).toMatchObject({
      unreadCount: 1,
      lastMessage: first,
    });
  });

  test('numbers racing and repeated messages without a gap', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const sockets = await Promise.all(
      [sender, sender, reader, reader].map(user => connectSocket(server, user)),
    );
    for (const text of generateTexts(20)) {
      sockets.forEach(socket =>
        socket.sendFrame('message.send', {
          conversationId,
          text,
          clientId: text,
        }),
      );
    }
    await Promise.all(sockets.map(socket => socket.flushFrames()));
    const messages = await listMessages(reader, conversationId);
    expect(messages.map(message => message.sequence)).toEqual(
      Array.from({ length: 40 }, (_, index) => index + 1),
    );
    expect(
      getTexts(messages.filter(message => message.senderId === sender.id)),
    ).toEqual(generateTexts(20));
  });

  test('stores a message while another conversation is locked', async () => {
    const [locked, free] = await Promise.all([
      createConversation(server),
      createConversation(server),
    ]);
    const socket = await connectSocket(server, locked.sender);
    await server.db.transaction().execute(async transaction => {
      await transaction
        .selectFrom('conversations')
        .select('id')
        .where('id', '=', locked.conversationId)
        .forUpdate()
        .execute();
      socket.sendFrame('message.send', {
        conversationId: locked.conversationId,
        text: 'Delayed',
      });
      await sendMessages(server, free.sender, free.conversationId, ['Hi']);
      expect(socket.listFrames('message.new')).toEqual([]);
    });
    expect(await socket.waitForFrame('message.new')).toMatchObject({
      text: 'Delayed',
    });
  });

  test.each(['NULL', '{"a",b}\\', "line\nbreak's"])(
    'keeps the text %j literal',
    async text => {
      const { sender, reader, conversationId } =
        await createConversation(server);
      await sendMessages(server, sender, conversationId, [text]);
      expect(getTexts(await listMessages(reader, conversationId))).toEqual([
        text,
      ]);
    },
  );

  test.each([
    ['blank', '  ', 'required'],
    ['too long', 'a'.repeat(LIMITS.messageLength + 1), '2000'],
    ['not storable', 'a\0', 'character'],
  ])(
    'refuses text that is %s, naming the clientId',
    async (_, text, expectedWord) => {
      const { sender, conversationId } = await createConversation(server);
      const socket = await connectSocket(server, sender);
      socket.sendFrame('message.send', {
        conversationId,
        text,
        clientId: 'first',
      });
      expect(await socket.waitForFrame('error')).toEqual({
        code: 'invalid',
        message: expect.stringContaining(expectedWord),
        clientId: 'first',
      });
    },
  );

  test('refuses a sender who is not a member', async () => {
    const { conversationId } = await createConversation(server);
    await expect(
      sendMessages(server, await createUser(server), conversationId, ['Hi']),
    ).rejects.toThrow('not_found');
  });

  test('counts toward the write limit of the account', async () => {
    const { sender, conversationId } = await createConversation(server);
    const account = await server.db
      .selectFrom('accounts')
      .select('id')
      .where('email', '=', sender.email)
      .executeTakeFirstOrThrow();
    await Promise.allSettled(
      Array.from({ length: LIMITS.writesPerMinute }, () =>
        countWrite(account.id),
      ),
    );
    await expect(
      sendMessages(server, sender, conversationId, ['Hi']),
    ).rejects.toThrow('too_many_writes');
  });
});

describe('message history', () => {
  test('gives 120 missed messages once and in order', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const [lastSeen] = await sendMessages(server, sender, conversationId, [
      'Seen',
      ...generateTexts(120),
    ]);
    const path = `/conversations/${conversationId}/messages?limit=100`;
    const { body: firstPage } = await reader.get(
      `${path}&after=${lastSeen.id}`,
    );
    const { body: secondPage } = await reader.get(
      `${path}&cursor=${firstPage.nextCursor}`,
    );
    expect(getTexts([...firstPage.items, ...secondPage.items])).toEqual(
      generateTexts(120),
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  test('pages from the newest message back', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    await sendMessages(server, sender, conversationId, ['a', 'b', 'c']);
    const path = `/conversations/${conversationId}/messages?limit=2`;
    const { body: firstPage } = await reader.get(path);
    const { body: secondPage } = await reader.get(
      `${path}&cursor=${firstPage.nextCursor}`,
    );
    expect([getTexts(firstPage.items), getTexts(secondPage.items)]).toEqual([
      ['c', 'b'],
      ['a'],
    ]);
  });

  test('is hidden from a stranger', async () => {
    const { conversationId } = await createConversation(server);
    const stranger = await createUser(server);
    expect(
      (await stranger.get(`/conversations/${conversationId}/messages`)).status,
    ).toBe(404);
  });
});

describe('message.read', () => {
  test('marks every message up to the given one, and tells the sender', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const messages = await sendMessages(server, sender, conversationId, [
      'a',
      'b',
      'c',
    ]);
    const [senderSocket, readerSocket] = await Promise.all(
      [sender, reader].map(user => connectSocket(server, user)),
    );
    readerSocket.sendFrame('message.read', {
      conversationId,
      messageId: messages[1].id,
    });
    expect(await senderSocket.waitForFrame('message.read')).toEqual({
      conversationId,
      messageId: messages[1].id,
      sequence: 2,
      readerId: reader.id,
    });
    expect(
      (await listMessages(sender, conversationId)).map(
        message => message.readBy,
      ),
    ).toEqual([[reader.id], [reader.id], []]);
    expect((await getConversation(reader, conversationId)).unreadCount).toBe(1);
  });

  test('never moves the read position back', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const messages = await sendMessages(server, sender, conversationId, [
      'a',
      'b',
    ]);
    const socket = await connectSocket(server, reader);
    messages
      .reverse()
      .forEach(({ id }) =>
        socket.sendFrame('message.read', { conversationId, messageId: id }),
      );
    await socket.flushFrames();
    expect(
      (await getConversation(sender, conversationId)).otherReadSequence,
    ).toBe(2);
  });

  test('keeps the unread count right while two devices read during a burst', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const sockets = await Promise.all(
      [reader, reader].map(user => connectSocket(server, user)),
    );
    await Promise.all([
      sendMessages(server, sender, conversationId, generateTexts(40)),
      ...sockets.map(async socket => {
        for (let count = 0; count < 30; count += 1) {
          socket.sendFrame('message.read', {
            conversationId,
            messageId: (await socket.waitForFrame('message.new')).id,
          });
        }
        await socket.flushFrames();
      }),
    ]);
    expect((await getConversation(reader, conversationId)).unreadCount).toBe(
      10,
    );
  });

  test('refuses a stranger', async () => {
    const { sender, conversationId } = await createConversation(server);
    const [message] = await sendMessages(server, sender, conversationId, [
      'Hi',
    ]);
    const socket = await connectSocket(server, await createUser(server));
    socket.sendFrame('message.read', { conversationId, messageId: message.id });
    expect((await socket.waitForFrame('error')).code).toBe('not_found');
  });
});
