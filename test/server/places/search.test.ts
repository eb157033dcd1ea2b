import { beforeAll, describe, expect, test } from 'vitest';

import { loadPlaces } from '../../../server/places/loadPlaces';
import { requireSuccess, type ApiClient } from '../support/apiClient';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, PLANO, signIn } from '../support/users';

const server = setUpTestServer();
let clientWithoutProfile: ApiClient;
let planoCoach: ApiClient;

beforeAll(async () => {
  clientWithoutProfile = await signIn(server);
  planoCoach = await createUser(server);
});

async function searchNames(client: ApiClient, q: string, query = {}) {
  const { items } = await requireSuccess(
    client.get(`/places?${new URLSearchParams({ q, ...query })}`),
  );
  return items.map(item => item.name);
}

describe('search', () => {
  test.each([
    ['St. Louis', 'St. Louis, MO'],
    ['saint louis mo', 'St. Louis, MO'],
    ['st paul', 'Saint Paul, MN'],
    ['Ft Myers', 'Fort Myers, FL'],
    ['mt pleasant sc', 'Mount Pleasant, SC'],
    ['Springfield Illinois', 'Springfield, IL'],
    ['springfield ore', 'Springfield, OR'],
    ['Springfield Ilinois', 'Springfield, IL'],
    ['Charleston West Virginia', 'Charleston, WV'],
    ['Washington, D.C.', 'Washington, DC'],
    ['Canon City', 'Cañon City, CO'],
    ['Coeur d’Alene', "Coeur d'Alene, ID"],
    ['winston salem', 'Winston-Salem, NC'],
    ['lacrosse wi', 'La Crosse, WI'],
    ['NYC', 'New York City, NY'],
    ['new york, ny', 'New York City, NY'],
    ['Nueva York', 'New York City, NY'],
    ['LA', 'Los Angeles, CA'],
    ['vegas', 'Las Vegas, NV'],
    ['02134', 'Allston, MA'],
    ['02134-1001', 'Allston, MA'],
    ['4525 Hedgcoxe Rd, Plano, TX 75024', 'Plano, TX'],
    ['4525 Hedgcoxe Rd, Plano, TX, USA', 'Plano, TX'],
    ['Montreal', 'Montréal, QC'],
    ['Paris', 'Paris, Île-de-France, France'],
    ['london ontario', 'London, ON'],
    ['Surrey BC', 'Surrey, BC'],
    ['san juan pr', 'San Juan, PR'],
    ['Hermosillo, Sonora, Mexico', 'Hermosillo, Sonora, Mexico'],
    ['Cooperstwon', 'Cooperstown, NY'],
    ['Cincinatti', 'Cincinnati, OH'],
    ['Pittsburg pa', 'Pittsburgh, PA'],
    ['Tuscon', 'Tucson, AZ'],
    ['Kooperstown', 'Cooperstown, NY'],
    ['Coopperstown', 'Cooperstown, NY'],
    ['Cooperstownn', 'Cooperstown, NY'],
    ['Coopertown ny', 'Cooperstown, NY'],
    ['Springfield Ilinois', 'Springfield, IL'],
    ['Albequerque', 'Albuquerque, NM'],
  ])(
    'lists %s as %s among the first three, with or without a home',
    async (q, expected) => {
      expect(
        (await searchNames(clientWithoutProfile, q)).slice(0, 3),
      ).toContain(expected);
      expect((await searchNames(planoCoach, q)).slice(0, 3)).toContain(
        expected,
      );
    },
  );

  test('ranks a nearby town first on two letters', async () => {
    expect((await searchNames(clientWithoutProfile, 'pl', PLANO))[0]).toBe(
      'Plano, TX',
    );
  });

  test('ranks the nearer of two towns of the same name first', async () => {
    const boston = { lat: 42.36, lng: -71.06 };
    expect((await searchNames(planoCoach, 'Portland', boston))[0]).toBe(
      'Portland, ME',
    );
  });

  test('ranks the larger of two towns of the same name first without a point', async () => {
    expect((await searchNames(clientWithoutProfile, 'Portland'))[0]).toBe(
      'Portland, OR',
    );
  });

  test.each(['', '%', '⚾', 'qqqqzzzz', 'qqqqzzzz, MO', '00000'])(
    'finds nothing for "%s"',
    async q => {
      expect(await searchNames(planoCoach, q)).toEqual([]);
    },
  );

  test('finds each of a sample of towns by its own name', async () => {
    const towns = await server.db
      .selectFrom('towns')
      .select('name')
      .where(eb => eb(eb('id', '%', 4999), '=', 7))
      .execute();
    expect(towns.length).toBeGreaterThan(30);
    for (const { name } of towns) {
      expect((await searchNames(planoCoach, name)).slice(0, 3)).toContain(name);
    }
  });
});

describe('nearest town', () => {
  test.each([
    ['the far corner of a suburb', 33.07, -96.82, 'Plano, TX'],
    ['the edge of a city', 32.95, -96.8, 'Dallas, TX'],
    ['a neighborhood', 41.948, -87.655, 'Chicago, IL'],
    ['the center of an enclave', 32.83346, -96.79195, 'Highland Park, TX'],
    ['a Canadian downtown', 43.65, -79.38, 'Toronto, ON'],
    ['the 180th meridian', -16.8, -180, 'Labasa, Northern, Fiji'],
    ['the North Pole', 90, 0, 'Longyearbyen'],
    ['the South Pole', -90, 0, 'McMurdo Station'],
  ])('names %s', async (_name, lat, lng, expected) => {
    const { body } = await clientWithoutProfile.get(
      `/places/nearest?lat=${lat}&lng=${lng}`,
    );
    expect(body.name).toContain(expected);
  });

  test('returns the center of the town, not the given point', async () => {
    const { body } = await clientWithoutProfile.get(
      '/places/nearest?lat=33.04&lng=-96.73',
    );
    expect(body).toMatchObject(PLANO);
  });
});

test('loading the index again adds no rows', async () => {
  const countAliases = () =>
    server.db
      .selectFrom('townAliases')
      .select(eb => eb.fn.countAll().as('count'))
      .execute();
  const countBefore = await countAliases();
  await Promise.all([loadPlaces(server.db), loadPlaces(server.db)]);
  expect(await countAliases()).toEqual(countBefore);
});
