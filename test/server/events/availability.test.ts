import { describe, expect, test } from 'vitest';

import { MINUTE_MS } from '@contract/time';
import {
  buildEventInput,
  createEvent,
  findNotifications,
  getEvent,
  joinEvent,
  movePoint,
} from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser, PLANO } from '../support/users';

const AVAILABILITY = { type: 'sub_available', title: 'Free on Saturday' };

const server = setUpTestServer();

async function createFamily() {
  const parent = await createUser(server, { role: 'parent' });
  return { parent, child: await createChild(server, parent, { age: 11 }) };
}

describe('an availability post', () => {
  test('shows the center of the town instead of the given point', async () => {
    const post = await createEvent(
      server,
      await createUser(server, { age: 30 }),
      {
        ...AVAILABILITY,
        ...movePoint(PLANO, 1),
        placeName: 'My house',
        address: '12 Elm St',
      },
    );
    expect(post).toMatchObject({
      placeName: 'Plano, TX',
      address: null,
      ...PLANO,
    });
  });

  test('stays on a town center after an edit', async () => {
    const player = await createUser(server, { age: 30 });
    const post = await createEvent(server, player, AVAILABILITY);
    const { body } = await player.patch(`/events/${post.id}`, {
      ...movePoint(PLANO, 1),
      placeName: 'My house',
    });
    expect(body).toMatchObject({ placeName: 'Plano, TX', ...PLANO });
  });

  test('takes its ages from the poster', async () => {
    const post = await createEvent(
      server,
      await createUser(server, { age: 30 }),
      AVAILABILITY,
    );
    expect(post).toMatchObject({ ageMin: 30, ageMax: 30 });
  });

  test('mails the poster an unread response', async () => {
    const player = await createUser(server, { age: 30 });
    await joinEvent(
      await createUser(server),
      await createEvent(server, player, AVAILABILITY),
    );
    await server.advanceTime(15 * MINUTE_MS);
    expect(server.mailbox.listMessages(player.email)[0].text).toContain(
      'Free on Saturday',
    );
  });

  test('turns an adult’s response to a minor into a message request', async () => {
    const teen = await createUser(server, { age: 15 });
    const coach = await createUser(server);
    await joinEvent(coach, await createEvent(server, teen, AVAILABILITY));
    expect(
      await findNotifications(server, teen, 'message_request'),
    ).toMatchObject([{ actorId: coach.id }]);
  });
});

describe('a child’s availability post', () => {
  test('is hosted by the parent', async () => {
    const { parent, child } = await createFamily();
    const post = await createEvent(server, child, AVAILABILITY);
    expect(post).toMatchObject({
      hostId: parent.id,
      isHost: true,
      ageMin: 11,
      ageMax: 11,
    });
  });

  test('does not reveal the child', async () => {
    const { child } = await createFamily();
    const post = await createEvent(server, child, AVAILABILITY);
    const shown = JSON.stringify(
      await getEvent(await createUser(server), post),
    );
    expect(shown).not.toMatch(
      new RegExp(`${child.id}|${child.profile.displayName}`),
    );
  });

  test('can be made from the parent’s profile', async () => {
    const { parent, child } = await createFamily();
    const post = await createEvent(server, parent, {
      ...AVAILABILITY,
      childId: child.id,
    });
    expect(post).toMatchObject({ hostId: parent.id, ageMin: 11 });
  });

  test('cannot be made by a stranger', async () => {
    const { child } = await createFamily();
    const stranger = await createUser(server);
    const { status } = await stranger.post(
      '/events',
      buildEventInput(server, { ...AVAILABILITY, childId: child.id }),
    );
    expect(status).toBe(404);
  });
});
