import { Readable } from 'node:stream';
import { beforeAll, expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '@contract/time';
import { signMediaUrl } from '../../../server/media/signedUrls';
import { setUpTestServer } from '../support/setUpTestServer';

const CONTENT = '0123456789';
const server = setUpTestServer();

beforeAll(async () => {
  for (const key of ['clips/first.mp4', 'clips/second.mp4']) {
    await server.context.mediaStore.writeFile(
      key,
      Readable.from(CONTENT),
      CONTENT.length,
    );
  }
});

function signClipUrl() {
  return signMediaUrl(server.context, 'clips/first.mp4');
}

test.each([
  ['bytes=0-1', 206, 'bytes 0-1/10', '01'],
  ['bytes=7-', 206, 'bytes 7-9/10', '789'],
  ['bytes=-2', 206, 'bytes 8-9/10', '89'],
  ['bytes=8-500', 206, 'bytes 8-9/10', '89'],
  ['bytes=10-', 416, 'bytes */10', ''],
  ['malformed', 200, null, CONTENT],
])('Range: %s gives status %i', async (range, status, contentRange, body) => {
  const response = await fetch(signClipUrl(), { headers: { range } });
  expect([
    response.status,
    response.headers.get('content-range'),
    await response.text(),
  ]).toEqual([status, contentRange, body]);
});

test('a signature is not valid for another key', async () => {
  expect((await fetch(signClipUrl().replace('first', 'second'))).status).toBe(
    403,
  );
});

test('a signature is not valid for a later expiry', async () => {
  expect(
    (await fetch(signClipUrl().replace('expires=', 'expires=1'))).status,
  ).toBe(403);
});

test('a URL is constant within an hour, so clients can cache it', () => {
  server.clock.setTime('2027-04-10T15:05:00Z');
  const url = signClipUrl();
  server.clock.advanceTime(50 * MINUTE_MS);
  expect(signClipUrl()).toBe(url);
});

test.each([
  [1, 200],
  [2, 403],
])('after %i hours a URL gives status %i', async (hours, status) => {
  server.clock.setTime('2027-04-10T15:55:00Z');
  const url = signClipUrl();
  server.clock.advanceTime(hours * HOUR_MS);
  expect((await fetch(url)).status).toBe(status);
});
