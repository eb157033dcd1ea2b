import { describe, expect, test } from 'vitest';

import { NOTIFICATION_KINDS } from '@contract/notifications';
import { addDuration, DAY_MS } from '@contract/time';
import { sweepNotificationsJob } from '../../../server/notifications/sweep';
import { requireSuccess } from '../support/apiClient';
import { linkGuardian } from '../support/family';
import { listNotifications } from '../support/notifications';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, PLANO } from '../support/users';
import {
  CHILD_AGES,
  createAttendedEvent,
  createFamily,
  insertNotifications,
  NOW,
  publishEvent,
} from './fixtures';

const server = setUpTestServer({ now: NOW });

function listStoredRows(userId: string) {
  return server.db
    .selectFrom('notifications')
    .select('kind')
    .where('userId', '=', userId)
    .execute();
}

async function createUserWithEveryKind() {
  const { host, event } = await publishEvent(server);
  const user = await createUser(server);
  await insertNotifications(
    server,
    NOTIFICATION_KINDS.map(kind => ({
      kind,
      userId: user.id,
      targetId: event.id,
      actorId: kind === 'nearby_event' ? undefined : host.id,
    })),
  );
  return user;
}

async function getUnreadCount(user) {
  return (await requireSuccess(user.get('/notifications/unread-count'))).count;
}

test('lists the rows from before and after a change of home', async () => {
  const [user, follower] = await Promise.all([
    createUser(server),
    createUser(server),
  ]);
  const row = {
    kind: 'followed',
    userId: user.id,
    targetId: follower.id,
    actorId: follower.id,
  } as const;
  await insertNotifications(server, [row]);
  await requireSuccess(user.patch('/me', { homeLat: 43.6, homeLng: -116.2 }));
  await insertNotifications(server, [row]);
  expect(await listNotifications(user)).toHaveLength(2);
});

