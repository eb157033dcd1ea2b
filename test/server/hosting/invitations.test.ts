import { beforeEach, describe, expect, test } from 'vitest';

import { HOSTING_LIMITS } from '@contract/hosting';
import { DAY_MS } from '@contract/time';
import { createEvent, findNotifications, joinEvent } from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser, type TestUser } from '../support/users';

const server = setUpTestServer();
let host: TestUser;
let player: TestUser;

beforeEach(async () => {
  host = await createUser(server);
  player = await createUser(server, { age: 15 });
});

function inviteUser(event: { id: string }, invitee = player) {
  return host.post(`/events/${event.id}/invitations`, {
    inviteeId: invitee.id,
  });
}

describe('an invitation', () => {
  test('is sent once for each person and event', async () => {
    const event = await createEvent(server, host);
    await Promise.all([inviteUser(event), inviteUser(event)]);
    expect(await findNotifications(server, player, 'invited')).toMatchObject([
      { targetId: event.id, actorId: host.id },
    ]);
  });

  test('shows the host who joined', async () => {
    const event = await createEvent(server, host);
    const other = await createUser(server, { age: 15 });
    await inviteUser(event);
    await inviteUser(event, other);
    await joinEvent(other, event);
    const { body } = await host.get(`/events/${event.id}/invitations`);
    expect(body.items).toMatchObject([
      { userId: player.id, status: 'invited' },
      { userId: other.id, status: 'joined' },
    ]);
  });

  test('is capped for a pair of people until the window passes', async () => {
    const { invitationsPerPair, invitationWindowDays } = HOSTING_LIMITS;
    const events = await Promise.all(
      Array.from({ length: invitationsPerPair + 1 }, () =>
        createEvent(server, host),
      ),
    );
    const replies = await Promise.all(events.map(event => inviteUser(event)));
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(invitationsPerPair).fill(201),
      429,
    ]);
    server.clock.advanceTime(invitationWindowDays * DAY_MS);
    expect((await inviteUser(await createEvent(server, host))).status).toBe(
      201,
    );
  });

  test('cannot reach a child whom the host may not see', async () => {
    const child = await createChild(
      server,
      await createUser(server, { role: 'parent' }),
    );
    expect(
      (await inviteUser(await createEvent(server, host), child)).status,
    ).toBe(404);
  });

  test('is refused for a full event', async () => {
    const event = await createEvent(server, host);
    await host.patch(`/events/${event.id}`, { isFilled: true });
    expect((await inviteUser(event)).status).toBe(409);
  });
});

test('offers only the host’s open events for an invitation', async () => {
  const open = await createEvent(server, host);
  await joinEvent(
    await createUser(server),
    await createEvent(server, host, { capacity: 1 }),
  );
  await inviteUser(open);
  const { body } = await host.get(
    `/me/invitable-events?inviteeId=${player.id}`,
  );
  expect(body.items).toMatchObject([{ id: open.id, status: 'invited' }]);
});

describe('an invitee’s answer', () => {
  async function answerInvitation(actions: string[]) {
    const event = await createEvent(server, host, { type: 'sub_needed' });
    await inviteUser(event);
    for (const action of actions) {
      await player.post(`/events/${event.id}/${action}`);
    }
    return event;
  }

  test.each([
    [['decline'], 'declined'],
    [['decline', 'join'], 'joined'],
    [['join', 'decline'], 'joined'],
    [['join', 'leave'], 'declined'],
  ])('of %j shows to the host as %s', async (actions, status) => {
    const event = await answerInvitation(actions);
    const { body } = await host.get(`/events/${event.id}/invitations`);
    expect(body.items).toMatchObject([{ status }]);
  });

  test('notifies the host once when a decline is repeated', async () => {
    await answerInvitation(['decline', 'decline']);
    expect(await findNotifications(server, host, 'declined')).toMatchObject([
      { actorId: player.id },
    ]);
  });

  test('notifies nobody without an invitation', async () => {
    const event = await createEvent(server, host);
    await player.post(`/events/${event.id}/decline`);
    expect(await findNotifications(server, host, 'declined')).toEqual([]);
  });
});
