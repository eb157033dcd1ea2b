import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { getBirthYear } from '@contract/age';
import type { EventDetail } from '@contract/events';
import { getDistanceKm } from '@contract/geo';
import { DAY_MS } from '@contract/time';
import { requireSuccess } from '../support/apiClient';
import {
  buildEventTimes,
  createEvent,
  createPlayers,
  movePoint,
} from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, PLANO, type TestUser } from '../support/users';

const SEED = 2027;
const CENTERS = [
  PLANO,
  { lat: 0, lng: 0 },
  { lat: -16.8, lng: 180 },
  { lat: 68, lng: -179.9 },
  { lat: 90, lng: 0 },
  { lat: -89.2, lng: 140 },
];

const server = setUpTestServer();

const pointArbitrary = fc
  .tuple(fc.constantFrom(...CENTERS), fc.nat(150), fc.nat(359))
  .map(([center, distanceKm, bearing]) =>
    movePoint(center, distanceKm * 0.997, bearing),
  );
const sportArbitrary = fc.constantFrom('baseball', 'softball');
const typeArbitrary = fc.constantFrom('tryout', 'camp');
const classArbitrary = fc.constantFrom('14U', 'Open');
const radiusArbitrary = fc.integer({ min: 5, max: 200 });
const ageArbitrary = fc.integer({ min: 14, max: 20 });

function sampleValues<Value>(
  arbitrary: fc.Arbitrary<Value>,
  count: number,
  seedOffset: number,
) {
  return fc.sample(arbitrary, {
    seed: SEED + seedOffset,
    numRuns: count,
    unbiased: true,
  });
}

const profiles = sampleValues(
  fc.record({
    home: pointArbitrary,
    age: fc.option(ageArbitrary, { freq: 3 }),
    sports: fc.uniqueArray(sportArbitrary, { minLength: 1 }),
    alertTypes: fc.uniqueArray(typeArbitrary),
    alertRadiusKm: radiusArbitrary,
    alertClass: fc.oneof(
      fc.constant(null),
      fc.option(classArbitrary, { freq: 2 }),
    ),
    alertAgeMin: fc.option(fc.integer({ min: 12, max: 17 }), { freq: 2 }),
    alertAgeMax: fc.option(fc.integer({ min: 17, max: 20 }), { freq: 2 }),
  }),
  120,
  0,
);
let userIds: string[];
let host: TestUser;
let events: EventDetail[];

beforeAll(async () => {
  host = await createUser(server);
  userIds = (await createPlayers(server, profiles.length)).map(({ id }) => id);
  for (const [index, { home, age, ...criteria }] of profiles.entries()) {
    await server.db
      .updateTable('users')
      .set({
        ...criteria,
        homeLat: home.lat,
        homeLng: home.lng,
        role: age ? 'player' : 'coach',
        birthYear: age && getBirthYear(age, server.clock.now()),
      })
      .where('id', '=', userIds[index])
      .execute();
  }
  const inputs = sampleValues(
    fc.record({
      point: pointArbitrary,
      sport: sportArbitrary,
      type: typeArbitrary,
      classLevel: classArbitrary,
      ageMin: fc.integer({ min: 12, max: 18 }),
      dayCount: fc.integer({ min: 1, max: 9 }),
    }),
    150,
    1,
  );
  events = await Promise.all(
    inputs.map(({ point, dayCount, ...fields }) =>
      createEvent(server, host, {
        ...fields,
        ...point,
        ...buildEventTimes(server, dayCount * DAY_MS),
        ageMax: fields.ageMin + 3,
      }),
    ),
  );
  await server.waitForJobs();
});

function shouldAlert(profile: (typeof profiles)[number], event: EventDetail) {
  const { age, alertAgeMin, alertAgeMax } = profile;
  const matchesAge =
    alertAgeMin || alertAgeMax
      ? (alertAgeMin ?? 0) <= event.ageMax &&
        (alertAgeMax ?? 99) >= event.ageMin
      : !age || (event.ageMin <= age && age <= event.ageMax);
  return (
    matchesAge &&
    getDistanceKm(profile.home, event) <= profile.alertRadiusKm &&
    profile.alertTypes.some(type => type === event.type) &&
    profile.sports.includes(event.sport) &&
    (profile.alertClass ?? event.classLevel) === event.classLevel
  );
}

async function searchAllPages(parameters: object) {
  const query = Object.entries(parameters)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  const eventIds: string[] = [];
  let cursor = '';
  do {
    const page = await requireSuccess(
      host.get(`/events?${query}&limit=5&cursor=${cursor}`),
    );
    eventIds.push(...page.items.map((item: EventDetail) => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  return eventIds;
}

test('alerts exactly the users whom plain haversine and the criteria select', async () => {
  const expected = events.flatMap(event =>
    userIds
      .filter((_, index) => shouldAlert(profiles[index], event))
      .map(userId => `${event.id} ${userId}`),
  );
  const rows = await server.db
    .selectFrom('notifications')
    .select(['targetId', 'userId'])
    .execute();
  expect(expected.length).toBeGreaterThan(300);
  expect(rows.map(row => `${row.targetId} ${row.userId}`).sort()).toEqual(
    expected.sort(),
  );
});

test('pages through exactly the events that plain haversine and the filters select', async () => {
  const filtersArbitrary = fc.record(
    {
      sport: sportArbitrary,
      type: typeArbitrary,
      class: classArbitrary,
      age: ageArbitrary,
    },
    { requiredKeys: [] },
  );
  let matchCount = 0;
  await fc.assert(
    fc.asyncProperty(
      pointArbitrary,
      radiusArbitrary,
      fc.option(filtersArbitrary, { freq: 2 }),
      async (point, radiusKm, filters) => {
        const expected = events
          .filter(
            event =>
              getDistanceKm(point, event) <= radiusKm &&
              (filters?.sport ?? event.sport) === event.sport &&
              (filters?.type ?? event.type) === event.type &&
              (filters?.class ?? event.classLevel) === event.classLevel &&
              (filters?.age ?? event.ageMin) >= event.ageMin &&
              (filters?.age ?? event.ageMax) <= event.ageMax,
          )
          .sort((first, second) =>
            first.startAt + first.id < second.startAt + second.id ? -1 : 1,
          )
          .map(event => event.id);
        matchCount += expected.length;
        expect(
          await searchAllPages({ ...point, radiusKm, ...filters }),
        ).toEqual(expected);
      },
    ),
    { seed: SEED, numRuns: 120, unbiased: true },
  );
  expect(matchCount).toBeGreaterThan(300);
});
