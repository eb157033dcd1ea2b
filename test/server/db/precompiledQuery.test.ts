import { sql } from 'kysely';
import { Pool } from 'pg';
import { afterAll, expect, test, vi } from 'vitest';

import { getDatabaseUrl } from '../../../dev/server/databaseAdmin';
import { precompileQuery } from '../../../server/db/precompiledQuery';
import { createPreparedDatabase } from '../../../server/db/preparedDatabase';

const preparedDb = createPreparedDatabase(
  new Pool({ connectionString: getDatabaseUrl('postgres'), max: 1 }),
);
afterAll(() => preparedDb.destroy());

function buildGreeting(db, bind) {
  return db.selectNoFrom(sql`${'Hi '}::text || ${bind('name')}`.as('fullText'));
}

test('binds the values of each run', async () => {
  const selectGreeting = precompileQuery(buildGreeting);
  const results = await Promise.all(
    ['Maya', 'Luis'].map(name => selectGreeting(preparedDb, { name })),
  );
  expect(results.flat()).toEqual([
    { fullText: 'Hi Maya' },
    { fullText: 'Hi Luis' },
  ]);
});

test('binds an absent value as null', async () => {
  const selectGreeting = precompileQuery(buildGreeting);
  await selectGreeting(preparedDb, { name: 'Maya' });
  expect(await selectGreeting(preparedDb, {})).toEqual([{ fullText: null }]);
});

test('binds a value at each of its uses', async () => {
  const selectNames = precompileQuery((db, bind) =>
    db.selectNoFrom(
      sql`array[${bind('first')}::text, ${'and'}, ${bind('second')}, ${bind('first')}]`.as(
        'names',
      ),
    ),
  );
  expect(
    await selectNames(preparedDb, { first: 'Maya', second: 'Luis' }),
  ).toEqual([{ names: ['Maya', 'and', 'Luis', 'Maya'] }]);
});

test('builds the query once', async () => {
  const buildQuery = vi.fn(buildGreeting);
  const selectGreeting = precompileQuery(buildQuery);
  await selectGreeting(preparedDb, { name: 'Maya' });
  await selectGreeting(preparedDb, { name: 'Luis' });
  expect(buildQuery).toHaveBeenCalledOnce();
});
