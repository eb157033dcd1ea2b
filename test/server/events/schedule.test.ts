import { beforeEach, describe, expect, test } from 'vitest';

import { requireSuccess } from '../support/apiClient';
import { createEvent, getEvent, joinEvent } from '../support/events';
import { linkGuardian } from '../support/family';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser, type TestUser } from '../support/users';

const server = setUpTestServer();
let host: TestUser;
let parent: TestUser;

beforeEach(async () => {
  server.clock.setTime('2027-04-01T12:00:00Z');
  host = await createUser(server);
  parent = await createUser(server, { role: 'parent' });
});

/** `start` and `end` are a day and time of April 2027, as `10T09:00`. */
function createAprilEvent(start: string, end: string, fields = {}) {
  return createEvent(server, host, {
    startAt: `2027-04-${start}`,
    endAt: `2027-04-${end}`,
    ...fields,
  });
}

async function listAttending(user: TestUser, query = '') {
  return (await user.get(`/me/events?as=attending&${query}`)).body.items;
}

describe('GET /me/events', () => {
  test('pages through upcoming events, then past ones from the latest', async () => {
    for (const day of ['02', '03', '10', '11']) {
      await createAprilEvent(`${day}T09:00`, `${day}T11:00`, {
        title: `April ${day}`,
      });
    }
    server.clock.setTime('2027-04-05T12:00:00Z');
    const first = await host.get('/me/events?as=hosting&limit=3');
    const second = await host.get(
      `/me/events?as=hosting&cursor=${first.body.nextCursor}`,
    );
    const titles = [...first.body.items, ...second.body.items].map(
      item => item.title,
    );
    expect(titles).toEqual(['April 10', 'April 11', 'April 03', 'April 02']);
  });

  test('lists an event once, with each family member who is going', async () => {
    const child = await createChild(server, parent);
    const teen = await createUser(server, { age: 15 });
    await linkGuardian(teen, parent);
    const event = await createEvent(server, host);
    await joinEvent(child, event);
    await joinEvent(teen, event);
    expect(await listAttending(parent)).toMatchObject([
      {
        id: event.id,
        familyAttendances: [{ userId: child.id }, { userId: teen.id }],
      },
    ]);
  });

  test('does not show a teen their guardian’s events', async () => {
    const teen = await createUser(server, { age: 15 });
    await linkGuardian(teen, parent);
    await joinEvent(parent, await createEvent(server, host));
    expect(await listAttending(teen)).toEqual([]);
  });

  test('marks an overlap between two children, and not events that only touch', async () => {
    const children = [
      await createChild(server, parent),
      await createChild(server, parent, { displayName: 'Alex Child' }),
    ];
    await joinEvent(
      children[0],
      await createAprilEvent('10T09:00', '10T11:00'),
    );
    await joinEvent(
      children[1],
      await createAprilEvent('10T10:00', '10T12:00'),
    );
    await joinEvent(
      children[1],
      await createAprilEvent('10T12:00', '10T13:00'),
    );
    expect(await listAttending(parent)).toMatchObject([
      { hasOverlap: true },
      { hasOverlap: true },
      { hasOverlap: false },
    ]);
  });

  test('filters by the date at the venue', async () => {
    const evening = await joinEvent(
      parent,
      await createAprilEvent('10T21:00', '11T00:00'),
    );
    expect(await listAttending(parent, 'date=2027-04-10')).toMatchObject([
      { id: evening.id },
    ]);
    expect(await listAttending(parent, 'date=2027-04-11')).toEqual([]);
  });
});

describe('GET /me/events/calendar', () => {
  test('marks each day of a camp in the color of the child who attends', async () => {
    const child = await createChild(server, parent);
    await joinEvent(child, await createAprilEvent('16T09:00', '17T15:00'));
    const { body } = await parent.get('/me/events/calendar?month=2027-04');
    const mark = {
      isHosting: false,
      hasOverlap: false,
      attendeeColors: [child.profile.color],
    };
    expect(body.days).toEqual([
      { date: '2027-04-16', ...mark },
      { date: '2027-04-17', ...mark },
    ]);
  });

  test('marks hosted events unless they are cancelled', async () => {
    await createAprilEvent('30T21:00', '30T23:00');
    const cancelled = await createAprilEvent('12T09:00', '12T11:00');
    await host.post(`/events/${cancelled.id}/cancel`);
    const { body } = await host.get('/me/events/calendar?month=2027-04');
    expect(body.days).toMatchObject([{ date: '2027-04-30', isHosting: true }]);
  });
});

describe('the participants of an event', () => {
  test('are the viewer and the minors in their care', async () => {
    const child = await createChild(server, parent, { age: 10 });
    const teen = await createUser(server, { age: 15 });
    await linkGuardian(teen, parent);
    const event = await joinEvent(child, await createEvent(server, host));
    expect((await getEvent(parent, event)).participants).toMatchObject([
      {
        userId: parent.id,
        isSelf: true,
        isManageable: true,
        age: null,
        status: null,
      },
      { userId: child.id, isManageable: true, age: 10, status: 'joined' },
      { userId: teen.id, isManageable: false, age: 15, status: null },
    ]);
  });

  test('never include a stranger', async () => {
    const child = await createChild(server, parent);
    const event = await joinEvent(child, await createEvent(server, host));
    const shown = await getEvent(await createUser(server), event);
    expect(JSON.stringify(shown)).not.toContain(child.id);
  });

  test('name a joined event at the same time', async () => {
    await joinEvent(
      parent,
      await createAprilEvent('10T09:00', '10T11:00', { title: 'Infield camp' }),
    );
    const { participants } = await getEvent(
      parent,
      await createAprilEvent('10T10:00', '10T12:00'),
    );
    expect(participants[0].overlappingTitle).toBe('Infield camp');
  });

  test('name a scheduled game at the same time', async () => {
    await requireSuccess(
      parent.post('/games', {
        opponent: 'Allen Storm',
        startAt: '2027-04-10T09:00',
        placeName: 'Field 3',
        homeAway: 'home',
      }),
    );
    const { participants } = await getEvent(
      parent,
      await createAprilEvent('10T10:00', '10T12:00'),
    );
    expect(participants[0].overlappingOpponent).toBe('Allen Storm');
  });
});
