import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { getDistanceKm } from '@contract/geo';
import type { Person } from '@contract/people';
import { requireSuccess } from '../support/apiClient';
import { blockUser } from '../support/chat';
import { createEvent, joinEvent } from '../support/events';
import { followUser } from '../support/people';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  createChild,
  createUser,
  PLANO,
  type TestUser,
} from '../support/users';

const server = setUpTestServer();
let viewer: TestUser;

beforeAll(async () => {
  viewer = await createUser(server, { displayName: 'Viewer' });
});

/** Follows the cursor to the last page. */
async function searchNames(
  filters: Record<string, string | number>,
): Promise<string[]> {
  const query = new URLSearchParams({ limit: '5', ...filters } as Record<
    string,
    string
  >);
  const { items, nextCursor } = await requireSuccess(
    viewer.get(`/users?${query}`),
  );
  const names = items.map((person: Person) => person.displayName);
  return nextCursor
    ? [...names, ...(await searchNames({ ...filters, cursor: nextCursor }))]
    : names;
}

describe('by name', () => {
  beforeAll(async () => {
    const names = [
      'José Peña',
      'Kate O’Brien',
      '100% Hustle',
      '1000 Club',
      'T.J. Smith-Łukasz',
      '大谷翔平',
      'back\\slash',
    ];
    await Promise.all(
      names.map(displayName => createUser(server, { displayName })),
    );
  });

  test.each([
    ['jose pena', ['José Peña']],
    ['PEÑA, JOSE\u0301', ['José Peña']],
    ['pe', ['José Peña']],
    ["o'brien", ['Kate O’Brien']],
    ['obrien', ['Kate O’Brien']],
    ['brien', ['Kate O’Brien']],
    ['tj lukasz', ['T.J. Smith-Łukasz']],
    ['翔平', ['大谷翔平']],
    ['100%', ['100% Hustle']],
    ['%', ['100% Hustle']],
    ['\\', ['back\\slash']],
    ['j_se', []],
  ])('finds %j', async (q, expectedNames) => {
    expect(await searchNames({ q })).toEqual(expectedNames);
  });

  test('leaves out a child and a blocked user', async () => {
    const parent = await createUser(server, { displayName: 'Quinn Parent' });
    await createChild(server, parent, { displayName: 'Quinn Child' });
    await blockUser(
      await createUser(server, { displayName: 'Quinn Blocker' }),
      viewer,
    );
    expect(await searchNames({ q: 'quinn' })).toEqual(['Quinn Parent']);
  });

  test('finds a child only while the viewer is in their circle', async () => {
    const child = await createChild(server, await createUser(server), {
      displayName: 'Quillon',
    });
    await joinEvent(child, await createEvent(server, viewer));
    expect(await searchNames({ q: 'quillon' })).toEqual(['Quillon']);
    await requireSuccess(child.delete(`/circle/${viewer.id}`));
    expect(await searchNames({ q: 'quillon' })).toEqual([]);
  });

  test('finds a child who follows the viewer', async () => {
    const child = await createChild(server, await createUser(server), {
      displayName: 'Quorra',
    });
    await followUser(child, viewer);
    expect(await searchNames({ q: 'quorra' })).toEqual(['Quorra']);
  });

  test('lists the nearest town first', async () => {
    await createUser(server, {
      displayName: 'Zed Denver',
      homeLat: 39.739,
      homeLng: -104.985,
    });
    await createUser(server, { displayName: 'Zed Plano' });
    await createUser(server, {
      displayName: 'Zed Austin',
      homeLat: 30.267,
      homeLng: -97.743,
    });
    expect(await searchNames({ q: 'zed' })).toEqual([
      'Zed Plano',
      'Zed Austin',
      'Zed Denver',
    ]);
  });
});

describe('by profile facts', () => {
  beforeAll(async () => {
    await createUser(server, {
      displayName: 'Facts Coach',
      sports: ['baseball'],
    });
    const player = await createUser(server, {
      displayName: 'Facts Player',
      age: 16,
      sports: ['softball'],
      classLevel: '16U',
    });
    await player.patch('/me', {
      positions: ['shortstop'],
      bats: 'left',
      throws: 'right',
      level: 'A',
      pitchStyle: 'fastpitch',
      openToSub: true,
    });
  });

  test.each([
    ['role', 'player'],
    ['sport', 'softball'],
    ['class', '16u'],
    ['position', 'shortstop'],
    ['position', 'infield'],
    ['bats', 'left'],
    ['throws', 'right'],
    ['level', 'A'],
    ['pitchStyle', 'fastpitch'],
    ['openToSub', 'true'],
  ])('filters on %s=%s', async (name, value) => {
    expect(await searchNames({ q: 'facts', [name]: value })).toEqual([
      'Facts Player',
    ]);
  });
});

describe('by area', () => {
  const FIJI_ANTIMERIDIAN = { lat: -16.8, lng: 180 };
  const offset = fc
    .integer({ min: -1200, max: 1200 })
    .map(value => value / 1000);
  const point = fc
    .tuple(
      fc.constantFrom(PLANO, FIJI_ANTIMERIDIAN),
      fc.noBias(offset),
      fc.noBias(offset),
    )
    .map(([center, latOffset, lngOffset]) => ({
      lat: center.lat + latOffset,
      lng: ((center.lng + lngOffset + 540) % 360) - 180,
    }));

  test('matches the haversine distance to the town center, not to the home', async () => {
    await Promise.all(
      fc.sample(point, { seed: 7, numRuns: 20 }).map((home, index) =>
        createUser(server, {
          displayName: `Area ${index}`,
          homeLat: home.lat,
          homeLng: home.lng,
        }),
      ),
    );
    const towns = await server.db
      .selectFrom('users')
      .select(['displayName', 'townLat as lat', 'townLng as lng'])
      .where('displayName', 'like', 'Area %')
      .execute();

    await fc.assert(
      fc.asyncProperty(
        point,
        fc.integer({ min: 5, max: 200 }),
        async (center, radiusKm) => {
          const expectedNames = towns
            .filter(town => getDistanceKm(center, town) <= radiusKm)
            .map(town => town.displayName);
          const names = await searchNames({ q: 'area', ...center, radiusKm });
          expect(names.sort()).toEqual(expectedNames.sort());
        },
      ),
      { seed: 8, numRuns: 40 },
    );
  });
});
