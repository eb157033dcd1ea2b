import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  getDatabaseUrl,
  runAdminQuery,
} from '../../../dev/server/databaseAdmin';

const TEMPLATE_SOURCE_DIRECTORIES = ['server/db/migrations', 'server/places'];

function hashText(text: string) {
  return createHash('sha1').update(text).digest('hex').slice(0, 10);
}

/** Differs between checkouts, so that they can share a PostgreSQL server. */
export const TEMPLATE_PREFIX = `full_nine_template_${hashText(process.cwd())}`;

/** Changes whenever the source of the schema or of the place index does. */
export function getTemplateName() {
  const sources = TEMPLATE_SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, { recursive: true, withFileTypes: true }),
  )
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(join(entry.parentPath, entry.name), 'utf8'));
  return `${TEMPLATE_PREFIX}_${hashText(sources.join())}`;
}

export async function dropDatabase(name: string) {
  await runAdminQuery(`drop database if exists ${name} with (force)`);
}

export async function listDatabases(prefix: string): Promise<string[]> {
  const { rows } = await runAdminQuery(
    'select datname from pg_database where starts_with(datname, $1)',
    [prefix],
  );
  return rows.map(row => row.datname);
}

export async function dropDatabases(prefix: string) {
  await Promise.all((await listDatabases(prefix)).map(dropDatabase));
}

export function generateDatabaseName() {
  return `full_nine_test_${randomBytes(6).toString('hex')}`;
}

export async function cloneDatabase(
  name: string,
  templateName = getTemplateName(),
) {
  await runAdminQuery(`create database ${name} template ${templateName}`);
  // No test crashes PostgreSQL itself, so commits need not wait for the disk.
  await runAdminQuery(`alter database ${name} set synchronous_commit = off`);
}

/** Clones the migrated template, or `templateName` if given. */
export async function createTestDatabase(templateName?: string) {
  const name = generateDatabaseName();
  await cloneDatabase(name, templateName);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
