import { getBirthYear } from '@contract/age';
import { DEFAULT_RADIUS_KM } from '@contract/geo';
import type { Server } from '../../server/app';
import { signInAccount } from '../../server/auth/signIn';
import {
  createDemoClient,
  getDemoUser,
  type Demo,
  type DemoUser,
} from './demoUser';
import {
  DEMO_ACCOUNTS,
  DEMO_CHILDREN,
  DEMO_TOWNS,
  getDemoEmail,
  type DemoAccount,
  type DemoProfile,
} from './roster';

function getProfileFields(
  { displayName, sports, classLevel, age }: DemoProfile,
  now: Date,
): object {
  return {
    displayName,
    sports,
    classLevel,
    birthYear: age && getBirthYear(age, now),
  };
}

async function createAccount(
  server: Server,
  accountKey: string,
  account: DemoAccount,
): Promise<DemoUser> {
  const { token } = await signInAccount(
    server.context,
    getDemoEmail(accountKey),
    'en',
  );
  const client = createDemoClient(server, token);
  await client.post('/users', {
    ...getProfileFields(account, server.context.clock.now()),
    role: account.role,
    homeLat: DEMO_TOWNS[account.town].lat,
    homeLng: DEMO_TOWNS[account.town].lng,
    alertRadiusKm: DEFAULT_RADIUS_KM,
  });
  await client.patch('/me', { color: account.color });
  return getDemoUser(server, token);
}

async function createChild(
  server: Server,
  parent: DemoUser,
  profile: DemoProfile,
): Promise<DemoUser> {
  const { id } = await parent.post(
    '/family/children',
    getProfileFields(profile, server.context.clock.now()),
  );
  const { token } = await parent.post<{ token: string }>(
    `/family/children/${id}/token`,
  );
  const child = await getDemoUser(server, token);
  await child.patch('/me', { color: profile.color });
  return child;
}

export async function createDemoUsers(server: Server): Promise<Demo['users']> {
  const users: Record<string, DemoUser> = {};
  for (const [key, account] of Object.entries(DEMO_ACCOUNTS)) {
    users[key] = await createAccount(server, key, account);
  }
  for (const [key, profile] of Object.entries(DEMO_CHILDREN)) {
    users[key] = await createChild(server, users.priya, profile);
  }
  return users;
}

/** Deletes the accounts that an interrupted load created. */
export async function deleteDemoAccounts(server: Server): Promise<void> {
  for (const key of Object.keys(DEMO_ACCOUNTS)) {
    const { token, session } = await signInAccount(
      server.context,
      getDemoEmail(key),
      'en',
    );
    if (session.userId) {
      await createDemoClient(server, token).delete('/me');
    }
  }
}
