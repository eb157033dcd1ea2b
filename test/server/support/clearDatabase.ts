import type { Pool } from 'pg';

/** The tables that have rows in the template database. */
const STATIC_TABLES = [
  'kysely_migration',
  'kysely_migration_lock',
  'regions',
  'towns',
  'town_aliases',
  'zip_codes',
];

/** Deletes every job that no worker has locked. */
export async function deleteJobs(pool: Pool) {
  await pool.query(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
}

/** Leaves only the template's rows, which is much faster than cloning it again. No job may be running. */
export async function clearDatabase(pool: Pool) {
  // Deleting an account cascades, and its triggers write to other tables.
  const { rows } = await pool.query(
    `select format('delete from %I', tablename) as statement from pg_tables
     where schemaname = 'public' and tablename <> all($1)
     order by tablename <> 'accounts'`,
    [STATIC_TABLES],
  );
  await pool.query(rows.map(row => row.statement).join(';'));
  await pool.query(
    'select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs))',
  );
  await deleteJobs(pool);
}
