import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { describe, expect, test, vi } from 'vitest';

import { LIMITS } from '@contract/limits';
import { SOCKET_CLOSE_CODES } from '@contract/socket';
import { AUTH_TIMEOUT_MS } from '../../../server/realtime/connection';
import { HEARTBEAT_INTERVAL_MS } from '../../../server/realtime/socketServer';
import { createConversation } from '../support/chat';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectSocket, openSocket } from '../support/socket';
import { createChild, createUser, signIn } from '../support/users';
import { startPeerServer } from './peerServer';

const ABNORMAL_CLOSURE = 1006;
const MESSAGE_TOO_BIG = 1009;
const MIB = 1024 * 1024;

const server = setUpTestServer();

describe('socket authentication', () => {
  test('closes a socket that presents an unknown token', async () => {
    const socket = await openSocket(server);
    socket.sendFrame('auth', { token: 'unknown' });
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  test('closes a socket whose first frame is not auth', async () => {
    const socket = await openSocket(server);
    socket.sendFrame('ping');
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  test('closes a socket that never authenticates', async () => {
    const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
    const socket = await openSocket(server);
    const [expireTimer] = setTimeoutSpy.mock.calls.find(
      ([, delayMs]) => delayMs === AUTH_TIMEOUT_MS,
    )!;
    expireTimer();
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.authTimeout);
  });

  test('closes only the sockets of the token that signs out', async () => {
    const user = await createUser(server);
    const otherDevice = await connectSocket(
      server,
      await signIn(server, user.email),
    );
    const socket = await connectSocket(server, user);
    await user.post('/auth/logout');
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
    await expect(otherDevice.flushFrames()).resolves.toBeUndefined();
  });

  test('closes a child’s socket when the parent signs out', async () => {
    const parent = await createUser(server, { role: 'parent' });
    const socket = await connectSocket(
      server,
      await createChild(server, parent),
    );
    await parent.post('/auth/logout');
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  test('words errors in the language of the auth frame', async () => {
    const { token } = await createUser(server);
    const socket = await openSocket(server);
    socket.sendFrame('auth', { token, language: 'es' });
    socket.sendFrame('auth', { token });
    expect((await socket.waitForFrame('error')).message).toContain('conexión');
  });
});

describe('socket limits', () => {
  test.each([
    'not json',
    'null',
    '{"type":"unknown"}',
    '{"type":"message.send"}',
  ])('answers %s with an error and stays open', async text => {
    const socket = await connectSocket(server, await createUser(server));
    socket.webSocket.send(text);
    await socket.flushFrames();
    expect(socket.listFrames('error')).toMatchObject([{ code: 'invalid' }]);
  });

  test('names the limit when a frame is over it', async () => {
    const socket = await connectSocket(server, await createUser(server));
    socket.webSocket.send('a'.repeat(LIMITS.socketFrameBytes + 1));
    expect(await socket.closeCode).toBe(MESSAGE_TOO_BIG);
    expect(socket.listFrames('error')).toMatchObject([
      { code: 'too_large', message: expect.stringContaining('16 KB') },
    ]);
  });

  test('closes a socket without buffering a huge frame', async () => {
    const socket = await openSocket(server);
    socket.webSocket.send('a'.repeat(MIB));
    expect(await socket.closeCode).toBe(MESSAGE_TOO_BIG);
  });

  test('disconnects a reader that stops reading', async () => {
    const peer = await startPeerServer(server);
    const user = await createUser(server);
    const socket = await connectSocket(peer, user);
    socket.webSocket.pause();
    for (
      let sentMib = 0;
      sentMib < 32 && peer.realtime.countSockets() > 0;
      sentMib += 1
    ) {
      peer.realtime.publish([user.id], {
        type: 'error',
        data: { code: 'filler', message: 'a'.repeat(MIB) },
      });
      await setImmediate();
    }
    expect(peer.realtime.countSockets()).toBe(0);
    socket.webSocket.terminate();
  });

  test('stops reading from a writer that is ahead of the database', async () => {
    const peer = await startPeerServer(server);
    const { sender, conversationId } = await createConversation(server);
    const socket = await connectSocket(peer, sender);
    const [serverSocket] = peer.app.websocketServer.clients;
    await server.db.transaction().execute(async transaction => {
      await transaction
        .selectFrom('conversations')
        .select('id')
        .forUpdate()
        .execute();
      for (let count = 0; count < 40; count += 1) {
        socket.sendFrame('message.send', { conversationId, text: 'Hi' });
      }
      await expect.poll(() => serverSocket.isPaused).toBe(true);
    });
    await socket.flushFrames();
    expect(socket.listFrames('message.new')).toHaveLength(40);
  });

  test('terminates a socket that misses a heartbeat', async () => {
    const user = await createUser(server);
    const setIntervalSpy = vi.spyOn(globalThis, 'setInterval');
    const peer = await startPeerServer(server);
    const [runHeartbeat] = setIntervalSpy.mock.calls.find(
      ([, intervalMs]) => intervalMs === HEARTBEAT_INTERVAL_MS,
    )!;
    const liveSocket = await connectSocket(peer, user);
    const deadSocket = await connectSocket(peer, user, { autoPong: false });
    runHeartbeat();
    await once(liveSocket.webSocket, 'ping');
    await liveSocket.flushFrames();
    runHeartbeat();
    expect(await deadSocket.closeCode).toBe(ABNORMAL_CLOSURE);
    await expect(liveSocket.flushFrames()).resolves.toBeUndefined();
  });
});
