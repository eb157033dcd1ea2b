import {
  sql,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
} from 'kysely';

import type { Database } from './database';
import type { Tables } from './tables';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, '_$&').toLowerCase();
}

/**
 * Like `insertInto(table).values(rows)`, but sends `rows` as one JSON parameter:
 * a parameter for each value is slow to compile and to parse. The first row sets
 * the columns, and a value that a later row lacks is null.
 */
export function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const columns = Object.keys(rows[0]) as (keyof Tables[Table] & string)[];
  const columnNames = columns.map(toSnakeCase);
  const records = rows.map((row: Record<string, unknown>) => {
    const record: Record<string, unknown> = {};
    columns.forEach((column, index) => {
      record[columnNames[index]] = row[column];
    });
    return record;
  });
  return db
    .insertInto(table)
    .columns(columns)
    .expression(
      sql`select ${sql.join(columnNames.map(name => sql.ref(name)))}
        from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`,
    );
}
