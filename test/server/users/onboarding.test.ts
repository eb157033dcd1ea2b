import { describe, expect, test } from 'vitest';

import { getBirthYear } from '@contract/age';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, PLANO, signIn } from '../support/users';

const server = setUpTestServer();

function buildOnboarding(fields = {}) {
  return {
    displayName: 'Maya Torres',
    role: 'player',
    sports: ['softball'],
    birthYear: getBirthYear(16, server.clock.now()),
    homeLat: PLANO.lat,
    homeLng: PLANO.lng,
    alertRadiusKm: 40,
    ...fields,
  };
}

describe('POST /users', () => {
  test('gives a player the default settings and the nearest town', async () => {
    const account = await signIn(server);
    const { status, body } = await account.post('/users', buildOnboarding());
    expect(status).toBe(201);
    expect(body).toMatchObject({
      homePlace: 'Plano, TX',
      homeTimeZone: 'America/Chicago',
      distanceUnit: 'mi',
      alertTypes: ['tryout', 'sub_needed', 'camp', 'class', 'roster_opening'],
      alertAgeMin: null,
      alertClass: null,
      contactVisible: false,
      email: account.email,
    });
  });

  test('uses kilometers for a home outside the US', async () => {
    const user = await createUser(server, { homeLat: 43.7, homeLng: -79.42 });
    expect(user.profile.distanceUnit).toBe('km');
  });

  test('creates one profile for simultaneous requests', async () => {
    const account = await signIn(server);
    const responses = await Promise.all(
      [1, 2, 3].map(() => account.post('/users', buildOnboarding())),
    );
    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  test('binds the other sessions of the account to the profile', async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.email);
    const { body } = await phone.post('/users', buildOnboarding());
    expect((await tablet.get('/me')).body.id).toBe(body.id);
  });

  test.each([
    { age: 13, role: 'player', status: 403, code: 'guardian_required' },
    { age: 13, role: 'coach', status: 403, code: 'guardian_required' },
    { age: 16, role: 'parent', status: 403, code: 'adults_only' },
    { age: 100, role: 'player', status: 400, code: 'birth_year_out_of_range' },
  ])('refuses a $role aged $age', async ({ age, role, status, code }) => {
    const account = await signIn(server);
    const birthYear = getBirthYear(age, server.clock.now());
    const response = await account.post(
      '/users',
      buildOnboarding({ role, birthYear }),
    );
    expect(response).toMatchObject({ status, body: { code } });
  });

  test('requires the birth year of a player', async () => {
    const account = await signIn(server);
    const { body } = await account.post(
      '/users',
      buildOnboarding({ birthYear: undefined }),
    );
    expect(body.fields).toHaveProperty('birthYear');
  });
});
