import { beforeEach, describe, expect, test } from 'vitest';

import { createEvent, findNotifications, movePoint } from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  createChild,
  createUser,
  PLANO,
  type TestUser,
} from '../support/users';

const server = setUpTestServer();
let host: TestUser;

beforeEach(async () => {
  host = await createUser(server);
});

function createPlayerAt(distanceKm: number, age = 15) {
  const { lat, lng } = movePoint(PLANO, distanceKm);
  return createUser(server, { age, homeLat: lat, homeLng: lng });
}

function countAlerts(...users: TestUser[]) {
  return Promise.all(
    users.map(
      async user =>
        (await findNotifications(server, user, 'nearby_event')).length,
    ),
  );
}

describe('publishing', () => {
  test('alerts a player at 39.9 km and not one at 40.1 km', async () => {
    const players = [await createPlayerAt(39.9), await createPlayerAt(40.1)];
    await createEvent(server, host);
    expect(await countAlerts(...players)).toEqual([1, 0]);
  });

  test('matches a player’s own age when no range is set', async () => {
    const players = [
      await createPlayerAt(10, 15),
      await createPlayerAt(10, 19),
    ];
    await createEvent(server, host);
    expect(await countAlerts(...players)).toEqual([1, 0]);
  });

  test('matches each child by the child’s own criteria', async () => {
    const parent = await createUser(server, { role: 'parent' });
    const children = [
      await createChild(server, parent, { age: 10 }),
      await createChild(server, parent, { age: 13 }),
    ];
    await createEvent(server, host, { ageMin: 9, ageMax: 11 });
    expect(await countAlerts(...children, parent)).toEqual([1, 0, 0]);
  });

  test('alerts neither the host nor the host’s children', async () => {
    await host.patch('/me', { alertTypes: ['tryout'] });
    const child = await createChild(server, host, { age: 10 });
    await createEvent(server, host, { ageMin: 9, ageMax: 11 });
    expect(await countAlerts(host, child)).toEqual([0, 0]);
  });

  test('alerts once for a series', async () => {
    const player = await createPlayerAt(10);
    await createEvent(server, host, { repeatWeeks: 12 });
    expect(await countAlerts(player)).toEqual([1]);
  });
});

describe('editing', () => {
  test('alerts only those whom it brings into range', async () => {
    const players = [await createPlayerAt(30), await createPlayerAt(70)];
    const event = await createEvent(server, host);
    expect(await countAlerts(...players)).toEqual([1, 0]);
    await host.patch(`/events/${event.id}`, movePoint(PLANO, 50));
    expect(await countAlerts(...players)).toEqual([1, 1]);
  });

  test('does not alert again when a later date moves away and back', async () => {
    const player = await createPlayerAt(10);
    const { seriesDates } = await createEvent(server, host, { repeatWeeks: 2 });
    await server.waitForJobs();
    await host.patch(`/events/${seriesDates[1].id}`, movePoint(PLANO, 300));
    await host.patch(`/events/${seriesDates[1].id}`, PLANO);
    expect(await countAlerts(player)).toEqual([1]);
  });
});
