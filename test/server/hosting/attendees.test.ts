import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, test } from 'vitest';

import { DAY_MS } from '@contract/time';
import {
  createEvent,
  findNotifications,
  joinEvent,
  joinWaitlist,
  listAttendeeIds,
} from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser, type TestUser } from '../support/users';

const server = setUpTestServer();
let host: TestUser;
let jose: TestUser;
let casey: TestUser;

beforeAll(async () => {
  host = await createUser(server);
  jose = await createUser(server, { age: 15, displayName: 'José Peña' });
  casey = await createUser(server, { age: 16, displayName: 'Casey O’Brien' });
  await jose.patch('/me', { positions: ['catcher', 'first_base'] });
});

async function createJoinedEvent(fields = {}) {
  const event = await createEvent(server, host, fields);
  await joinWaitlist(jose, event);
  await joinWaitlist(casey, event);
  return { ...event, path: `/events/${event.id}` };
}

describe('the attendee list', () => {
  test('shows age, positions and tryout number', async () => {
    const { body } = await host.get(
      `${(await createJoinedEvent()).path}/attendees`,
    );
    expect(body.items).toMatchObject([
      {
        userId: jose.id,
        displayName: 'José Peña',
        age: 15,
        positions: ['catcher', 'first_base'],
        tryoutNumber: 1,
      },
      { userId: casey.id, tryoutNumber: 2, guardian: null },
    ]);
  });

  test('names a child’s guardian', async () => {
    const parent = await createUser(server, {
      role: 'parent',
      displayName: 'Priya Shah',
    });
    const event = await joinEvent(
      await createChild(server, parent),
      await createEvent(server, host),
    );
    const { body } = await host.get(`/events/${event.id}/attendees`);
    expect(body.items[0].guardian).toEqual({
      id: parent.id,
      displayName: 'Priya Shah',
    });
  });

  test('keeps the number of someone who leaves and returns', async () => {
    const event = await createJoinedEvent();
    await jose.post(`${event.path}/leave`);
    expect((await joinEvent(jose, event)).participants[0].tryoutNumber).toBe(1);
  });

  test.each([
    ['jose pena', ['José Peña']],
    ["o'brien", ['Casey O’Brien']],
    ['#2', ['Casey O’Brien']],
    ['%', []],
  ])('searches for %s', async (text, expectedNames) => {
    const event = await createJoinedEvent();
    const { body } = await host.get(
      `${event.path}/attendees?q=${encodeURIComponent(text)}`,
    );
    expect(body.items).toMatchObject(
      expectedNames.map(displayName => ({ displayName })),
    );
  });

  test('continues from a cursor', async () => {
    const event = await createJoinedEvent();
    const { body } = await host.get(`${event.path}/attendees?limit=1`);
    expect(
      await listAttendeeIds(host, event, `cursor=${body.nextCursor}`),
    ).toEqual([casey.id]);
  });
});

test('refuses every host route to an attendee', async () => {
  const { path } = await createJoinedEvent({ type: 'sub_needed' });
  const replies = await Promise.all([
    jose.get(`${path}/attendees`),
    jose.get(`${path}/attendees.csv`),
    jose.get(`${path}/candidates`),
    jose.get(`${path}/invitations`),
    jose.post(`${path}/invitations`, { inviteeId: casey.id }),
    jose.post(`${path}/announcements`, { text: 'Hello' }),
    jose.post(`${path}/attendees/${jose.id}/approve`),
    jose.patch(`${path}/attendees/${jose.id}`, { isCheckedIn: true }),
    jose.delete(`${path}/attendees/${casey.id}`),
  ]);
  expect(replies.map(({ status }) => status)).toEqual(Array(9).fill(403));
});

describe('check-in', () => {
  test('counts who is checked in', async () => {
    const { path } = await createJoinedEvent();
    await host.patch(`${path}/attendees/${jose.id}`, {
      isCheckedIn: true,
    });
    expect((await host.get(path)).body.checkedInCount).toBe(1);
  });

  test('refuses someone on the waitlist', async () => {
    const { path } = await createJoinedEvent({ capacity: 1 });
    const { status } = await host.patch(`${path}/attendees/${casey.id}`, {
      isCheckedIn: true,
    });
    expect(status).toBe(409);
  });
});

