import { beforeEach, describe, expect, test } from 'vitest';

import type { EventDetail } from '@contract/events';
import {
  createEvent,
  findNotifications,
  joinEvent,
  joinWaitlist,
} from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, type TestUser } from '../support/users';

const DENVER = { lat: 39.7392, lng: -104.9903 };

const server = setUpTestServer({ now: '2027-03-01T12:00:00Z' });
let host: TestUser;
let player: TestUser;
let event: EventDetail;

beforeEach(async () => {
  host = await createUser(server);
  player = await createUser(server, { age: 15 });
  event = await createEvent(server, host, {
    startAt: '2027-04-10T09:00',
    endAt: '2027-04-10T11:00',
    description: 'Bring cleats.',
    classLevel: '16U',
    feeNote: '$25',
    capacity: 2,
  });
  await joinEvent(player, event);
});

function patchEvent(patch: object) {
  return host.patch(`/events/${event.id}`, patch);
}

describe('PATCH /events/:id', () => {
  test('keeps the fields that the patch leaves out', async () => {
    const { body } = await patchEvent({ title: 'Fall tryout' });
    expect(body).toEqual({ ...event, title: 'Fall tryout', attendeeCount: 1 });
  });

  test('clears an optional field with null', async () => {
    const { body } = await patchEvent({ capacity: null, feeNote: null });
    expect(body).toMatchObject({ capacity: null, feeNote: null });
  });

  test('tells attendees the previous and current time', async () => {
    await patchEvent({ startAt: '2027-04-10T10:00' });
    const [{ details }] = await findNotifications(server, player, 'updated');
    expect(details).toMatchObject({
      previous: { startAt: '2027-04-10T14:00:00.000Z' },
      current: { startAt: '2027-04-10T15:00:00.000Z' },
    });
  });

  test('tells attendees the previous and current venue', async () => {
    await patchEvent({ placeName: 'Carpenter Park' });
    const [{ details }] = await findNotifications(server, player, 'updated');
    expect(details).toMatchObject({
      previous: { placeName: 'Heritage Yards' },
      current: { placeName: 'Carpenter Park' },
    });
  });

  test('tells nobody when the time and venue stay the same', async () => {
    await patchEvent({
      title: 'Fall tryout',
      startAt: event.startLocal,
      lat: event.lat,
    });
    expect(await findNotifications(server, player, 'updated')).toEqual([]);
  });

  test('keeps the wall-clock time when the venue moves to another zone', async () => {
    const { body } = await patchEvent(DENVER);
    expect(body).toMatchObject({
      startLocal: '2027-04-10T09:00',
      zoneLabel: 'MDT',
    });
  });

  test.each([
    ['endAt', { startAt: '2027-04-10T12:00' }],
    ['ageMax', { ageMin: 17 }],
    ['type', { type: 'sub_available' }],
  ])('validates %s against the stored fields', async (field, patch) => {
    const { status, body } = await patchEvent(patch);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test('refuses a capacity below the attendee count', async () => {
    await joinEvent(await createUser(server), event);
    const { status, body } = await patchEvent({ capacity: 1 });
    expect([status, body.code]).toEqual([400, 'capacity_below_count']);
  });

  test('refuses anyone but the host', async () => {
    const { status } = await player.patch(`/events/${event.id}`, {
      title: 'Mine now',
    });
    expect(status).toBe(403);
  });

  test('refuses a cancelled event', async () => {
    await host.post(`/events/${event.id}/cancel`);
    expect((await patchEvent({ title: 'Fall tryout' })).status).toBe(409);
  });
});

describe('POST /events/:id/cancel', () => {
  test('keeps the event in the list of an attendee', async () => {
    await host.post(`/events/${event.id}/cancel`);
    const { body } = await player.get('/me/events?as=attending');
    expect(body.items).toMatchObject([{ id: event.id, status: 'cancelled' }]);
  });

  test('notifies an attendee once for a repeated request', async () => {
    await host.post(`/events/${event.id}/cancel`);
    await host.post(`/events/${event.id}/cancel`);
    expect(await findNotifications(server, player, 'cancelled')).toMatchObject([
      { targetId: event.id },
    ]);
  });

  test('notifies the waitlist', async () => {
    await patchEvent({ capacity: 1 });
    const waiting = await createUser(server);
    await joinWaitlist(waiting, event);
    await host.post(`/events/${event.id}/cancel`);
    expect(await findNotifications(server, waiting, 'cancelled')).toHaveLength(
      1,
    );
  });

  test('does not notify someone who left', async () => {
    await player.post(`/events/${event.id}/leave`);
    await host.post(`/events/${event.id}/cancel`);
    expect(await findNotifications(server, player, 'cancelled')).toEqual([]);
  });

  test('refuses anyone but the host', async () => {
    expect((await player.post(`/events/${event.id}/cancel`)).status).toBe(403);
  });
});
