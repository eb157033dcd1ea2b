import { expect, test, vi } from 'vitest';

import { MINUTE_MS } from '@contract/time';
import {
  MAX_SINGLE_PUSHES,
  SUMMARY_INTERVAL_MS,
} from '../../../server/notifications/joinBursts';
import { joinEvent } from '../support/events';
import { listNotifications, recordPushes } from '../support/notifications';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectSocket } from '../support/socket';
import { createUser, signIn } from '../support/users';
import {
  CHILD_AGES,
  createAttendedEvent,
  createFamily,
  NOW,
  publishEvent,
} from './fixtures';

const server = setUpTestServer({ now: NOW });

test('an open socket receives the listed notification', async () => {
  const { attendee, cancelEvent } = await createAttendedEvent(server);
  const socket = await connectSocket(server, attendee);
  await cancelEvent();
  expect([await socket.waitForFrame('notification.new')]).toEqual(
    await listNotifications(attendee),
  );
});

test('each device of an account gets the push once', async () => {
  const { attendee, event, cancelEvent } = await createAttendedEvent(server);
  const listPhonePushes = await recordPushes(server, attendee);
  const listTabletPushes = await recordPushes(
    server,
    await signIn(server, attendee.email),
  );
  await cancelEvent();
  const expected = [
    {
      title: 'Event cancelled',
      data: { kind: 'cancelled', targetId: event.id },
    },
  ];
  expect(await listPhonePushes()).toMatchObject(expected);
  expect(await listTabletPushes()).toMatchObject(expected);
});

test('a push is in the language of its reader', async () => {
  const { attendee, cancelEvent } = await createAttendedEvent(server);
  const listPushes = await recordPushes(server, attendee);
  await attendee.patch('/me', { language: 'es' });
  await cancelEvent();
  expect(await listPushes()).toMatchObject([{ title: 'Evento cancelado' }]);
});

test('a device that signed out gets no push', async () => {
  const { attendee, cancelEvent } = await createAttendedEvent(server);
  const listPushes = await recordPushes(server, attendee);
  await attendee.post('/auth/logout');
  await cancelEvent();
  expect(await listPushes()).toEqual([]);
});

test('a muted topic is listed but not pushed', async () => {
  const { attendee, cancelEvent } = await createAttendedEvent(server);
  const listPushes = await recordPushes(server, attendee);
  await attendee.patch('/me', { mutedTopics: ['changes'] });
  await cancelEvent();
  expect(await listPushes()).toEqual([]);
  expect(await listNotifications(attendee)).toMatchObject([{ silent: true }]);
});

test('a failed push is retried', async () => {
  const { attendee, cancelEvent } = await createAttendedEvent(server);
  const listPushes = await recordPushes(server, attendee);
  vi.spyOn(server.pushRecorder, 'send').mockRejectedValueOnce(
    new Error('unavailable'),
  );
  await cancelEvent();
  await server.advanceTime(MINUTE_MS);
  expect(await listPushes()).toHaveLength(1);
});

test('a family gets one push that names each child', async () => {
  const { parent } = await createFamily(server);
  const listPushes = await recordPushes(server, parent);
  await publishEvent(server, CHILD_AGES);
  expect(await listPushes()).toMatchObject([
    { title: 'Ana, Ben: Tryout nearby' },
  ]);
});

test('a family’s push leaves out a child whose topic is muted', async () => {
  const { parent, ana } = await createFamily(server);
  const listPushes = await recordPushes(server, parent);
  await ana.patch('/me', { mutedTopics: ['nearby'] });
  await publishEvent(server, CHILD_AGES);
  expect(await listPushes()).toMatchObject([{ title: 'Ben: Tryout nearby' }]);
});

test('a burst of joins is listed in full and pushed as a summary', async () => {
  const { host, event } = await publishEvent(server);
  const listPushes = await recordPushes(server, host);
  const players = await Promise.all(
    Array.from({ length: 12 }, () => createUser(server, { age: 30 })),
  );
  await Promise.all(players.map(player => joinEvent(player, event)));
  await server.advanceTime(SUMMARY_INTERVAL_MS);
  const pushes = await listPushes();
  expect(await listNotifications(host)).toHaveLength(12);
  expect(pushes).toHaveLength(MAX_SINGLE_PUSHES + 1);
  expect(pushes[0].title).toBe('12 people signed up');
});
