import { expect, test } from 'vitest';

import { PLACE_LIMITS } from '@contract/places';
import { requireSuccess, type ApiClient } from '../support/apiClient';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, PLANO } from '../support/users';

const server = setUpTestServer();

async function createHostWithField(name: string, fields = {}) {
  const host = await createUser(server);
  const place = await requireSuccess(
    host.post('/places/fields', { name, ...PLANO, ...fields }),
  );
  return { host, path: `/places/fields/${place.venue.id}` };
}

async function searchFields(user: ApiClient, q: string) {
  const { items } = await requireSuccess(
    user.get(`/places?${new URLSearchParams({ q })}`),
  );
  return items.filter(item => item.venue);
}

test.each(['', 'yards her', 'saint marks', 'hedgcoxe'])(
  'offers a host their own field for "%s"',
  async q => {
    const { host } = await createHostWithField('St. Mark’s Heritage Yards', {
      address: '4525 Hedgcoxe Rd',
    });
    expect((await searchFields(host, q))[0]).toMatchObject({
      name: 'St. Mark’s Heritage Yards, Plano, TX',
      address: '4525 Hedgcoxe Rd',
      ...PLANO,
    });
  },
);

test('a field is private by default', async () => {
  await createHostWithField('Backyard cage');
  expect(await searchFields(await createUser(server), 'backyard')).toEqual([]);
});

test('offers a public field only to people nearby', async () => {
  await createHostWithField('Carpenter Park', { isPublic: true });
  const distantUser = await createUser(server, {
    homeLat: 42.36,
    homeLng: -71.06,
  });
  expect(
    await searchFields(await createUser(server), 'carpenter'),
  ).toHaveLength(1);
  expect(await searchFields(distantUser, 'carpenter')).toEqual([]);
});

test('hides the public field of a blocked host', async () => {
  const { host } = await createHostWithField('Enfield Park', {
    isPublic: true,
  });
  const user = await createUser(server);
  await requireSuccess(user.post('/blocks', { blockedId: host.id }));
  expect(await searchFields(user, 'enfield')).toEqual([]);
});

test('saving a field again updates it', async () => {
  const { host } = await createHostWithField('Archgate');
  await host.post('/places/fields', {
    name: 'Archgate',
    ...PLANO,
    address: 'Lot B',
  });
  expect(await searchFields(host, 'archgate')).toMatchObject([
    { address: 'Lot B' },
  ]);
});

test('the owner deletes a field', async () => {
  const { host, path } = await createHostWithField('Russell Creek');
  await host.delete(path);
  expect(await searchFields(host, 'russell')).toEqual([]);
});

test('another user cannot delete a field', async () => {
  const { path } = await createHostWithField('High Point');
  expect((await (await createUser(server)).delete(path)).status).toBe(404);
});

test('refuses a field past the limit, naming it', async () => {
  const host = await createUser(server);
  const rows = Array.from(
    { length: PLACE_LIMITS.venuesPerUser },
    (_, index) => ({
      ...PLANO,
      ownerId: host.id,
      name: `Field ${index}`,
      townName: 'Plano, TX',
      searchText: '',
      isPublic: false,
      savedAt: server.clock.now(),
    }),
  );
  await server.db.insertInto('venues').values(rows).execute();
  expect(
    await host.post('/places/fields', { name: 'One more', ...PLANO }),
  ).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('200') },
  });
});
