import { describe, expect, test } from 'vitest';

import { LIMITS } from '@contract/limits';
import { requireSuccess } from '../support/apiClient';
import { addSectionItem, buildSectionInput } from '../support/people';
import { buildCalendar } from '../support/scheduleFiles';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser, type TestUser } from '../support/users';

const server = setUpTestServer({ now: '2027-01-08T12:00Z' });

const HEADER = 'Date,Time,Opponent\n';
const DOUBLEHEADER = `${HEADER}4/17/2027,4pm,Storm\n4/17/2027,6pm,Storm`;

function previewFile(user: TestUser, file: string) {
  return user.post('/games/import', Buffer.from(file), {
    'content-type': 'text/csv',
  });
}

async function importFile(user: TestUser, file: string) {
  const preview = await requireSuccess(previewFile(user, file));
  await requireSuccess(user.post('/games/batch', { games: preview.items }));
  return preview;
}

async function listGames(user: TestUser) {
  return (await user.get('/games')).body.items;
}

describe('the preview', () => {
  test('saves nothing', async () => {
    const user = await createUser(server);
    expect((await previewFile(user, DOUBLEHEADER)).body.items).toHaveLength(2);
    expect(await listGames(user)).toEqual([]);
  });

  test('names the line and the cause of an unreadable row', async () => {
    const { body } = await previewFile(
      await createUser(server),
      `Spring\n\n${HEADER}\nsoon,4pm,Storm`,
    );
    expect(body.problems).toMatchObject([
      {
        row: 5,
        code: 'unreadable_date',
        message: '“soon” isn’t a date we can read.',
      },
    ]);
  });

  test.each([
    [LIMITS.scheduleFileGames, 200],
    [LIMITS.scheduleFileGames + 1, 413],
  ])('answers %i games with %i', async (gameCount, status) => {
    const file = HEADER + '2027-04-17,4pm,Storm\n'.repeat(gameCount);
    expect((await previewFile(await createUser(server), file)).status).toBe(
      status,
    );
  });

  test.each([
    [LIMITS.scheduleFileBytes, 200],
    [LIMITS.scheduleFileBytes + 1, 413],
  ])('answers %i bytes with %i', async (byteCount, status) => {
    const file = DOUBLEHEADER.padEnd(byteCount, '\n');
    expect((await previewFile(await createUser(server), file)).status).toBe(
      status,
    );
  });
});

describe('a second import', () => {
  test('adds no duplicates', async () => {
    const user = await createUser(server);
    await importFile(user, DOUBLEHEADER);
    const { items } = await importFile(user, DOUBLEHEADER.toUpperCase());
    expect(items).toMatchObject([{ status: 'saved' }, { status: 'saved' }]);
    expect(await listGames(user)).toHaveLength(2);
  });

  test('moves a rescheduled calendar event', async () => {
    const user = await createUser(server);
    for (const start of ['20270410T160000', '20270412T180000']) {
      await importFile(
        user,
        buildCalendar([['UID:1', 'SUMMARY:vs. Storm', `DTSTART:${start}`]]),
      );
    }
    expect(await listGames(user)).toMatchObject([
      { startLocal: '2027-04-12T18:00' },
    ]);
  });

  test('fills in the time of a game that had none', async () => {
    const user = await createUser(server);
    await addSectionItem(user, 'games', {
      opponent: 'Storm',
      startAt: '2027-04-17',
    });
    await importFile(user, DOUBLEHEADER);
    expect(await listGames(user)).toMatchObject([
      { startLocal: '2027-04-17T16:00' },
      { startLocal: '2027-04-17T18:00' },
    ]);
  });

  test('does not ask again about a corrected row', async () => {
    const user = await createUser(server);
    const file = `${HEADER}4/17/2027,7:30,Storm`;
    const [{ draft, importKey }] = (await previewFile(user, file)).body
      .problems;
    await user.post('/games/batch', {
      games: [{ ...draft, importKey, startAt: '2027-04-17T19:30' }],
    });
    expect((await previewFile(user, file)).body).toMatchObject({
      items: [{ status: 'saved', startLocal: '2027-04-17T19:30' }],
      problems: [],
    });
  });

  test('keeps an edit made since the first import', async () => {
    const user = await createUser(server);
    await importFile(user, DOUBLEHEADER);
    const [{ id }] = await listGames(user);
    await user.patch(`/games/${id}`, { startAt: '2027-04-17T15:00' });
    await importFile(user, DOUBLEHEADER);
    expect(await listGames(user)).toMatchObject([
      { startLocal: '2027-04-17T15:00' },
      { startLocal: '2027-04-17T18:00' },
    ]);
  });
});

