import { beforeAll, expect, test } from 'vitest';

import { SOCKET_CLOSE_CODES } from '@contract/socket';
import { requireSuccess } from '../support/apiClient';
import {
  createConversation,
  generateTexts,
  listMessages,
  sendMessages,
} from '../support/chat';
import { connectSocket } from '../support/socket';
import { reconnectSocket } from './reconnectSocket';
import { setUpDeployment, type ServerProcess } from './setUpDeployment';

const deployment = setUpDeployment();
let stableServer: ServerProcess, restartingServer: ServerProcess;

beforeAll(async () => {
  [stableServer, restartingServer] = await Promise.all([
    deployment.startServer(),
    deployment.startServer({ SERVER_ROLE: 'api' }),
  ]);
  await deployment.database.addPausePoint('messages', 'during commit');
});

test('a reader whose server restarts receives every message once and in order', async () => {
  const { sender, reader, conversationId } =
    await createConversation(stableServer);
  const sentMessages = [];
  async function sendTexts(count: number) {
    const texts = generateTexts(count);
    sentMessages.push(
      ...(await sendMessages(stableServer, sender, conversationId, texts)),
    );
  }

  const firstSocket = await connectSocket(restartingServer, reader);
  await sendTexts(1);
  await firstSocket.waitForFrame('message.new');
  await Promise.all([restartingServer.stop('SIGTERM'), sendTexts(20)]);
  await firstSocket.closeCode;
  await sendTexts(5);
  restartingServer = await deployment.startServer({ SERVER_ROLE: 'api' });

  const secondSocket = await connectSocket(restartingServer, reader);
  const earlierMessages = firstSocket.listFrames('message.new');
  const missedPage = await requireSuccess(
    reader.get(
      `/conversations/${conversationId}/messages?limit=100&after=${earlierMessages.at(-1).id}`,
    ),
  );
  await sendTexts(1);
  const laterMessage = await secondSocket.waitForFrame('message.new');
  expect([...earlierMessages, ...missedPage.items, laterMessage]).toEqual(
    sentMessages,
  );
});

test('messages cross again after the listening connections are terminated', async () => {
  const { sender, reader, conversationId } =
    await createConversation(stableServer);
  const sockets = await Promise.all([
    connectSocket(stableServer, sender),
    connectSocket(restartingServer, reader),
  ]);
  await deployment.database.selectRows(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'full-nine-listener'`,
  );
  for (const socket of sockets) {
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.serviceRestart);
  }

  const senderSocket = await reconnectSocket(stableServer, sender);
  const readerSocket = await reconnectSocket(restartingServer, reader);
  senderSocket.sendFrame('message.send', { conversationId, text: 'Back' });
  expect((await readerSocket.waitForFrame('message.new')).text).toBe('Back');
});

test('a reader learns of a message whose server was killed between storing and publishing it', async () => {
  const { database } = deployment;
  const { sender, reader, conversationId } =
    await createConversation(stableServer);
  const message = { conversationId, text: 'Field 3', clientId: 'resent' };
  const readerSocket = await connectSocket(stableServer, reader);
  const firstSocket = await connectSocket(restartingServer, sender);
  await database.pauseWrites();
  firstSocket.sendFrame('message.send', message);
  await database.waitForPausedWrites(1);
  await restartingServer.stop('SIGKILL');
  await database.resumeWrites();

  const secondSocket = await connectSocket(stableServer, sender);
  secondSocket.sendFrame('message.send', message);
  const storedMessage = await secondSocket.waitForFrame('message.new');
  expect(await readerSocket.waitForFrame('conversation.changed')).toEqual({
    conversationId,
  });
  expect(await listMessages(reader, conversationId)).toEqual([storedMessage]);
});
