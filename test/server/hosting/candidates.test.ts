import { beforeEach, describe, expect, test } from 'vitest';

import type { Candidate } from '@contract/hosting';
import { DAY_MS } from '@contract/time';
import { requireSuccess } from '../support/apiClient';
import { buildEventTimes, createEvent, movePoint } from '../support/events';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  createChild,
  createUser,
  PLANO,
  type TestUser,
} from '../support/users';

const FRISCO_HOME = { homeLat: 33.15067, homeLng: -96.82361 };
const AUSTIN_HOME = { homeLat: 30.26715, homeLng: -97.74306 };
const AVAILABILITY = { type: 'sub_available', title: 'Free that day' };

const server = setUpTestServer();
let host: TestUser;
let eventPath: string;

beforeEach(async () => {
  await server.waitForJobs();
  await server.db.deleteFrom('accounts').execute();
  host = await createUser(server);
  const event = await createEvent(server, host, {
    type: 'sub_needed',
    position: 'catcher',
    level: 'AA',
    ageMin: 12,
    ageMax: 15,
    ...buildEventTimes(server, 10 * DAY_MS),
  });
  eventPath = `/events/${event.id}`;
});

async function createCandidate({
  age = 15,
  ...settings
}: { age?: number; [field: string]: unknown } = {}) {
  const player = await createUser(server, { age });
  await requireSuccess(
    player.patch('/me', {
      openToSub: true,
      positions: ['catcher'],
      ...settings,
    }),
  );
  return player;
}

function postAvailability(player: TestUser, dayCount = 10, fields = {}) {
  return createEvent(server, player, {
    ...AVAILABILITY,
    ...buildEventTimes(server, dayCount * DAY_MS),
    ...fields,
  });
}

async function listCandidates(): Promise<Candidate[]> {
  const candidates = [];
  let cursor = '';
  do {
    const page = await requireSuccess(
      host.get(`${eventPath}/candidates?limit=2&cursor=${cursor}`),
    );
    candidates.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return candidates;
}

describe('candidates', () => {
  test('rank by availability, position, age, level and distance', async () => {
    const available = await createCandidate({ positions: [] });
    await postAvailability(available);
    const ranked = [
      available,
      await createCandidate({ level: 'AA', ...FRISCO_HOME }),
      await createCandidate(),
      await createCandidate(FRISCO_HOME),
      await createCandidate({ age: 16 }),
      await createCandidate({ positions: ['pitcher'] }),
    ];
    expect((await listCandidates()).map(({ userId }) => userId)).toEqual(
      ranked.map(({ id }) => id),
    );
  });

  test('rank an available player who is too old below one of the right age', async () => {
    const older = await createCandidate({ age: 17 });
    await postAvailability(older);
    const rightAge = await createCandidate();
    expect((await listCandidates()).map(({ userId }) => userId)).toEqual([
      rightAge.id,
      older.id,
    ]);
  });

  test('say why each fits', async () => {
    await createCandidate({ level: 'AA' });
    expect(await listCandidates()).toMatchObject([
      { reasons: ['open_to_sub', 'position', 'age', 'level'] },
    ]);
  });

  test.each([
    ['has not offered to sub', { openToSub: false }],
    ['plays another sport', { sports: ['softball'] }],
    ['lives far away', AUSTIN_HOME],
    ['is far outside the ages', { age: 30 }],
  ])('omit a player who %s', async (_reason, settings) => {
    await createCandidate(settings);
    expect(await listCandidates()).toEqual([]);
  });

  test('omit a post for another date, and a cancelled one', async () => {
    const player = await createCandidate({ openToSub: false });
    await postAvailability(player, 9);
    const cancelled = await postAvailability(player);
    await player.post(`/events/${cancelled.id}/cancel`);
    expect(await listCandidates()).toEqual([]);
  });

  test('include a later date of standing availability', async () => {
    const player = await createCandidate({ openToSub: false });
    await postAvailability(player, 3, { repeatWeeks: 4 });
    expect(await listCandidates()).toMatchObject([{ userId: player.id }]);
  });

  test('measure distance to the town, not the home', async () => {
    const home = movePoint(PLANO, 1);
    await createCandidate({ homeLat: home.lat, homeLng: home.lng });
    expect(await listCandidates()).toMatchObject([
      { placeName: 'Plano, TX', distanceKm: 0 },
    ]);
  });

  test('show who was invited', async () => {
    const player = await createCandidate();
    await host.post(`${eventPath}/invitations`, { inviteeId: player.id });
    expect(await listCandidates()).toMatchObject([{ status: 'invited' }]);
  });
});

describe('a child', () => {
  let parent: TestUser;
  let child: TestUser;

  beforeEach(async () => {
    parent = await createUser(server, { role: 'parent' });
    child = await createChild(server, parent, { age: 12 });
  });

  test('is a candidate only after the guardian turns on “open to sub”', async () => {
    expect(await listCandidates()).toEqual([]);
    await child.patch('/me', { openToSub: true });
    expect(await listCandidates()).toMatchObject([
      { userId: child.id, isForChild: false },
    ]);
  });

  test('is represented by the parent when offered only by a post', async () => {
    await postAvailability(child, 10, { position: 'catcher' });
    expect(await listCandidates()).toMatchObject([
      { userId: parent.id, isForChild: true, age: 12, positions: ['catcher'] },
    ]);
  });
});
