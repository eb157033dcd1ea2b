import { describe, expect, test } from 'vitest';

import type { Game } from '@contract/resume';
import { addSectionItem, followUser } from '../support/people';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, type TestUser } from '../support/users';

const server = setUpTestServer({ now: '2027-04-10T20:00:00-05:00' });

async function listGames(owner: TestUser, viewer = owner): Promise<Game[]> {
  return (await viewer.get(`/games?ownerId=${owner.id}`)).body.items;
}

describe('game times', () => {
  test.each([
    ['the home zone without a point', {}, '2027-07-10T14:00:00.000Z', 'CDT'],
    [
      'the zone of the point',
      { lat: 40.71, lng: -74 },
      '2027-07-10T13:00:00.000Z',
      'EDT',
    ],
  ])('use %s', async (_name, point, startAt, zoneLabel) => {
    const game = await addSectionItem(await createUser(server), 'games', {
      startAt: '2027-07-10T09:00',
      ...point,
    });
    expect(game).toMatchObject({
      startAt,
      zoneLabel,
      startLocal: '2027-07-10T09:00',
    });
  });

  test('may be left to be announced', async () => {
    const game = await addSectionItem(await createUser(server), 'games', {
      startAt: '2027-07-10',
    });
    expect(game).toMatchObject({
      date: '2027-07-10',
      startAt: null,
      startLocal: null,
    });
  });
});

test('games are listed from today on, then the past ones from the latest back', async () => {
  const owner = await createUser(server);
  for (const day of ['01', '20', '10', '09']) {
    await addSectionItem(owner, 'games', { startAt: `2027-04-${day}T09:00` });
  }
  expect(
    (await listGames(owner)).map(({ date, isPast }) => [date, isPast]),
  ).toEqual([
    ['2027-04-10', false],
    ['2027-04-20', false],
    ['2027-04-09', true],
    ['2027-04-01', true],
  ]);
});

test('a retried request adds one game', async () => {
  const owner = await createUser(server);
  await Promise.all([
    addSectionItem(owner, 'games'),
    addSectionItem(owner, 'games'),
  ]);
  expect(await listGames(owner)).toHaveLength(1);
});

test('a patch cannot duplicate another game', async () => {
  const owner = await createUser(server);
  const { opponent } = await addSectionItem(owner, 'games');
  const { id } = await addSectionItem(owner, 'games', {
    opponent: 'Frisco Heat',
  });
  expect((await owner.patch(`/games/${id}`, { opponent })).body.code).toBe(
    'duplicate_game',
  );
});

describe('the games of a minor', () => {
  test('show only opponent and day outside the circle', async () => {
    const [teen, stranger] = await Promise.all([
      createUser(server, { age: 16 }),
      createUser(server),
    ]);
    const { id } = await addSectionItem(teen, 'games', { lat: 33, lng: -96.7 });
    const [game] = await listGames(teen, stranger);
    const visibleFields = Object.entries(game).filter(
      ([, value]) => value !== null,
    );
    expect(Object.fromEntries(visibleFields)).toEqual({
      id,
      ownerId: teen.id,
      opponent: 'Allen Storm',
      date: '2090-04-10',
      isPast: false,
    });
    expect(
      (await stranger.get(`/users/${teen.id}/resume`)).body.games.items,
    ).toEqual([game]);
  });

  test('show in full inside the circle', async () => {
    const [teen, coach] = await Promise.all([
      createUser(server, { age: 16 }),
      createUser(server),
    ]);
    const game = await addSectionItem(teen, 'games');
    await followUser(teen, coach);
    expect(await listGames(teen, coach)).toEqual([game]);
  });
});
