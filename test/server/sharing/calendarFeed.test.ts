import ICAL from 'ical.js';
import { expect, test } from 'vitest';

import { requireSuccess } from '../support/apiClient';
import { createEvent, joinEvent, joinWaitlist } from '../support/events';
import { linkGuardian } from '../support/family';
import { setUpTestServer } from '../support/setUpTestServer';
import { addUpcomingGame, fetchText } from '../support/sharing';
import { createChild, createUser } from '../support/users';

const server = setUpTestServer({ now: '2027-07-01T12:00:00Z' });

async function createSubscriber(eventFields = {}) {
  const user = await createUser(server);
  const host = await createUser(server);
  const event = await createEvent(server, host, {
    title: 'Summer camp',
    type: 'camp',
    ...eventFields,
  });
  const { url } = await requireSuccess(user.post('/me/calendar-feed'));
  return { user, host, event, url };
}

async function readFeed(url: string) {
  const calendar = ICAL.Component.fromString(await fetchText(url));
  return calendar
    .getAllSubcomponents('vevent')
    .map(entry =>
      Object.fromEntries(
        entry
          .getAllProperties()
          .map(property => [property.name, String(property.getFirstValue())]),
      ),
    );
}

test('ical.js reads back the text of a joined event', async () => {
  const texts = {
    placeName: 'Field 3, Lot B; Plano, TX',
    description: 'Bring cleats.\nAnd water.',
  };
  const { user, event, url } = await createSubscriber(texts);
  await joinEvent(user, event);
  expect(await readFeed(url)).toMatchObject([
    {
      uid: event.id,
      summary: 'Summer camp',
      location: texts.placeName,
      description: texts.description,
    },
  ]);
});

test('an edit updates the same entry', async () => {
  const { user, host, event, url } = await createSubscriber();
  await joinEvent(user, event);
  await host.patch(`/events/${event.id}`, {
    startAt: '2027-07-20T09:00',
    endAt: '2027-07-20T11:00',
  });
  expect(await readFeed(url)).toMatchObject([
    { uid: event.id, sequence: '1', dtstart: '2027-07-20T14:00:00Z' },
  ]);
});

test('a cancelled event stays in the feed as cancelled', async () => {
  const { user, host, event, url } = await createSubscriber();
  await joinEvent(user, event);
  await host.post(`/events/${event.id}/cancel`);
  expect(await readFeed(url)).toMatchObject([
    { status: 'CANCELLED', summary: 'Cancelled: Summer camp' },
  ]);
});

test('a waitlisted event is tentative', async () => {
  const { user, event, url } = await createSubscriber({ capacity: 1 });
  await joinEvent(await createUser(server), event);
  await joinWaitlist(user, event);
  expect(await readFeed(url)).toMatchObject([{ status: 'TENTATIVE' }]);
});

test('an event that two children attend is one entry that names both', async () => {
  const { user, event, url } = await createSubscriber();
  for (const displayName of ['Rohan', 'Anika']) {
    await joinEvent(await createChild(server, user, { displayName }), event);
  }
  expect(await readFeed(url)).toMatchObject([
    { summary: 'Anika, Rohan: Summer camp' },
  ]);
});

test.each([
  ['2027-07-10T16:15', '2027-07-10T21:15:00Z'],
  ['2027-07-10', '2027-07-10'],
])('the game of a child at %s starts at %s', async (startAt, dtstart) => {
  const { user, url } = await createSubscriber();
  await addUpcomingGame(
    server,
    await createChild(server, user, { displayName: 'Anika' }),
    { startAt },
  );
  expect(await readFeed(url)).toMatchObject([
    { dtstart, summary: 'Anika: Game vs. Allen Storm' },
  ]);
});

test('the entries of a teen leave the feed when the guardian is unlinked', async () => {
  const { user, event, url } = await createSubscriber();
  const teen = await createUser(server, { age: 16 });
  await linkGuardian(teen, user);
  await joinEvent(teen, event);
  await addUpcomingGame(server, teen);
  expect(await readFeed(url)).toHaveLength(2);
  await requireSuccess(teen.delete(`/family/links/${user.id}`));
  expect(await readFeed(url)).toEqual([]);
});

test('a revoked feed gives a 404, even after a new one is made', async () => {
  const { user, url } = await createSubscriber();
  await user.delete('/me/calendar-feed');
  await user.post('/me/calendar-feed');
  expect((await fetch(url)).status).toBe(404);
});
