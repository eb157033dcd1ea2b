import { beforeEach, describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '@contract/time';
import {
  buildEventTimes,
  createEvent,
  createPlayers,
  findNotifications,
  getEvent,
  joinEvent,
  joinWaitlist,
  listAttendeeIds,
} from '../support/events';
import { linkGuardian } from '../support/family';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser, type TestUser } from '../support/users';

const server = setUpTestServer();
let host: TestUser;
let player: TestUser;

beforeEach(async () => {
  host = await createUser(server);
  player = await createUser(server, { age: 15 });
});

describe('joining', () => {
  test('seats the player', async () => {
    const event = await joinEvent(player, await createEvent(server, host));
    expect(event).toMatchObject({
      attendeeCount: 1,
      attendanceStatus: 'joined',
      familyAttendances: [{ userId: player.id, status: 'joined' }],
    });
  });

  test('notifies the host once for a repeated join', async () => {
    const event = await createEvent(server, host, { capacity: 1 });
    await joinEvent(player, event);
    await joinEvent(player, event);
    expect(await findNotifications(server, host, 'joined')).toMatchObject([
      { targetId: event.id, actorId: player.id },
    ]);
  });

  test('admits a player outside the age range', async () => {
    const event = await createEvent(server, host, { ageMin: 17, ageMax: 18 });
    expect((await joinEvent(player, event)).attendanceStatus).toBe('joined');
  });

  test('admits a player to an event that is running', async () => {
    const event = await createEvent(
      server,
      host,
      buildEventTimes(server, -DAY_MS, 2 * DAY_MS),
    );
    expect((await joinEvent(player, event)).attendanceStatus).toBe('joined');
  });

  test('refuses the host', async () => {
    const event = await createEvent(server, host);
    expect((await host.post(`/events/${event.id}/join`)).status).toBe(403);
  });

  test('refuses a full event', async () => {
    const event = await createEvent(server, host, { capacity: 1 });
    await joinEvent(await createUser(server), event);
    const { status, body } = await player.post(`/events/${event.id}/join`);
    expect([status, body.code]).toEqual([409, 'event_full']);
  });

  test('refuses a cancelled event', async () => {
    const event = await createEvent(server, host);
    await host.post(`/events/${event.id}/cancel`);
    const { status, body } = await player.post(`/events/${event.id}/join`);
    expect([status, body.code]).toEqual([409, 'event_cancelled']);
  });

  test('refuses an event that has ended', async () => {
    const event = await createEvent(server, host, buildEventTimes(server, 0));
    server.clock.advanceTime(2 * HOUR_MS);
    const { status, body } = await player.post(`/events/${event.id}/join`);
    expect([status, body.code]).toEqual([409, 'event_past']);
  });
});

describe('leaving', () => {
  test('reopens a full event', async () => {
    const event = await createEvent(server, host, { capacity: 1 });
    expect((await joinEvent(player, event)).status).toBe('full');
    const { body } = await player.post(`/events/${event.id}/leave`);
    expect(body).toMatchObject({ status: 'open', attendeeCount: 0 });
  });

  test('notifies the host once for a repeated leave', async () => {
    const event = await joinEvent(player, await createEvent(server, host));
    await player.post(`/events/${event.id}/leave`);
    await player.post(`/events/${event.id}/leave`);
    expect(await findNotifications(server, host, 'left')).toHaveLength(1);
  });

  test('is refused once the event is cancelled', async () => {
    const event = await joinEvent(player, await createEvent(server, host));
    await host.post(`/events/${event.id}/cancel`);
    expect((await player.post(`/events/${event.id}/leave`)).status).toBe(409);
  });
});

