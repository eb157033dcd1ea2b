import { describe, expect, test } from 'vitest';

import { getBirthYear } from '@contract/age';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser } from '../support/users';

const server = setUpTestServer();

describe('PATCH /me', () => {
  test('changes only the given fields', async () => {
    const user = await createUser(server, { age: 16 });
    const { body } = await user.patch('/me', {
      positions: ['SS', 'Second base', 'shortstop'],
      classLevel: 'u16',
    });
    expect(body).toEqual({
      ...user.profile,
      positions: ['shortstop', 'second_base'],
      classLevel: '16U',
    });
  });

  test('ignores fields that the user may not set', async () => {
    const user = await createUser(server);
    const { body } = await user.patch('/me', {
      isModerator: true,
      followerCount: 9,
      homePlace: 'Paris',
    });
    expect(body).toEqual(user.profile);
  });

  test.each([
    { age: 16, newAge: 18, status: 200 },
    { age: 16, newAge: 19, status: 403 },
    { age: 16, newAge: 13, status: 403 },
    { age: 30, newAge: 17, status: 403 },
  ])(
    'answers $status to a change of age from $age to $newAge',
    async ({ age, newAge, status }) => {
      const user = await createUser(server, { age });
      const response = await user.patch('/me', {
        birthYear: getBirthYear(newAge, server.clock.now()),
      });
      expect(response.status).toBe(status);
    },
  );

  test('keeps a teen a minor after a change of role', async () => {
    const teen = await createUser(server, { age: 16 });
    const { body } = await teen.patch('/me', { role: 'coach' });
    expect(body).toMatchObject({
      birthYear: teen.profile.birthYear,
      isMinor: true,
    });
  });

  test('refuses to clear the birth year of a teen', async () => {
    const teen = await createUser(server, { age: 16 });
    const { body } = await teen.patch('/me', {
      role: 'coach',
      birthYear: null,
    });
    expect(body.code).toBe('birth_year_locked');
  });

  test('checks the alert age range against the stored bound', async () => {
    const user = await createUser(server);
    await user.patch('/me', { alertAgeMax: 12 });
    expect((await user.patch('/me', { alertAgeMin: 14 })).body.code).toBe(
      'alert_ages_reversed',
    );
  });

  test('moves the children with their parent', async () => {
    const parent = await createUser(server, { role: 'parent' });
    const child = await createChild(server, parent);
    await parent.patch('/me', { homeLat: 39.739, homeLng: -104.985 });
    expect((await child.get('/me')).body).toMatchObject({
      homePlace: 'Denver, CO',
      homeTimeZone: 'America/Denver',
    });
  });

  test('takes a push token from the account that had it', async () => {
    const [first, second] = await Promise.all([
      createUser(server),
      createUser(server),
    ]);
    await first.patch('/me', { pushToken: 'shared-device' });
    await second.patch('/me', { pushToken: 'shared-device' });
    expect((await first.get('/me')).body.pushToken).toBeNull();
  });

  test('stores a push token sent as a child on the session of the parent', async () => {
    const parent = await createUser(server, { role: 'parent' });
    const child = await createChild(server, parent);
    await child.patch('/me', { pushToken: 'family-device' });
    expect((await parent.get('/me')).body.pushToken).toBe('family-device');
  });

  test.each([
    ['(972) 555-0142', 200],
    ['+52 55 1234 5678', 200],
    ['\u202a972.555.0142 ext. 12\u202c', 200],
    ['555', 400],
    ['call me', 400],
  ])('answers the phone number %j with %i', async (contactPhone, status) => {
    const user = await createUser(server);
    expect((await user.patch('/me', { contactPhone })).status).toBe(status);
  });
});
