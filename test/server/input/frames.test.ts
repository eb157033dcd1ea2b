import fc from 'fast-check';
import { beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { clientFrameSchema } from '@contract/socket';
import { LIMITS } from '@contract/limits';
import { writeLimiter } from '../../../server/http/writeLimit';
import { createConversation, sendMessages } from '../support/chat';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectSocket, openSocket, type TestSocket } from '../support/socket';
import { UNTRANSLATED_MESSAGE } from './checkResponse';
import { serializeJson } from './hostileValues';
import {
  buildMutationArbitrary,
  buildSchemaArbitrary,
  sampleValues,
} from './schemaArbitrary';

const INVALID_PAYLOAD_CLOSE_CODE = 1007;
const SCHEMAS_BY_FRAME_TYPE = Object.fromEntries(
  clientFrameSchema.options.map(schema => [
    schema.entries.type.literal,
    schema,
  ]),
);

const server = setUpTestServer();
let user, knownValues;

beforeAll(async () => {
  const { sender, reader, conversationId } = await createConversation(server);
  const [message] = await sendMessages(server, sender, conversationId, ['Hi']);
  user = reader;
  knownValues = {
    token: [user.token],
    conversationId: [conversationId],
    messageId: [message.id],
  };
});

beforeEach(() => {
  vi.spyOn(writeLimiter, 'consume').mockResolvedValue(undefined);
});

function generateFrames(frameType: string, count: number) {
  const frames = buildSchemaArbitrary(
    SCHEMAS_BY_FRAME_TYPE[frameType],
    knownValues,
  );
  return sampleValues(
    fc
      .oneof(frames, {
        arbitrary: frames.chain(buildMutationArbitrary),
        weight: 3,
      })
      .map(serializeJson)
      .filter(text => Buffer.byteLength(text) <= LIMITS.socketFrameBytes),
    count,
    frameType,
  );
}

function listUnexpectedErrors(socket: TestSocket) {
  return socket
    .listFrames('error')
    .filter(
      ({ code, message }) =>
        ['internal', 'unavailable'].includes(code) ||
        UNTRANSLATED_MESSAGE.test(message),
    );
}

test.each(Object.keys(SCHEMAS_BY_FRAME_TYPE))(
  'an authenticated socket handles or refuses generated %s frames',
  async frameType => {
    const socket = await connectSocket(server, user);
    for (const frame of generateFrames(frameType, 60)) {
      socket.webSocket.send(frame);
      await socket.flushFrames();
      expect(listUnexpectedErrors(socket), frame.slice(0, 500)).toEqual([]);
    }
    await socket.close();
  },
);

test('a new socket accepts or refuses a generated auth frame', async () => {
  for (const frame of generateFrames('auth', 30)) {
    const socket = await openSocket(server);
    socket.webSocket.send(frame);
    await expect
      .poll(() => socket.frames[0]?.type, { interval: 2, timeout: 10_000 })
      .toMatch(/ready|error/);
    expect(listUnexpectedErrors(socket), frame.slice(0, 500)).toEqual([]);
    await socket.close();
  }
});

test('a binary frame is refused and leaves the socket usable', async () => {
  const socket = await connectSocket(server, user);
  socket.webSocket.send(Buffer.from([0xff, 0x00, 0xc0]));
  await socket.flushFrames();
  expect(socket.listFrames('error')).toMatchObject([{ code: 'invalid' }]);
});

test('a text frame that is not UTF-8 closes only its own socket', async () => {
  const socket = await connectSocket(server, user);
  const otherSocket = await connectSocket(server, user);
  socket.webSocket.send(Buffer.from([0xff]), { binary: false });
  expect(await socket.closeCode).toBe(INVALID_PAYLOAD_CLOSE_CODE);
  await otherSocket.flushFrames();
  expect(otherSocket.listFrames('error')).toEqual([]);
});
