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

describe('a response', () => {
  async function createAnsweredPost(fields = {}) {
    const [player, chosen, other] = await Promise.all([
      createUser(server, { age: 30 }),
      createUser(server),
      createUser(server),
    ]);
    const post = await createEvent(server, player, {
      ...AVAILABILITY,
      ...fields,
    });
    await joinEvent(chosen, post, { scope: 'series' });
    await joinEvent(other, post, { scope: 'series' });
    const acceptChosen = (scope = 'date') =>
      player.post(`/events/${post.id}/attendees/${chosen.id}/accept`, {
        scope,
      });
    return { player, chosen, other, post, acceptChosen };
  }

  test('can come from a player', async () => {
    const post = await createEvent(
      server,
      await createUser(server, { age: 30 }),
      AVAILABILITY,
    );
    const responder = await createUser(server, { age: 18 });
    expect((await responder.post(`/events/${post.id}/join`)).status).toBe(200);
  });

  test.each([
    ['date', ['full', 'open']],
    ['series', ['full', 'full']],
  ])(
    'accepted with the scope %s fills those dates',
    async (scope, statuses) => {
      const { player, post, acceptChosen } = await createAnsweredPost({
        repeatWeeks: 2,
      });
      await acceptChosen(scope);
      const { seriesDates } = await getEvent(player, post);
      expect(seriesDates.map(date => date.status)).toEqual(statuses);
    },
  );

  test('accepted twice tells each responder once', async () => {
    const { chosen, other, acceptChosen } = await createAnsweredPost();
    await acceptChosen();
    await acceptChosen();
    expect(await findNotifications(server, chosen, 'accepted')).toHaveLength(1);
    expect(await findNotifications(server, other, 'removed')).toHaveLength(1);
  });

  test('that is accepted ends the others', async () => {
    const { player, chosen, post, acceptChosen } = await createAnsweredPost();
    await acceptChosen();
    expect(
      (await player.get(`/events/${post.id}/attendees`)).body.items,
    ).toMatchObject([{ userId: chosen.id, isAccepted: true }]);
  });

  test('that is accepted is marked on the responder’s card', async () => {
    const { chosen, post, acceptChosen } = await createAnsweredPost();
    await acceptChosen();
    expect((await getEvent(chosen, post)).familyAttendances).toMatchObject([
      { isAccepted: true },
    ]);
  });

  test('that is accepted and then withdrawn reopens the post', async () => {
    const { chosen, post, acceptChosen } = await createAnsweredPost();
    await acceptChosen();
    expect((await chosen.post(`/events/${post.id}/leave`)).body.status).toBe(
      'open',
    );
  });

  test('that is accepted warns the sub of another event at that time', async () => {
    const { player, other, acceptChosen } = await createAnsweredPost();
    await acceptChosen();
    const { participants } = await getEvent(
      player,
      await createEvent(server, other),
    );
    expect(participants[0].overlappingTitle).toBe(AVAILABILITY.title);
  });

  test('cannot be accepted once withdrawn', async () => {
    const { chosen, post, acceptChosen } = await createAnsweredPost();
    await chosen.post(`/events/${post.id}/leave`);
    expect((await acceptChosen()).status).toBe(409);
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
