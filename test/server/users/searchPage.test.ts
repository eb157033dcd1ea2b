import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';

import type { Person } from '@contract/people';
import {
  MAX_SCANNED_USERS,
  SAMPLE_SIZE,
} from '../../../server/users/searchPage';
import { requireSuccess } from '../support/apiClient';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, type TestUser } from '../support/users';

const USER_COUNT = MAX_SCANNED_USERS + 100;

/** Each selects the users, by rank of distance, whose name holds its word. */
const DISTRIBUTIONS = {
  common: (rank: number) => rank % 100 === 0,
  distant: (rank: number) => rank > SAMPLE_SIZE && rank % 400 === 0,
  clustered: (rank: number) => rank < 10 || rank > USER_COUNT - 30,
};

const NAMES_BY_DISTANCE = Array.from({ length: USER_COUNT }, (_, rank) => {
  const words = Object.entries(DISTRIBUTIONS)
    .filter(([, isSelected]) => isSelected(rank))
    .map(([word]) => word);
  return [rank, ...words].join(' ');
});

const server = setUpTestServer();
let viewer: TestUser;

beforeAll(async () => {
  viewer = await createUser(server);
  await sql`
    insert into users (manager_id, display_name, town_lat, town_lng, role, sports, color, home_lat, home_lng,
      home_time_zone, home_place, distance_unit, alert_radius_km, alert_types, created_at)
    select id, name, town_lat + rank * 0.001, town_lng, role, sports, color, home_lat, home_lng,
      home_time_zone, home_place, distance_unit, alert_radius_km, alert_types, created_at
    from users, unnest(${NAMES_BY_DISTANCE}::text[]) with ordinality as names (name, rank)
    where id = ${viewer.id}`.execute(server.db);
});

async function searchNames(q: string, cursor = ''): Promise<string[]> {
  const { items, nextCursor } = await requireSuccess(
    viewer.get(`/users?q=${q}&limit=20&cursor=${cursor}`),
  );
  const names = items.map((person: Person) => person.displayName);
  return nextCursor ? [...names, ...(await searchNames(q, nextCursor))] : names;
}

test.each(Object.keys(DISTRIBUTIONS))(
  'pages through every user with a %s name, nearest first',
  async word => {
    expect(await searchNames(word)).toEqual(
      NAMES_BY_DISTANCE.filter(name => name.includes(word)),
    );
  },
);
