import { beforeAll, describe, expect, test } from 'vitest';

import { LIMITS } from '@contract/limits';
import { DAY_MS } from '@contract/time';
import { createEvent, joinEvent } from '../support/events';
import { addSectionItem, buildSectionInput } from '../support/people';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, type TestUser } from '../support/users';

const server = setUpTestServer();
let stranger: TestUser;

beforeAll(async () => {
  stranger = await createUser(server);
});

async function getResume(owner: TestUser, viewer = owner) {
  return (await viewer.get(`/users/${owner.id}/resume`)).body;
}

describe.each([
  ['experience', { endYear: 2025 }],
  ['games', { opponent: 'Frisco Heat' }],
  ['training', { notes: 'Footwork' }],
  ['measurements', { value: 70 }],
] as const)('/%s', (section, patch) => {
  async function createOwnerWithItem() {
    const owner = await createUser(server);
    const item = await addSectionItem(owner, section);
    const listItems = async () =>
      (await stranger.get(`/${section}?ownerId=${owner.id}`)).body.items;
    return { owner, item, itemPath: `/${section}/${item.id}`, listItems };
  }

  test('patches only the given fields', async () => {
    const { owner, item, itemPath, listItems } = await createOwnerWithItem();
    await owner.patch(itemPath, patch);
    expect(await listItems()).toEqual([{ ...item, ...patch }]);
  });

  test('deletes an item', async () => {
    const { owner, itemPath, listItems } = await createOwnerWithItem();
    await owner.delete(itemPath);
    expect(await listItems()).toEqual([]);
  });

  test('lets nobody else add, change or delete an item', async () => {
    const { owner, item, itemPath, listItems } = await createOwnerWithItem();
    await addSectionItem(stranger, section, { ownerId: owner.id });
    expect((await stranger.patch(itemPath, patch)).status).toBe(404);
    expect((await stranger.delete(itemPath)).status).toBe(404);
    expect(await listItems()).toEqual([item]);
  });
});

describe('rules on a whole item', () => {
  test.each([
    ['experience', { endYear: 2020 }, 'endYear'],
    ['measurements', { kind: 'pop_time' }, 'value'],
    ['measurements', { value: 680 }, 'value'],
    ['measurements', { measuredOn: '2024-02-30' }, 'measuredOn'],
    ['measurements', { measuredOn: '2099-01-01' }, 'measuredOn'],
    ['games', { startAt: '2027-03-14T02:30' }, 'startAt'],
  ] as const)(
    'refuse %s with %j, added or patched',
    async (section, fields, fieldName) => {
      const item = await addSectionItem(stranger, section);
      const expected = {
        status: 400,
        body: { fields: { [fieldName]: expect.any(String) } },
      };
      expect(
        await stranger.post(`/${section}`, buildSectionInput(section, fields)),
      ).toMatchObject(expected);
      expect(
        await stranger.patch(`/${section}/${item.id}`, fields),
      ).toMatchObject(expected);
    },
  );
});

test('the row limit holds under simultaneous requests', async () => {
  const owner = await createUser(server);
  const row = {
    ownerId: owner.id,
    kind: 'camp',
    name: 'Camp',
    year: 2024,
    notes: '',
  };
  await server.db
    .insertInto('trainings')
    .values(Array(LIMITS.resumeSectionRows - 1).fill(row))
    .execute();
  const responses = await Promise.all(
    [1, 2, 3].map(() => owner.post('/training', buildSectionInput('training'))),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test('the resume has the latest measurement of each kind', async () => {
  const owner = await createUser(server);
  const latest = await addSectionItem(owner, 'measurements', {
    value: 66,
    measuredOn: '2024-08-01',
  });
  await addSectionItem(owner, 'measurements');
  expect((await getResume(owner)).measurements).toEqual({
    items: [latest],
    totalCount: 2,
  });
});

describe('training suggestions', () => {
  async function attendEvent(fields: Record<string, unknown>, dayCount = 4) {
    const player = await createUser(server, { age: 15 });
    await joinEvent(player, await createEvent(server, stranger, fields));
    server.clock.advanceTime(dayCount * DAY_MS);
    return {
      player,
      suggestions: (await getResume(player)).trainingSuggestions,
    };
  }

  test('move an attended camp to the resume', async () => {
    const { player, suggestions } = await attendEvent({
      type: 'camp',
      title: 'Speed camp',
    });
    await player.post(`/training/suggestions/${suggestions[0].id}/accept`);
    expect(await getResume(player)).toMatchObject({
      training: { items: [{ kind: 'camp', name: 'Speed camp' }] },
      trainingSuggestions: [],
    });
  });

  test('name the instructor of a class', async () => {
    const { suggestions } = await attendEvent({ type: 'class' });
    expect(suggestions).toMatchObject([
      { kind: 'instructor', name: 'Dana Coach' },
    ]);
  });

  test('wait until the event has ended', async () => {
    expect((await attendEvent({ type: 'camp' }, 0)).suggestions).toEqual([]);
  });

  test('stay dismissed', async () => {
    const { player, suggestions } = await attendEvent({ type: 'camp' });
    await player.delete(`/training/suggestions/${suggestions[0].id}`);
    expect(await getResume(player)).toMatchObject({
      training: { items: [] },
      trainingSuggestions: [],
    });
  });

  test('are hidden from others', async () => {
    const { player } = await attendEvent({ type: 'camp' });
    expect((await getResume(player, stranger)).trainingSuggestions).toEqual([]);
  });
});