describe('text', () => {
  test('a nearby alert gives the venue time and the distance', async () => {
    const player = await createUser(server, {
      age: 15,
      homeLat: PLANO.lat + 0.09,
    });
    const { event } = await publishEvent(server);
    expect(await listNotifications(player)).toMatchObject([
      {
        kind: 'nearby_event',
        targetId: event.id,
        read: false,
        title: 'Tryout nearby',
        body: 'Summer tryout',
        detail: 'Sat, Jul 10 · 9:00 AM CDT · 6.2 mi',
      },
    ]);
  });

  test.each([
    [
      { startAt: '2027-07-10T10:00' },
      'Time changed',
      'Now Sat, Jul 10 · 10:00 AM CDT\nWas Sat, Jul 10 · 9:00 AM CDT',
    ],
    [
      { endAt: '2027-07-10T12:00' },
      'Time changed',
      'Now until Sat, Jul 10 · 12:00 PM CDT\nWas until Sat, Jul 10 · 11:00 AM CDT',
    ],
    [
      { placeName: 'Oak Point' },
      'Place changed',
      'Now Oak Point\nWas Heritage Yards',
    ],
    [
      { lat: 33.1, lng: -96.7 },
      'Place changed',
      'The map pin moved. Check it before you go.',
    ],
  ])('the edit %j says what changed', async (patch, title, detail) => {
    const { host, attendee, event } = await createAttendedEvent(server);
    await requireSuccess(host.patch(`/events/${event.id}`, patch));
    expect(await listNotifications(attendee)).toMatchObject([
      { title, detail },
    ]);
  });

  test('every kind has its own Spanish text', async () => {
    const user = await createUserWithEveryKind();
    const english = await listNotifications(user);
    const { body } = await user.get('/notifications', {
      'accept-language': 'es',
    });
    expect(body.items).toHaveLength(NOTIFICATION_KINDS.length);
    body.items.forEach((item, index) => {
      expect(item.title + item.body).not.toBe(
        english[index].title + english[index].body,
      );
      expect(item.title + item.body).not.toMatch(/notifications\.|\{\{/);
    });
  });

  test('shows the current name of the actor', async () => {
    const { host, attendee } = await createAttendedEvent(server);
    await attendee.patch('/me', { displayName: 'Samuel' });
    expect(await listNotifications(host)).toMatchObject([
      { title: 'Samuel joined' },
    ]);
  });

  test('keeps translation syntax in a title literal', async () => {
    const title = '$t(notifications.someone) {{title}} $&';
    const { host } = await createAttendedEvent(server, { title });
    expect(await listNotifications(host)).toMatchObject([
      { body: `Your event: ${title}` },
    ]);
  });
});

describe('blocks and deletion', () => {
  test('hides the alerts of a blocked host', async () => {
    const player = await createUser(server, { age: 15 });
    const { host } = await publishEvent(server);
    await requireSuccess(player.post('/blocks', { blockedId: host.id }));
    expect(await listNotifications(player)).toEqual([]);
    expect(await getUnreadCount(player)).toBe(0);
  });

  test('hides what a blocker did from the blocked person', async () => {
    const { host, attendee } = await createAttendedEvent(server);
    await requireSuccess(attendee.post('/blocks', { blockedId: host.id }));
    expect(await listNotifications(host)).toEqual([]);
  });

  test('keeps the title and id of an event whose host is deleted', async () => {
    const { host, attendee, event } = await createAttendedEvent(server);
    await requireSuccess(host.delete('/me'));
    expect(await listNotifications(attendee)).toMatchObject([
      {
        kind: 'cancelled',
        targetId: event.id,
        body: 'Summer tryout',
        actor: null,
      },
    ]);
  });

  test('deletes the rows of a deleted user', async () => {
    const { host } = await createAttendedEvent(server);
    await requireSuccess(host.delete('/me'));
    expect(await listStoredRows(host.id)).toEqual([]);
  });
});

describe('paging and read state', () => {
  test('pages through every row once, newest first', async () => {
    const user = await createUserWithEveryKind();
    const items = [];
    let cursor = '';
    do {
      const { body } = await user.get(
        `/notifications?limit=4&cursor=${cursor}`,
      );
      items.push(...body.items);
      cursor = body.nextCursor;
    } while (cursor);
    expect(items.map(item => item.kind)).toEqual(
      NOTIFICATION_KINDS.toReversed(),
    );
  });

  test('marks only the named rows read', async () => {
    const user = await createUserWithEveryKind();
    const [{ id }] = await listNotifications(user);
    await user.post('/notifications/read', { ids: [id] });
    expect(
      (await listNotifications(user)).filter(item => item.read),
    ).toMatchObject([{ id }]);
  });

  test('leaves a row that is newer than throughId unread', async () => {
    const user = await createUserWithEveryKind();
    const [, second] = await listNotifications(user);
    await user.post('/notifications/read', { throughId: second.id });
    expect(await getUnreadCount(user)).toBe(1);
  });

  test('lists the rows up to throughId as read', async () => {
    const user = await createUserWithEveryKind();
    const [newest, second] = await listNotifications(user);
    await user.post('/notifications/read', { throughId: second.id });
    const unread = (await listNotifications(user)).filter(row => !row.read);
    expect(unread).toEqual([newest]);
  });

  test('keeps rows read after a request with an earlier throughId', async () => {
    const user = await createUserWithEveryKind();
    const [newest, second] = await listNotifications(user);
    await user.post('/notifications/read', { throughId: newest.id });
    await user.post('/notifications/read', { throughId: second.id });
    expect(await getUnreadCount(user)).toBe(0);
  });

  test('leaves a later row unread when throughId is past every id', async () => {
    const { host, attendee } = await createAttendedEvent(server);
    await host.post('/notifications/read', { throughId: '999999999' });
    await requireSuccess(attendee.post('/follows', { followeeId: host.id }));
    expect(await getUnreadCount(host)).toBe(1);
  });

  test('does not mark the rows of another user', async () => {
    const { host, attendee } = await createAttendedEvent(server);
    const [{ id }] = await listNotifications(host);
    await attendee.post('/notifications/read', { ids: [id] });
    expect(await getUnreadCount(host)).toBe(1);
  });
});

describe('families', () => {
  async function createInvitedTeen() {
    const { host, event } = await publishEvent(server);
    const teen = await createUser(server, { age: 15, displayName: 'Maya' });
    const guardian = await createUser(server, { role: 'parent' });
    const invitation = {
      userId: teen.id,
      kind: 'invited',
      targetId: event.id,
      actorId: host.id,
    } as const;
    await insertNotifications(server, [invitation]);
    await linkGuardian(teen, guardian);
    await insertNotifications(server, [invitation]);
    return { teen, guardian };
  }

  test('a parent’s list names the child of each row', async () => {
    const { parent } = await createFamily(server);
    await publishEvent(server, CHILD_AGES);
    const items = await listNotifications(parent);
    expect(items.map(item => item.childName).sort()).toEqual(['Ana', 'Ben']);
  });

  test('a child’s list leaves out a sibling’s rows', async () => {
    const { ana } = await createFamily(server);
    await publishEvent(server, CHILD_AGES);
    expect(await listNotifications(ana)).toMatchObject([{ userId: ana.id }]);
  });

  test('a guardian reads only the invitations sent since the link', async () => {
    const { guardian } = await createInvitedTeen();
    expect(await listNotifications(guardian, 'invited')).toMatchObject([
      { childName: 'Maya' },
    ]);
  });

  test('a guardian’s reading leaves the teen’s rows unread', async () => {
    const { teen, guardian } = await createInvitedTeen();
    const [{ id }] = await listNotifications(guardian);
    await guardian.post('/notifications/read', { throughId: id });
    expect(await listNotifications(teen, 'invited')).toMatchObject([
      { read: false },
      { read: false },
    ]);
  });

  test('a guardian loses the teen’s rows when the link ends', async () => {
    const { teen, guardian } = await createInvitedTeen();
    await requireSuccess(teen.delete(`/family/links/${guardian.id}`));
    expect(await listNotifications(guardian, 'invited')).toEqual([]);
  });
});

describe('sweep', () => {
  async function sweepAtAge(userId: string, dayCount: number) {
    await server.db
      .updateTable('notifications')
      .set({ createdAt: addDuration(server.clock.now(), -dayCount * DAY_MS) })
      .where('userId', '=', userId)
      .execute();
    await sweepNotificationsJob.run(server.context, undefined);
  }

  test.each([
    [89, 1],
    [91, 0],
  ])('after %i days leaves %i row', async (dayCount, expectedCount) => {
    const { host } = await createAttendedEvent(server);
    await sweepAtAge(host.id, dayCount);
    expect(await listStoredRows(host.id)).toHaveLength(expectedCount);
  });

  test('an edit does not repeat an alert that has expired', async () => {
    const player = await createUser(server, { age: 15 });
    const { host, event } = await publishEvent(server);
    await sweepAtAge(player.id, 91);
    await requireSuccess(host.patch(`/events/${event.id}`, { ageMax: 17 }));
    await server.waitForJobs();
    expect(await listNotifications(player)).toEqual([]);
  });
});
