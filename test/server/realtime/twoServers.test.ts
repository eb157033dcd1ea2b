import { describe, expect, test, vi } from 'vitest';

import { LIMITS } from '@contract/limits';
import { SOCKET_CLOSE_CODES } from '@contract/socket';
import {
  createConversation,
  generateTexts,
  sendMessages,
} from '../support/chat';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectSocket } from '../support/socket';
import { createUser } from '../support/users';
import { createPeerServer, startPeerServer } from './peerServer';

const FRAME = {
  type: 'conversation.changed',
  data: { conversationId: 'any' },
} as const;

const server = setUpTestServer();

describe('two servers on one database', () => {
  test('deliver a burst once and in order', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const socket = await connectSocket(await startPeerServer(server), reader);
    const messages = await sendMessages(
      server,
      sender,
      conversationId,
      generateTexts(50),
    );
    server.context.realtime.publish([reader.id], FRAME);
    await socket.waitForFrame(FRAME.type);
    expect(socket.listFrames('message.new')).toEqual(messages);
  });

  test('deliver a message larger than one NOTIFY payload', async () => {
    const { sender, reader, conversationId } = await createConversation(server);
    const socket = await connectSocket(await startPeerServer(server), reader);
    const text = '🥎'.repeat(LIMITS.messageLength);
    await sendMessages(server, sender, conversationId, [text]);
    expect((await socket.waitForFrame('message.new')).text).toBe(text);
  });

  test('close a socket whose token ended on the other server', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(await startPeerServer(server), user);
    await user.post('/auth/logout');
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  test('deliver a frame from a server that only runs jobs', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(server, user);
    (await createPeerServer(server)).realtime.publish([user.id], FRAME);
    expect(await socket.waitForFrame(FRAME.type)).toEqual(FRAME.data);
  });

  test('retry a broadcast that failed', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(server, user);
    const peer = await createPeerServer(server);
    vi.spyOn(peer.pool, 'query').mockRejectedValueOnce(
      new Error('Connection lost'),
    );
    peer.realtime.publish([user.id], FRAME);
    expect(await socket.waitForFrame(FRAME.type)).toEqual(FRAME.data);
  });

  test('make clients reconnect, then deliver again, after the LISTEN connection is lost', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(server, user);
    await server.context.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = 'full-nine-listener'`,
    );
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.serviceRestart);
    await vi.waitUntil(() => server.context.realtime.isListening, 10_000);
    const newSocket = await connectSocket(server, user);
    (await createPeerServer(server)).realtime.publish([user.id], FRAME);
    expect(await newSocket.waitForFrame(FRAME.type)).toEqual(FRAME.data);
  });
});