describe('the roster file', () => {
  async function readRoster(event: { id: string }) {
    const { body } = await host.get(`/events/${event.id}/attendees.csv`);
    return parse<Record<string, string>>(body, { columns: true });
  }

  test('has a row for each attendee', async () => {
    const event = await createJoinedEvent({ capacity: 1 });
    await host.patch(`${event.path}/attendees/${jose.id}`, {
      isCheckedIn: true,
    });
    expect(await readRoster(event)).toMatchObject([
      {
        Number: '1',
        Name: 'José Peña',
        Age: '15',
        Positions: 'Catcher, First base',
        'Checked in': 'Yes',
      },
    ]);
  });

  test('keeps names as text', async () => {
    const event = await createEvent(server, host);
    for (const displayName of ['=1+1', '<b>Sam</b>', 'Al "Ace", Jr.']) {
      await joinEvent(await createUser(server, { displayName }), event);
    }
    expect((await readRoster(event)).map(row => row.Name)).toEqual([
      "'=1+1",
      '<b>Sam</b>',
      'Al "Ace", Jr.',
    ]);
  });
});

describe('approval', () => {
  test('holds a join as a request without a seat', async () => {
    const { path } = await createJoinedEvent({ requiresApproval: true });
    expect((await host.get(path)).body).toMatchObject({
      attendeeCount: 0,
      pendingCount: 2,
    });
  });

  test('seats and notifies the applicant once', async () => {
    const player = await createUser(server, { age: 15 });
    const event = await joinEvent(
      player,
      await createEvent(server, host, { requiresApproval: true }),
    );
    await host.post(`/events/${event.id}/attendees/${player.id}/approve`);
    await host.post(`/events/${event.id}/attendees/${player.id}/approve`);
    expect(await listAttendeeIds(host, event)).toEqual([player.id]);
    expect(await findNotifications(server, player, 'promoted')).toHaveLength(1);
  });

  test('puts the applicant on the waitlist of a full event', async () => {
    const { path } = await createJoinedEvent({
      requiresApproval: true,
      capacity: 1,
    });
    await host.post(`${path}/attendees/${casey.id}/approve`);
    await host.post(`${path}/attendees/${jose.id}/approve`);
    const { body } = await host.get(path);
    expect(body).toMatchObject({ attendeeCount: 1, waitlistCount: 1 });
  });

  test('refuses a request that was withdrawn', async () => {
    const { path } = await createJoinedEvent({ requiresApproval: true });
    await jose.post(`${path}/leave`);
    expect(
      (await host.post(`${path}/attendees/${jose.id}/approve`)).status,
    ).toBe(409);
  });

  test('admits requests in order when it is turned off', async () => {
    const event = await createJoinedEvent({
      requiresApproval: true,
      capacity: 1,
    });
    await host.patch(event.path, { requiresApproval: false });
    expect(await listAttendeeIds(host, event)).toEqual([jose.id]);
  });
});

describe('removal', () => {
  test('notifies the attendee', async () => {
    const player = await createUser(server, { age: 15 });
    const event = await joinEvent(player, await createEvent(server, host));
    await host.delete(`/events/${event.id}/attendees/${player.id}`);
    expect(await findNotifications(server, player, 'removed')).toMatchObject([
      { targetId: event.id },
    ]);
  });

  test('gives the seat to the waitlist', async () => {
    const event = await createJoinedEvent({ capacity: 1 });
    await host.delete(`${event.path}/attendees/${jose.id}`);
    expect(await listAttendeeIds(host, event)).toEqual([casey.id]);
  });

  test('bars another join until the host sends an invitation', async () => {
    const { path } = await createJoinedEvent();
    await host.delete(`${path}/attendees/${jose.id}`);
    expect((await jose.post(`${path}/join`)).status).toBe(403);
    await host.post(`${path}/invitations`, { inviteeId: jose.id });
    expect((await jose.post(`${path}/join`)).status).toBe(200);
  });
});

describe('a child attendee', () => {
  async function createEventWithChild() {
    const child = await createChild(server, await createUser(server));
    const event = await createEvent(server, host);
    await joinEvent(child, event);
    return { child, event };
  }

  test('stays listed before the event, even outside their circle', async () => {
    const { child, event } = await createEventWithChild();
    await child.delete(`/circle/${host.id}`);
    expect(await listAttendeeIds(host, event)).toEqual([child.id]);
  });

  test('stays listed for 30 days after the event', async () => {
    const { child, event } = await createEventWithChild();
    await server.advanceTime(32 * DAY_MS);
    expect(await listAttendeeIds(host, event)).toEqual([child.id]);
  });

  test('leaves the list and the roster once the host leaves their circle', async () => {
    const { event } = await createEventWithChild();
    await joinEvent(casey, event);
    await server.advanceTime(34 * DAY_MS);
    expect(await listAttendeeIds(host, event)).toEqual([casey.id]);
    const roster = await host.get(`/events/${event.id}/attendees.csv`);
    expect(roster.body).toContain('Casey');
    expect(roster.body).not.toContain('Riley');
  });
});
