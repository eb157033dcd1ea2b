import { beforeEach, describe, expect, test } from 'vitest';

import { HOUR_MS } from '@contract/time';
import {
  buildEventInput,
  createEvent,
  findNotifications,
  getEvent,
  joinEvent,
} from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, type TestUser } from '../support/users';

const SERIES = { scope: 'series' };

const server = setUpTestServer();
let host: TestUser;
let player: TestUser;
let dates: { id: string }[];

beforeEach(async () => {
  server.clock.setTime('2027-03-05T12:00:00Z');
  await server.db.deleteFrom('events').execute();
  host = await createUser(server);
  player = await createUser(server, { age: 15 });
  const first = await createEvent(server, host, {
    type: 'class',
    startAt: '2027-03-09T18:00',
    endAt: '2027-03-09T19:00',
    capacity: 1,
    repeatWeeks: 4,
  });
  dates = first.seriesDates;
});

async function listField(user: TestUser, path: string, field: string) {
  const { body } = await user.get(path);
  return body.items.map((item: Record<string, unknown>) => item[field]);
}

const listHosted = (field: string) =>
  listField(host, '/me/events?as=hosting', field);
const listAttendedIds = () =>
  listField(player, '/me/events?as=attending', 'id');
const listDiscoveredIds = () => listField(player, '/events', 'id');

describe('publishing a series', () => {
  test('keeps the wall-clock time over a clock change', async () => {
    const [first, second] = await listHosted('startAt');
    expect(Date.parse(second) - Date.parse(first)).toBe(167 * HOUR_MS);
  });

  test('accepts 52 dates', async () => {
    const { seriesDates } = await createEvent(server, host, {
      repeatWeeks: 52,
    });
    expect(seriesDates).toHaveLength(52);
  });

  test('refuses a last date more than a year ahead', async () => {
    const input = buildEventInput(server, {
      startAt: '2027-06-01T18:00',
      endAt: '2027-06-01T19:00',
      repeatWeeks: 52,
    });
    expect((await host.post('/events', input)).body.code).toBe(
      'series_too_far',
    );
  });
});

describe('a series in Discover', () => {
  test('shows only its next date', async () => {
    expect(await listDiscoveredIds()).toEqual([dates[0].id]);
    server.clock.setTime('2027-03-10T12:00:00Z');
    expect(await listDiscoveredIds()).toEqual([dates[1].id]);
  });

  test('skips a cancelled date', async () => {
    await host.post(`/events/${dates[0].id}/cancel`);
    expect(await listDiscoveredIds()).toEqual([dates[1].id]);
  });

  test('shows one cancelled card once every date is cancelled', async () => {
    await host.post(`/events/${dates[0].id}/cancel`, SERIES);
    expect(await listField(player, '/events', 'status')).toEqual(['cancelled']);
  });
});

describe('joining a series', () => {
  test('joins one date by default', async () => {
    await joinEvent(player, dates[1]);
    expect(await listAttendedIds()).toEqual([dates[1].id]);
  });

  test('joins every date that has a seat', async () => {
    await joinEvent(await createUser(server), dates[2]);
    const { seriesDates } = await joinEvent(player, dates[0], SERIES);
    expect(seriesDates.map(date => date.attendeeIds.length > 0)).toEqual([
      true,
      true,
      false,
      true,
    ]);
  });

  test('notifies the host once', async () => {
    await joinEvent(player, dates[0], SERIES);
    expect(await findNotifications(server, host, 'joined')).toMatchObject([
      { targetId: dates[0].id, details: { dateCount: 4 } },
    ]);
  });

  test('leaves the remaining dates', async () => {
    await joinEvent(player, dates[0], SERIES);
    await player.post(`/events/${dates[1].id}/leave`, SERIES);
    expect(await listAttendedIds()).toEqual([dates[0].id]);
  });
});

describe('editing a series', () => {
  const wednesday = { startAt: '2027-03-17T17:00', endAt: '2027-03-17T18:00' };

  test('moves one date by default', async () => {
    await host.patch(`/events/${dates[1].id}`, wednesday);
    expect(await listHosted('startLocal')).toEqual([
      '2027-03-09T18:00',
      '2027-03-17T17:00',
      '2027-03-23T18:00',
      '2027-03-30T18:00',
    ]);
  });

  test('moves the remaining dates by whole weeks', async () => {
    await host.patch(`/events/${dates[1].id}`, { ...wednesday, ...SERIES });
    expect(await listHosted('startLocal')).toEqual([
      '2027-03-09T18:00',
      '2027-03-17T17:00',
      '2027-03-24T17:00',
      '2027-03-31T17:00',
    ]);
  });

  test('notifies an attendee once, about their own first date', async () => {
    await joinEvent(player, dates[2], SERIES);
    await host.patch(`/events/${dates[1].id}`, { ...wednesday, ...SERIES });
    expect(await findNotifications(server, player, 'updated')).toMatchObject([
      { targetId: dates[2].id, details: { dateCount: 2 } },
    ]);
  });

  test('keeps a date’s own venue when another field changes', async () => {
    await host.patch(`/events/${dates[2].id}`, { placeName: 'Legacy Cages' });
    await host.patch(`/events/${dates[0].id}`, {
      title: 'Hitting lab',
      ...SERIES,
    });
    expect(await getEvent(host, dates[2])).toMatchObject({
      title: 'Hitting lab',
      placeName: 'Legacy Cages',
    });
  });

  test('cancels the remaining dates', async () => {
    await host.post(`/events/${dates[2].id}/cancel`, SERIES);
    expect(await listHosted('status')).toEqual([
      'open',
      'open',
      'cancelled',
      'cancelled',
    ]);
  });
});

test('keeps the seconds of the first date on later dates', async () => {
  const { seriesDates } = await createEvent(server, host, {
    startAt: '2027-04-06T18:00:30.5Z',
    endAt: '2027-04-06T19:00Z',
    repeatWeeks: 2,
  });
  const { startAt } = await getEvent(host, seriesDates[1]);
  expect(startAt).toBe('2027-04-13T18:00:30.500Z');
});
