import { beforeAll, describe, expect, test } from 'vitest';

import { requireSuccess } from '../support/apiClient';
import { createEvent, joinEvent } from '../support/events';
import { linkGuardian } from '../support/family';
import { listNotifications } from '../support/notifications';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, type TestUser } from '../support/users';

const server = setUpTestServer();

describe('a guardian whom a host has blocked', () => {
  let guardian: TestUser;
  let host: TestUser;
  let joinedEvent: { id: string };
  let invitedEvent: { id: string };

  beforeAll(async () => {
    const teen = await createUser(server, { age: 15 });
    guardian = await createUser(server, { role: 'parent' });
    host = await createUser(server);
    await linkGuardian(teen, guardian);
    await requireSuccess(host.post('/blocks', { blockedId: guardian.id }));

    joinedEvent = await createEvent(server, host);
    await joinEvent(teen, joinedEvent);
    await requireSuccess(
      host.post(`/events/${joinedEvent.id}/announcements`, {
        text: 'Meet in Lot B',
      }),
    );
    invitedEvent = await createEvent(server, host);
    await requireSuccess(
      host.post(`/events/${invitedEvent.id}/invitations`, {
        inviteeId: teen.id,
      }),
    );
  });

  test.each(['invited', 'announcement'])(
    'gets the teen’s %s notification, with the host’s name',
    async kind => {
      expect(await listNotifications(guardian, kind)).toMatchObject([
        { actor: { id: host.id } },
      ]);
    },
  );

  test('lists the event that the teen attends', async () => {
    const { body } = await guardian.get('/me/events?as=attending');
    expect(body.items).toMatchObject([{ id: joinedEvent.id }]);
  });

  test('has that event in the calendar feed', async () => {
    const { body } = await guardian.post('/me/calendar-feed');
    expect(await (await fetch(body.url)).text()).toContain(joinedEvent.id);
  });

  test('reads its announcements', async () => {
    const { body } = await guardian.get(
      `/events/${joinedEvent.id}/announcements`,
    );
    expect(body.items).toMatchObject([{ text: 'Meet in Lot B' }]);
  });

  test('can report it', async () => {
    const { status } = await guardian.post('/reports', {
      targetKind: 'event',
      targetId: joinedEvent.id,
      reason: 'child_safety',
    });
    expect(status).toBe(201);
  });

  test('cannot join it', async () => {
    const { status } = await guardian.post(`/events/${joinedEvent.id}/join`);
    expect(status).toBe(404);
  });

  test('opens the event to which the teen is invited', async () => {
    expect((await guardian.get(`/events/${invitedEvent.id}`)).status).toBe(200);
  });

  test('cannot open the host’s other events', async () => {
    const { id } = await createEvent(server, host);
    expect((await guardian.get(`/events/${id}`)).status).toBe(404);
  });

  test('finds none of the host’s events in a search', async () => {
    expect((await guardian.get('/events')).body.items).toEqual([]);
  });
});
