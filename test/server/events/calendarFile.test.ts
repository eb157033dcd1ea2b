import ICAL from 'ical.js';
import { beforeAll, describe, expect, test } from 'vitest';

import { createEvent } from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, type TestUser } from '../support/users';

const server = setUpTestServer({ now: '2027-03-01T12:00:00Z' });
let host: TestUser;

beforeAll(async () => {
  host = await createUser(server);
});

async function readEntry(event: { id: string }) {
  const { body } = await host.get(`/events/${event.id}/calendar.ics`);
  return new ICAL.Event(
    ICAL.Component.fromString(body).getFirstSubcomponent('vevent')!,
  );
}

describe('GET /events/:id/calendar.ics', () => {
  test('gives the instant of the venue time', async () => {
    const event = await createEvent(server, host, {
      lat: 40.7128,
      lng: -74.006,
      startAt: '2027-07-10T09:00',
      endAt: '2027-07-10T11:00',
    });
    expect((await readEntry(event)).startDate.toString()).toBe(
      '2027-07-10T13:00:00Z',
    );
  });

  test('keeps punctuation, line breaks and emoji', async () => {
    const placeName = 'Field 3, Lot B; Plano, TX';
    const description = `Bring cleats.\nEND:VEVENT \\ ${'🥎'.repeat(60)}`;
    const entry = await readEntry(
      await createEvent(server, host, { placeName, description }),
    );
    expect([entry.location, entry.description]).toEqual([
      placeName,
      description,
    ]);
  });

  test('has a DTSTAMP', async () => {
    const entry = await readEntry(await createEvent(server, host));
    expect(entry.component.hasProperty('dtstamp')).toBe(true);
  });

  test('keeps the UID and raises the sequence after an edit', async () => {
    const event = await createEvent(server, host);
    const before = await readEntry(event);
    await host.patch(`/events/${event.id}`, { placeName: 'Carpenter Park' });
    const after = await readEntry(event);
    expect([after.uid, after.sequence]).toEqual([
      before.uid,
      before.sequence + 1,
    ]);
  });

  test('marks a cancelled event', async () => {
    const event = await createEvent(server, host);
    await host.post(`/events/${event.id}/cancel`);
    expect(
      (await readEntry(event)).component.getFirstPropertyValue('status'),
    ).toBe('CANCELLED');
  });
});
