import { describe, expect, test } from 'vitest';

import { buildEventInput, createEvent, getEvent } from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const server = setUpTestServer({ now: '2027-03-01T12:00:00Z' });

const NEW_YORK = { lat: 40.7128, lng: -74.006 };
const CHICAGO = { lat: 41.8781, lng: -87.6298 };
const VANCOUVER = { lat: 49.2827, lng: -123.1207 };

async function postEvent(fields: Record<string, unknown>) {
  const host = await createUser(server);
  return host.post('/events', buildEventInput(server, fields));
}

describe('POST /events', () => {
  test('publishes an open event with defaults', async () => {
    const { status, body } = await postEvent({});
    expect(status).toBe(201);
    expect(body).toMatchObject({
      status: 'open',
      classLevel: 'Open',
      description: '',
      capacity: null,
      attendeeCount: 0,
      isHost: true,
      host: { displayName: 'Dana Coach' },
    });
  });

  test('shows another user the event without host rights', async () => {
    const event = await createEvent(server, await createUser(server));
    const shown = await getEvent(await createUser(server), event);
    expect(shown).toMatchObject({ title: 'Summer tryout', isHost: false });
  });

  test('reads a class as people type it', async () => {
    const { body } = await postEvent({ classLevel: 'u14' });
    expect(body).toMatchObject({ classLevel: '14U' });
  });

  test('counts an emoji in a title as one character', async () => {
    expect((await postEvent({ title: '🥎'.repeat(80) })).status).toBe(201);
  });

  test.each([
    ['title', { title: 'Hi' }],
    ['title', { title: 'a'.repeat(81) }],
    ['description', { description: 'a'.repeat(2001) }],
    ['ageMin', { ageMin: 4 }],
    ['ageMin', { ageMin: undefined }],
    ['ageMax', { ageMax: 100 }],
    ['ageMax', { ageMin: 16, ageMax: 14 }],
    ['capacity', { capacity: 0 }],
    ['level', { sport: 'softball', level: 'AAA' }],
    ['pitchStyle', { sport: 'baseball', pitchStyle: 'fastpitch' }],
    ['repeatWeeks', { repeatWeeks: 53 }],
    ['startAt', { startAt: '2027-04-31T09:00', endAt: '2027-05-02T09:00' }],
    ['startAt', { startAt: '2028-03-02T09:00', endAt: '2028-03-02T11:00' }],
    ['endAt', { startAt: '2027-04-10T09:00', endAt: '2027-04-10T09:00' }],
    ['endAt', { startAt: '2027-04-10T09:00', endAt: '2027-04-10T13:00Z' }],
    ['endAt', { startAt: '2027-02-10T09:00', endAt: '2027-02-10T11:00' }],
    ['endAt', { startAt: '2027-04-10T09:00', endAt: '2029-04-10T09:00' }],
  ])('refuses invalid input %# on %s', async (field, fields) => {
    const { status, body } = await postEvent(fields);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test('reports profanity to moderators', async () => {
    const { body } = await postEvent({ description: 'No fucking excuses' });
    const reports = await server.db
      .selectFrom('reports')
      .select('targetKind')
      .where('targetId', '=', body.id)
      .execute();
    expect(reports).toEqual([{ targetKind: 'event' }]);
  });
});

describe('venue time', () => {
  test('reads a wall-clock time in the zone of the venue', async () => {
    const { body } = await postEvent({
      ...NEW_YORK,
      startAt: '2027-07-10T09:00',
      endAt: '2027-07-10T11:00',
    });
    expect(body).toMatchObject({
      startAt: '2027-07-10T13:00:00.000Z',
      startLocal: '2027-07-10T09:00',
      timeZone: 'America/New_York',
      zoneLabel: 'EDT',
    });
  });

  test('refuses a time that a clock change skips', async () => {
    const { status, body } = await postEvent({
      ...CHICAGO,
      startAt: '2027-03-14T02:30',
      endAt: '2027-03-14T05:00',
    });
    expect([status, body.code]).toEqual([400, 'nonexistent_time']);
  });

  test('reads a time that occurs twice as the first', async () => {
    const { body } = await postEvent({
      ...CHICAGO,
      startAt: '2027-11-07T01:30',
      endAt: '2027-11-07T05:00',
    });
    expect(body.startAt).toBe('2027-11-07T06:30:00.000Z');
  });

  test('follows the current rules of British Columbia', async () => {
    const { body } = await postEvent({
      ...VANCOUVER,
      startAt: '2027-11-20T10:00',
      endAt: '2027-11-20T12:00',
    });
    expect(body.startAt).toBe('2027-11-20T17:00:00.000Z');
  });
});

describe('Idempotency-Key', () => {
  const headers = { 'idempotency-key': 'form-1' };

  test('creates one event for simultaneous retries', async () => {
    const host = await createUser(server);
    const input = buildEventInput(server);
    const replies = await Promise.all(
      [1, 2, 3].map(() => host.post('/events', input, headers)),
    );
    const { body } = await host.get('/me/events?as=hosting');
    expect(body.items).toHaveLength(1);
    expect(replies.map(reply => reply.body.id)).toEqual(
      Array(3).fill(body.items[0].id),
    );
  });

  test('keeps the keys of two hosts apart', async () => {
    const hosts = [await createUser(server), await createUser(server)];
    const [first, second] = await Promise.all(
      hosts.map(host => host.post('/events', buildEventInput(server), headers)),
    );
    expect([first.body.hostId, second.body.hostId]).toEqual(
      hosts.map(host => host.id),
    );
  });

  test('refuses a key that is reused with another body', async () => {
    const host = await createUser(server);
    await host.post('/events', buildEventInput(server), headers);
    const { status, body } = await host.post(
      '/events',
      buildEventInput(server, { title: 'Fall tryout' }),
      headers,
    );
    expect([status, body.code]).toEqual([409, 'already_published']);
  });
});
