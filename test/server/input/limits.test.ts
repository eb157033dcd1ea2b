import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createClip } from '../support/clips';
import { buildEventInput } from '../support/events';
import { insertHighlightRows, postHighlight } from '../support/media';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectSocket } from '../support/socket';
import { createUser, type TestUser } from '../support/users';

// The numbers are literals, so that a change of LIMITS fails these tests.
const KIB = 1024;
const MIB = 1024 * KIB;
const EXPERIENCE = { kind: 'playing', organization: 'Storm', startYear: 2025 };
const TRAINING = { kind: 'camp', name: 'Speed camp', year: 2025 };

const server = setUpTestServer();
let user: TestUser;

beforeAll(async () => {
  user = await createUser(server);
});

function patchProfile(fields: object) {
  return user.patch('/me', fields);
}

function postEvent(fields: Record<string, unknown>) {
  return user.post('/events', buildEventInput(server, fields));
}

async function putPhoto(width: number, height: number, sizeBytes?: number) {
  const photo = await sharp({
    create: { width, height, channels: 3, background: 'green' },
  })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  return user.put('/me/avatar', Buffer.concat([photo], sizeBytes), {
    'content-type': 'image/jpeg',
  });
}

test.each([
  ['displayName', 60, patchProfile],
  ['bio', 1000, patchProfile],
  ['description', 2000, postEvent],
  [
    'notes',
    1000,
    fields => user.post('/experience', { ...EXPERIENCE, ...fields }),
  ],
  ['notes', 1000, fields => user.post('/training', { ...TRAINING, ...fields })],
  [
    'title',
    60,
    async fields => {
      const [id] = await insertHighlightRows(server, user.id, 1);
      return user.patch(`/highlights/${id}`, fields);
    },
  ],
])('%s holds %i emoji and no more', async (field, limit, sendFields) => {
  const text = '🥎'.repeat(limit);
  const accepted = await sendFields({ [field]: text });
  const refused = await sendFields({ [field]: `${text}a` });
  expect(accepted.body[field]).toBe(text);
  expect(refused.body.fields[field]).toContain(String(limit));
});

describe.each([
  {
    limit: '64 KB',
    name: 'JSON body',
    values: [64 * KIB, 64 * KIB + 1],
    statuses: [200, 413],
    sendValue: sizeBytes =>
      user.sendRequest('PATCH', '/me', Buffer.from('{}'.padEnd(sizeBytes)), {
        'content-type': 'application/json',
      }),
  },
  {
    limit: '100',
    name: 'page size',
    values: [100, 101],
    statuses: [200, 400],
    sendValue: pageSize => user.get(`/events?limit=${pageSize}`),
  },
  {
    limit: '20 MB',
    name: 'photo size',
    values: [20 * MIB, 20 * MIB + 1],
    statuses: [200, 413],
    sendValue: sizeBytes => putPhoto(8, 8, sizeBytes),
  },
  {
    limit: '50 megapixels',
    name: 'photo area',
    values: [5000, 5001],
    statuses: [200, 413],
    sendValue: height => putPhoto(10_000, height),
  },
  {
    limit: '200 MB',
    name: 'video size',
    values: [200 * MIB, 200 * MIB + 1],
    statuses: [201, 413],
    sendValue: sizeBytes => user.post('/highlights/upload-init', { sizeBytes }),
  },
  {
    limit: '5',
    name: 'smallest search radius',
    values: [5, 4.9],
    statuses: [200, 400],
    sendValue: radiusKm => user.get(`/events?radiusKm=${radiusKm}`),
  },
  {
    limit: '200',
    name: 'largest search radius',
    values: [200, 200.1],
    statuses: [200, 400],
    sendValue: radiusKm => user.get(`/events?radiusKm=${radiusKm}`),
  },
  {
    limit: '3',
    name: 'shortest event title',
    values: [3, 2],
    statuses: [201, 400],
    sendValue: length => postEvent({ title: '🥎'.repeat(length) }),
  },
  {
    limit: '5',
    name: 'lowest age',
    values: [5, 4],
    statuses: [201, 400],
    sendValue: ageMin => postEvent({ ageMin }),
  },
  {
    limit: '99',
    name: 'highest age',
    values: [99, 100],
    statuses: [201, 400],
    sendValue: ageMax => postEvent({ ageMax }),
  },
])('$name', ({ limit, values, statuses, sendValue }) => {
  test(`is accepted at ${limit}`, async () => {
    expect((await sendValue(values[0])).status).toBe(statuses[0]);
  });

  test(`is refused past ${limit}, which the message names`, async () => {
    expect(await sendValue(values[1])).toMatchObject({
      status: statuses[1],
      body: { message: expect.stringContaining(limit) },
    });
  });
});

test('a clip more than half a second over 2 minutes is refused', async () => {
  const clip = await createClip({ durationSec: 120.6, size: '32x18' });
  expect((await postHighlight(user, clip)).body.code).toBe('video_too_long');
});

test('a socket frame of 16 KB is accepted', async () => {
  const socket = await connectSocket(server, user);
  socket.webSocket.send('{"type":"ping"}'.padEnd(16 * KIB));
  expect(await socket.waitForFrame('pong')).toEqual({});
});

test('an account gets 600 writes in each minute', async () => {
  const writer = await createUser(server);
  const sendWrite = () => writer.delete('/me/calendar-feed');
  // Starts a new window, without the write of onboarding.
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 60_000 });
  onTestFinished(vi.useRealTimers);
  const statuses = new Set();
  for (let writeCount = 0; writeCount < 600; writeCount += 10) {
    const responses = await Promise.all(Array.from({ length: 10 }, sendWrite));
    responses.forEach(({ status }) => statuses.add(status));
  }
  expect(statuses).toEqual(new Set([204]));
  expect(await sendWrite()).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining('600') },
  });
  vi.setSystemTime(Date.now() + 60_000);
  expect((await sendWrite()).status).toBe(204);
});
