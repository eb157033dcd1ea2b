import { beforeAll, expect, test } from 'vitest';

import { blockUser } from '../support/chat';
import { generateMarker, populateProfile } from '../support/populateProfile';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser } from '../support/users';

/** Derived from exported rows, or the moderators' own record. */
const UNEXPORTED_TABLES = [
  'blockedPairs',
  'conversations',
  'followCounts',
  'moderationActions',
  'notifiedFollows',
];

const server = setUpTestServer();
const marker = generateMarker();
let parent, child, blocker, document;

beforeAll(async () => {
  parent = await createUser(server, { role: 'parent' });
  child = await createChild(server, parent);
  blocker = await createUser(server);
  await populateProfile(server, child, marker);
  await blockUser(blocker, parent);
  await server.waitForJobs();
  document = (await parent.get('/me/export')).body;
});

test('the export covers every table that references a profile or an account', async () => {
  const { rows } = await server.context.pool.query(
    `select distinct coalesce(pg_partition_root(conrelid), conrelid)::text as name from pg_constraint
     where confrelid in ('users'::regclass, 'accounts'::regclass)`,
  );
  const tableNames = rows.map(row =>
    row.name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
  );
  expect(tableNames.filter(name => !(name in document)).sort()).toEqual(
    UNEXPORTED_TABLES,
  );
});

test('the export holds the children’s records', () => {
  expect(document.users.map(user => user.id).sort()).toEqual(
    [parent.id, child.id].sort(),
  );
  expect(document.experiences).toMatchObject([
    { ownerId: child.id, organization: marker },
  ]);
  expect(document.messages).toMatchObject([{ text: `Private note ${marker}` }]);
});

test('the export links to each video', async () => {
  expect(
    (await fetch(document.highlights[0].videoUrl, { method: 'HEAD' })).status,
  ).toBe(200);
});

test('the export does not reveal who blocked the user', () => {
  expect(JSON.stringify(document)).not.toContain(blocker.id);
});