describe('the waitlist', () => {
  async function createFullEvent() {
    const event = await createEvent(server, host, { capacity: 1 });
    await joinEvent(player, event);
    const waiting = await createPlayers(server, 3);
    for (const user of waiting) {
      await joinWaitlist(user, event);
    }
    return { event, waiting };
  }

  test('shows a player their position', async () => {
    const { event, waiting } = await createFullEvent();
    expect(await getEvent(waiting[1], event)).toMatchObject({
      waitlistCount: 3,
      participants: [{ status: 'waitlisted', waitlistPosition: 2 }],
    });
  });

  test('keeps the position of a repeated request', async () => {
    const { event, waiting } = await createFullEvent();
    const { participants } = await joinWaitlist(waiting[0], event);
    expect(participants[0].waitlistPosition).toBe(1);
  });

  test('sends a player who leaves and returns to the back', async () => {
    const { event, waiting } = await createFullEvent();
    await waiting[0].post(`/events/${event.id}/leave`);
    const { participants } = await joinWaitlist(waiting[0], event);
    expect(participants[0].waitlistPosition).toBe(3);
  });

  test('gives a freed seat to the first in line', async () => {
    const { event, waiting } = await createFullEvent();
    await player.post(`/events/${event.id}/leave`);
    expect(await listAttendeeIds(host, event)).toEqual([waiting[0].id]);
  });

  test('promotes and notifies the first two when the capacity grows by two', async () => {
    const { event, waiting } = await createFullEvent();
    await host.patch(`/events/${event.id}`, { capacity: 3 });
    const notifications = await Promise.all(
      waiting.map(user => findNotifications(server, user, 'promoted')),
    );
    expect(notifications.map(rows => rows.length)).toEqual([1, 1, 0]);
    expect(await listAttendeeIds(host, event, 'status=waitlisted')).toEqual([
      waiting[2].id,
    ]);
  });

  test('promotes nobody while the post is marked filled', async () => {
    const { event } = await createFullEvent();
    await host.patch(`/events/${event.id}`, { isFilled: true });
    const { body } = await player.post(`/events/${event.id}/leave`);
    expect(body).toMatchObject({
      status: 'full',
      attendeeCount: 0,
      waitlistCount: 3,
    });
  });

  test('takes nobody once the post is marked filled', async () => {
    const event = await createEvent(server, host);
    await host.patch(`/events/${event.id}`, { isFilled: true });
    expect((await player.post(`/events/${event.id}/waitlist`)).status).toBe(
      409,
    );
  });
});

test('gives the last two seats to two of 200 simultaneous joins', async () => {
  const event = await createEvent(server, host, { capacity: 2 });
  const players = await createPlayers(server, 100);
  const replies = await Promise.all(
    [...players, ...players].map(user => user.post(`/events/${event.id}/join`)),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(4);
  expect(replies.filter(({ status }) => status === 409)).toHaveLength(196);
  expect(await listAttendeeIds(host, event)).toHaveLength(2);
  expect((await getEvent(host, event)).attendeeCount).toBe(2);
  expect(await findNotifications(server, host, 'joined')).toHaveLength(2);
});

describe('a request with attendeeIds', () => {
  async function createFamily() {
    const parent = await createUser(server, { role: 'parent' });
    const children = [
      await createChild(server, parent),
      await createChild(server, parent),
    ];
    return { parent, attendeeIds: children.map(child => child.id).sort() };
  }

  test('seats one whole family when two race for three seats', async () => {
    const event = await createEvent(server, host, { capacity: 3 });
    const families = await Promise.all([createFamily(), createFamily()]);
    const responses = await Promise.all(
      families.map(({ parent, attendeeIds }) =>
        parent.post(`/events/${event.id}/join`, { attendeeIds }),
      ),
    );
    const statuses = responses.map(response => response.status);
    expect([...statuses].sort()).toEqual([200, 409]);
    expect(await listAttendeeIds(host, event)).toEqual(
      families[statuses.indexOf(200)].attendeeIds,
    );
  });

  test('succeeds again once it has filled the event', async () => {
    const { parent, attendeeIds } = await createFamily();
    const event = await createEvent(server, host, { capacity: 2 });
    await joinEvent(parent, event, { attendeeIds });
    expect(
      (await joinEvent(parent, event, { attendeeIds })).attendeeCount,
    ).toBe(2);
  });

  test('skips a later date that has room for only one', async () => {
    const { parent, attendeeIds } = await createFamily();
    const event = await createEvent(server, host, {
      capacity: 2,
      repeatWeeks: 3,
    });
    await joinEvent(player, event.seriesDates[1]);
    const { seriesDates } = await joinEvent(parent, event, {
      attendeeIds,
      scope: 'series',
    });
    expect(seriesDates.map(date => date.attendeeIds.length)).toEqual([2, 0, 2]);
  });

  test.each(['join', 'leave', 'decline'])(
    'refuses a guardian’s %s for a teen with their own sign-in',
    async action => {
      const guardian = await createUser(server, { role: 'parent' });
      await linkGuardian(player, guardian);
      const event = await createEvent(server, host);
      const { status } = await guardian.post(`/events/${event.id}/${action}`, {
        attendeeIds: [player.id],
      });
      expect(status).toBe(404);
    },
  );
});
