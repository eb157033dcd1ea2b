import {
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  type UnknownRow,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import {
  TypeOverrides,
  types,
  type Pool,
  type PoolClient,
  type QueryResult,
} from 'pg';

import { hashText } from '../hashText';
import { camelCasePlugin, type Database } from './database';

const MAX_CACHED_STATEMENTS = 1000;

type RowBuilder = (values: unknown[]) => UnknownRow;

interface Statement {
  name: string;
  /** Created from the columns of the statement's first result. */
  buildRow?: RowBuilder;
}

const statementsByText = new LRUCache<string, Statement>({
  max: MAX_CACHED_STATEMENTS,
  memoMethod: text => ({ name: hashText(text) }),
});

const typeParsers = new TypeOverrides();
// pg's own parser is slower, to support infinity and years before 100, which no column holds.
typeParsers.setTypeParser(
  types.builtins.TIMESTAMPTZ,
  (text: string) => new Date(text),
);

function toCamelCase(columnName: string): string {
  return columnName.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
}

/** Each row starts as a copy of one template. V8 stores a wide object as a slow hash table if it gains its keys one by one. */
function createRowBuilder(columnNames: string[]): RowBuilder {
  const keys = columnNames.map(toCamelCase);
  const template = Object.fromEntries(keys.map(key => [key, null]));
  return values => {
    const row: UnknownRow = { ...template };
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row;
  };
}

async function runPreparedQuery(
  client: PoolClient,
  text: string,
  values: unknown[],
): Promise<Pick<QueryResult, 'command' | 'rowCount' | 'rows'>> {
  const statement = statementsByText.memo(text);
  const { command, rowCount, fields, rows } = await client.query({
    name: statement.name,
    text,
    values,
    rowMode: 'array',
    types: typeParsers,
  });
  statement.buildRow ??= createRowBuilder(fields.map(field => field.name));
  return { command, rowCount, rows: rows.map(statement.buildRow) };
}

/**
 * Runs each query as a prepared statement, which a connection parses once.
 * Builds each row once, with camelCase keys, where pg and the plugin would each build it.
 */
export function createPreparedDatabase(pool: Pool): Database {
  const preparingPool: PostgresPool = {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const runQuery = (text: string, values: unknown[]) =>
        runPreparedQuery(client, text, values);
      return {
        query: runQuery as unknown as PostgresPoolClient['query'],
        release: isDiscarded => client.release(isDiscarded),
      };
    },
  };
  return new Kysely({
    dialect: new PostgresDialect({ pool: preparingPool }),
    plugins: [
      {
        transformQuery: query => camelCasePlugin.transformQuery(query),
        transformResult: async ({ result }) => result,
      },
    ],
  });
}