describe('a rescheduled CSV row', () => {
  const HAWKS = '4/10/2027,4pm,Hawks';
  const STORM = '4/17/2027,4pm,Storm';

  async function previewSecondFile(firstRows: string[], secondRows: string[]) {
    const user = await createUser(server);
    await importFile(user, HEADER + firstRows.join('\n'));
    return requireSuccess(previewFile(user, HEADER + secondRows.join('\n')));
  }

  test('moves its game', async () => {
    const user = await createUser(server);
    await importFile(user, `${HEADER}${HAWKS}\n${STORM}`);
    await importFile(user, `${HEADER}${HAWKS}\n4/24/2027,6pm,Storm`);
    expect(await listGames(user)).toMatchObject([
      { opponent: 'Hawks' },
      { opponent: 'Storm', startLocal: '2027-04-24T18:00' },
    ]);
  });

  test('is paired with the game of its own day first', async () => {
    const { items } = await previewSecondFile(
      [STORM, '4/24/2027,4pm,Storm', HAWKS],
      ['4/17/2027,5pm,Storm', '4/18/2027,4pm,Storm', HAWKS],
    );
    expect(items.slice(0, 2)).toMatchObject([
      { status: 'changed', movedFrom: [{ startLocal: '2027-04-17T16:00' }] },
      { status: 'changed', movedFrom: [{ startLocal: '2027-04-24T16:00' }] },
    ]);
  });

  test.each([
    [
      'either of two games may have moved',
      [STORM, '4/18/2027,4pm,Storm', HAWKS],
      [HAWKS],
    ],
    [
      'either of two rows may be the moved game',
      [STORM, HAWKS],
      ['4/25/2027,4pm,Storm', HAWKS],
    ],
    ['the file may be another schedule', [STORM, HAWKS], []],
  ])('is ambiguous if %s', async (_label, firstRows, otherRows) => {
    const { items } = await previewSecondFile(firstRows, [
      '4/24/2027,4pm,Storm',
      ...otherRows,
    ]);
    expect(items[0]).toMatchObject({ status: 'ambiguous', replacesId: null });
  });

  test.each([
    ['the file still lists', STORM, [STORM]],
    ['was played before the file begins', '2027-01-02,4pm,Storm', []],
  ])('is not paired with a game that %s', async (_label, row, otherRows) => {
    const { items } = await previewSecondFile(
      [row],
      ['3/24/2027,4pm,Storm', ...otherRows],
    );
    expect(items[0]).toMatchObject({ status: 'new', movedFrom: [] });
  });

  test('names its game even if its time needs correcting', async () => {
    const { problems } = await previewSecondFile(
      [STORM],
      ['4/24/2027,7:30,Storm'],
    );
    expect(problems).toMatchObject([
      { movedFrom: [{ startLocal: '2027-04-17T16:00' }] },
    ]);
  });
});

describe('POST /games/batch', () => {
  test('saves nothing if one game is invalid', async () => {
    const user = await createUser(server);
    const games = [
      buildSectionInput('games'),
      buildSectionInput('games', { startAt: '2027-02-30T16:00' }),
    ];
    expect((await user.post('/games/batch', { games })).status).toBe(400);
    expect(await listGames(user)).toEqual([]);
  });

  test('cannot replace the game of another user', async () => {
    const [owner, stranger] = await Promise.all([
      createUser(server),
      createUser(server),
    ]);
    const game = await addSectionItem(owner, 'games');
    await stranger.post('/games/batch', {
      games: [buildSectionInput('games', { replacesId: game.id })],
    });
    expect(await listGames(owner)).toEqual([game]);
  });
});
