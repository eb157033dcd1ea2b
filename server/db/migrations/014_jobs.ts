import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table job_heartbeats (
      worker_pool_id text primary key,
      recorded_at timestamptz not null
    );
  `.execute(db);
}
