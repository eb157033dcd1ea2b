import { sql } from 'kysely';
import { Pool } from 'pg';
import { afterAll, expect, test } from 'vitest';

import { getDatabaseUrl } from '../../../dev/server/databaseAdmin';
import { createDatabase } from '../../../server/db/database';
import { createPreparedDatabase } from '../../../server/db/preparedDatabase';

const pool = new Pool({ connectionString: getDatabaseUrl('postgres'), max: 1 });
const preparedDb = createPreparedDatabase(pool);
afterAll(() => pool.end());

test('returns the same rows as an unprepared query', async () => {
  const query = sql`
    select number as row_number, null as fee_note, array['a_b'] as alert_types,
      json_build_object('nested_key', number) as details,
      timestamptz '2027-07-10 09:00:00.123456-04' as last_used_at
    from generate_series(1, 2) as number`;
  const expected = await query.execute(createDatabase(pool));
  expect(await query.execute(preparedDb)).toStrictEqual(expected);
});

test('prepares a repeated statement once', async () => {
  await sql`select ${1}::integer as repeated`.execute(preparedDb);
  await sql`select ${2}::integer as repeated`.execute(preparedDb);
  const { rowCount } = await pool.query(
    `select from pg_prepared_statements where statement like '% repeated'`,
  );
  expect(rowCount).toBe(1);
});
