import { expect, test } from 'vitest';

import { createEvent, joinEvent } from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser } from '../support/users';

const server = setUpTestServer();

test('gives the profiles of one account the same authSubject', async () => {
  const parent = await createUser(server);
  const child = await createChild(server, parent);
  const stranger = await createUser(server);
  expect(child.profile.authSubject).toBe(parent.profile.authSubject);
  expect(stranger.profile.authSubject).not.toBe(parent.profile.authSubject);
});

test('lists an attendee as an attendance record', async () => {
  const host = await createUser(server);
  const player = await createUser(server, { age: 15 });
  const event = await createEvent(server, host);
  await joinEvent(player, event);
  const { body } = await host.get(`/events/${event.id}/attendees`);
  expect(body.items).toMatchObject([
    {
      id: expect.any(String),
      eventId: event.id,
      userId: player.id,
      joinedAt: expect.any(String),
      status: 'joined',
    },
  ]);
});

test('answers a repeated follow with the same follow record', async () => {
  const follower = await createUser(server);
  const { id: followeeId } = await createUser(server);
  const first = await follower.post('/follows', { followeeId });
  const second = await follower.post('/follows', { followeeId });
  expect(first.body).toEqual({
    followerId: follower.id,
    followeeId,
    createdAt: expect.any(String),
  });
  expect(second.body).toEqual(first.body);
});

test.each([
  ['/training', { kind: 'camp', name: 'Summer camp', year: 2025 }],
  ['/experience', { kind: 'playing', organization: 'Storm', startYear: 2025 }],
])('clears the notes of %s with null', async (path, fields) => {
  const user = await createUser(server);
  const created = await user.post(path, { ...fields, notes: 'Catching' });
  const { body } = await user.patch(`${path}/${created.body.id}`, {
    notes: null,
  });
  expect(body).toEqual({ ...created.body, notes: '' });
});
