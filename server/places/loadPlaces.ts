import { sql } from 'kysely';

import type { Database, Transaction } from '../db/database';
import { acquireAdvisoryLock } from '../db/locks';
import { buildPlaceIndex, type PlaceIndex } from './dataset/placeIndex';

const COLUMN_TYPES: Record<string, string> = {
  id: 'integer',
  townId: 'integer',
  population: 'integer',
  lat: 'float8',
  lng: 'float8',
  areaWeight: 'real',
};

/** Sends each column as one array, since a statement takes at most 65,535 parameters. */
async function insertRows(
  transaction: Transaction,
  table: keyof PlaceIndex,
  rows: object[],
): Promise<void> {
  const columns = Object.keys(rows[0]);
  const arrays = columns.map(column => {
    const values = rows.map(row => row[column as keyof typeof row]);
    return sql`${values}::${sql.raw(COLUMN_TYPES[column] ?? 'text')}[]`;
  });
  await sql`
    insert into ${sql.table(table)} (${sql.join(columns.map(sql.ref))})
    select * from unnest(${sql.join(arrays)})`.execute(transaction);
  await sql`analyze ${sql.table(table)}`.execute(transaction);
}

/** Fills the place index if it is empty. Of servers that start together, one loads and the others wait. */
export async function loadPlaces(db: Database): Promise<void> {
  await db.transaction().execute(async transaction => {
    await acquireAdvisoryLock(transaction, 'load_places');
    const anyTown = await transaction
      .selectFrom('towns')
      .select('id')
      .limit(1)
      .executeTakeFirst();
    if (anyTown) {
      return;
    }
    const placeIndex = await buildPlaceIndex();
    await insertRows(transaction, 'regions', placeIndex.regions);
    await insertRows(transaction, 'towns', placeIndex.towns);
    await insertRows(transaction, 'townAliases', placeIndex.townAliases);
    await insertRows(transaction, 'zipCodes', placeIndex.zipCodes);
  });
}
