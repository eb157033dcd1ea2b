import { Client } from 'pg';

import {
  getDatabaseUrl,
  runAdminQuery,
} from '../../../dev/server/databaseAdmin';
import { createServer } from '../../../server/app';
import {
  createTestDatabase,
  dropDatabases,
  getTemplateName,
  listDatabases,
  TEMPLATE_PREFIX,
} from './databases';
import { createTestDependencies, createTestPool } from './dependencies';

async function buildTemplateDatabase(templateName: string) {
  const database = await createTestDatabase('template0');
  const pool = createTestPool(database.url);
  try {
    const server = await createServer(
      createTestDependencies(pool, 'http://127.0.0.1'),
    );
    await server.close();
    // Each clone would otherwise rewrite every page of places that it reads, to set hint bits.
    await pool.query('vacuum freeze towns, town_aliases, zip_codes');
  } finally {
    await pool.end();
  }
  await runAdminQuery(
    `alter database ${database.name} rename to ${templateName}`,
  );
}

/** Builds the database that tests clone, unless an up-to-date one exists. Of suites that start together, one builds it. */
export default async function prepareTemplateDatabase() {
  const templateName = getTemplateName();
  const lockClient = new Client(getDatabaseUrl('postgres'));
  await lockClient.connect();
  try {
    await lockClient.query('select pg_advisory_lock(hashtext($1))', [
      TEMPLATE_PREFIX,
    ]);
    if (!(await listDatabases(TEMPLATE_PREFIX)).includes(templateName)) {
      await dropDatabases(TEMPLATE_PREFIX);
      await buildTemplateDatabase(templateName);
    }
  } finally {
    await lockClient.end();
  }
}
