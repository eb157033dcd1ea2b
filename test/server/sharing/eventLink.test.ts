import fc from 'fast-check';
import ICAL from 'ical.js';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import {
  getPreviewImage,
  PREVIEW_SIZE,
} from '../../../server/sharing/event/previewImage';
import { createEvent, getEvent, joinEvent } from '../support/events';
import { downloadFile } from '../support/media';
import { setUpTestServer } from '../support/setUpTestServer';
import { fetchText } from '../support/sharing';
import { createUser } from '../support/users';

const server = setUpTestServer({ now: '2027-07-01T12:00:00Z' });

async function createSharedEvent(fields = {}) {
  const host = await createUser(server);
  const event = await createEvent(server, host, fields);
  return { host, event, url: (await getEvent(host, event)).shareUrl };
}

test('the link preview gives the venue time and an image', async () => {
  const { url } = await createSharedEvent({
    lat: 40.7128,
    lng: -74.006,
    startAt: '2027-07-10T09:00',
    endAt: '2027-07-10T11:00',
  });
  const html = await fetchText(url);
  const imageUrl = html
    .match(/"og:image" content="(.+?)"/)[1]
    .replaceAll('&amp;', '&');
  expect(html).toMatch(/"og:description" content="[^"]*9:00 AM EDT/);
  expect(await sharp(await downloadFile(imageUrl)).metadata()).toMatchObject(
    PREVIEW_SIZE,
  );
});

test('any text can be drawn on the preview image', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'binary', minLength: 1 }),
      async text => {
        const image = await getPreviewImage({
          kind: 'Camp',
          start: 'Sat',
          title: text,
          place: text,
        });
        expect(await sharp(image).metadata()).toMatchObject(PREVIEW_SIZE);
      },
    ),
    {
      seed: 9,
      numRuns: 8,
      examples: [
        ['<b>Sam</b> & "Al’s"'],
        ['W'.repeat(200)],
        ['\u200b'],
        ['\u0001\n'],
      ],
    },
  );
});

test('the page names no attendee', async () => {
  const { event, url } = await createSharedEvent({ capacity: 5 });
  await joinEvent(
    await createUser(server, { age: 15, displayName: 'Maya Torres' }),
    event,
  );
  const html = await fetchText(url);
  expect(html).toContain('4 spots left');
  expect(html).not.toContain('Maya');
});

test('the page of a cancelled event says so', async () => {
  const { host, event, url } = await createSharedEvent();
  await host.post(`/events/${event.id}/cancel`);
  expect(await fetchText(url)).toContain('The host cancelled this event.');
});

test('the calendar file needs no account', async () => {
  const { event, url } = await createSharedEvent();
  const calendar = ICAL.Component.fromString(
    await fetchText(`${url}/calendar.ics`),
  );
  expect(new ICAL.Event(calendar.getFirstSubcomponent('vevent')).uid).toBe(
    event.id,
  );
});

test.each([
  ['an availability post', 30, 'sub_available'],
  ['the event of a minor', 17, 'scrimmage'],
])('%s has no public page', async (_name, age, type) => {
  const host = await createUser(server, { age });
  const event = await createEvent(server, host, { type });
  expect((await getEvent(host, event)).shareUrl).toBeNull();
  for (const suffix of ['', '/preview.png', '/calendar.ics']) {
    expect((await server.anonymous.get(`/e/${event.id}${suffix}`)).status).toBe(
      404,
    );
  }
});

test('a truncated link gets an error page', async () => {
  const { url } = await createSharedEvent();
  expect(await fetchText(url.slice(0, -4))).toContain('This link isn’t active');
});
