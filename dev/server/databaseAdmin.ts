import { userInfo } from 'node:os';
import { Client, type QueryResult } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/full_nine_dev';

/** DATABASE_URL or its default, as the OS user unless it names one. `databaseName` replaces its database. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (databaseName) {
    url.pathname = databaseName;
  }
  return url.href;
}

/** Runs `text` on the maintenance database, as CREATE and DROP DATABASE require. */
export async function runAdminQuery(
  text: string,
  values?: unknown[],
): Promise<QueryResult> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}
