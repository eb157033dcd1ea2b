import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { getBirthYear } from '@contract/age';
import {
  createApiClient,
  requireSuccess,
} from '../../server/support/apiClient';
import { createEvent } from '../../server/support/events';
import { PLANO } from '../../server/support/users';

export const API_URL = process.env.TEST_API_URL!;

/** Both platforms share one server, so each has its own town and receives only its own alerts. */
export const HOME = Platform.select({
  ios: { name: 'Plano, TX', ...PLANO },
  default: { name: 'Omaha, NE', lat: 41.25626, lng: -95.94043 },
});

const anonymous = createApiClient(API_URL);

export async function readSignInCode(email: string) {
  const { items } = await requireSuccess(
    anonymous.get(`/dev/mail?to=${email}`),
  );
  return items[0].text.match(/\d{6}/)[0];
}

/** Creates a coach, or a player if `age` is given. Other options are fields of POST /users. */
export async function createUser({
  age,
  ...fields
}: { age?: number; [field: string]: unknown } = {}) {
  const email = `${randomUUID()}@example.com`;
  await requireSuccess(anonymous.post('/auth/signup', { email }));
  const { token } = await requireSuccess(
    anonymous.post('/auth/verify', {
      email,
      code: await readSignInCode(email),
    }),
  );
  const client = createApiClient(API_URL, token);
  const { id } = await requireSuccess(
    client.post('/users', {
      displayName: age ? 'Maya Torres' : 'Dana Whitfield',
      role: age ? 'player' : 'coach',
      birthYear: age && getBirthYear(age, new Date()),
      sports: ['baseball'],
      homeLat: HOME.lat,
      homeLng: HOME.lng,
      alertRadiusKm: 40,
      ...fields,
    }),
  );
  return { ...client, id, email, token };
}

export function createTryout(host, fields = {}) {
  return createEvent({ clock: { now: () => new Date() } }, host, {
    lat: HOME.lat,
    lng: HOME.lng,
    ...fields,
  });
}
