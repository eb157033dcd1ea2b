import { runAdminQuery } from '../../../dev/server/databaseAdmin';
import { createServer } from '../../../server/app';
import {
  createTestDatabase,
  dropDatabase,
  getTemplateName,
  TEMPLATE_PREFIX,
} from './databases';
import { createTestDependencies } from './dependencies';

/** Builds the database that tests clone, unless an up-to-date one exists. */
export default async function prepareTemplateDatabase() {
  const templateName = getTemplateName();
  const { rows } = await runAdminQuery(
    'select datname from pg_database where starts_with(datname, $1)',
    [TEMPLATE_PREFIX],
  );
  if (rows.some(row => row.datname === templateName)) {
    return;
  }
  for (const { datname } of rows) {
    await dropDatabase(datname);
  }
  const database = await createTestDatabase('template0');
  const dependencies = createTestDependencies(database.url, 'http://127.0.0.1');
  try {
    const server = await createServer(dependencies);
    await server.close();
  } finally {
    await dependencies.pool.end();
  }
  await runAdminQuery(
    `alter database ${database.name} rename to ${templateName}`,
  );
}
