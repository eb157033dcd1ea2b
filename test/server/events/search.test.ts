import { beforeEach, describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '@contract/time';
import { sweepListingsJob } from '../../../server/events/listings';
import { buildEventTimes, createEvent, movePoint } from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, PLANO, type TestUser } from '../support/users';

const server = setUpTestServer();
let host: TestUser;
let viewer: TestUser;

beforeEach(async () => {
  await server.db.deleteFrom('events').execute();
  host = await createUser(server);
  viewer = await createUser(server);
});

async function searchIds(query = '') {
  const { body } = await viewer.get(`/events?${query}`);
  return body.items.map((item: { id: string }) => item.id);
}

describe('GET /events', () => {
  test('searches 40 km around the home by default', async () => {
    const near = await createEvent(server, host, movePoint(PLANO, 39.9));
    await createEvent(server, host, movePoint(PLANO, 40.1));
    const { body } = await viewer.get('/events');
    expect(body.items).toMatchObject([
      { id: near.id, distanceKm: expect.closeTo(39.9) },
    ]);
  });

  test('lists running, cancelled and own events', async () => {
    const running = await createEvent(
      server,
      host,
      buildEventTimes(server, -DAY_MS, 2 * DAY_MS),
    );
    const cancelled = await createEvent(
      server,
      host,
      buildEventTimes(server, DAY_MS),
    );
    await host.post(`/events/${cancelled.id}/cancel`);
    const own = await createEvent(server, viewer);
    expect(await searchIds()).toEqual([running.id, cancelled.id, own.id]);
  });

  test('omits an event as soon as it ends', async () => {
    await createEvent(server, host, buildEventTimes(server, 0));
    server.clock.advanceTime(2 * HOUR_MS);
    expect(await searchIds()).toEqual([]);
  });

  test('follows an edit', async () => {
    const event = await createEvent(server, host, movePoint(PLANO, 300));
    await host.patch(`/events/${event.id}`, { ...PLANO, classLevel: '14U' });
    expect(await searchIds('class=u14')).toEqual([event.id]);
  });

  test.each([
    ['level', 'B'],
    ['pitchStyle', 'slowpitch'],
    ['position', 'catcher'],
  ])('filters by %s', async (field, value) => {
    await createEvent(server, host, { sport: 'softball' });
    const match = await createEvent(server, host, {
      sport: 'softball',
      [field]: value,
    });
    expect(await searchIds(`${field}=${value}`)).toEqual([match.id]);
  });

  test('matches an age range that overlaps the event’s', async () => {
    await createEvent(server, host, { ageMin: 10, ageMax: 13 });
    const match = await createEvent(server, host, { ageMin: 16, ageMax: 18 });
    expect(await searchIds('ageMin=14&ageMax=16')).toEqual([match.id]);
  });

  test('lists followed hosts at any distance', async () => {
    await viewer.post('/follows', { followeeId: host.id });
    const distant = await createEvent(server, host, movePoint(PLANO, 900));
    await createEvent(server, await createUser(server));
    expect(await searchIds('following=true')).toEqual([distant.id]);
  });

  test.each(['radiusKm=4', 'radiusKm=201', 'lat=33', 'cursor=forged'])(
    'refuses %s',
    async query => {
      expect((await viewer.get(`/events?${query}`)).status).toBe(400);
    },
  );
});

test('sweeps only the listings of events that have ended', async () => {
  await createEvent(server, host, buildEventTimes(server, 0));
  const upcoming = await createEvent(server, host);
  server.clock.advanceTime(2 * HOUR_MS);
  await sweepListingsJob.run(server.context, undefined);
  const listings = await server.db
    .selectFrom('eventListings')
    .select('eventId')
    .execute();
  expect(listings).toEqual([{ eventId: upcoming.id }]);
});
