import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table guardianships (
      minor_id uuid not null references users on delete cascade,
      guardian_id uuid not null references users on delete cascade,
      linked_at timestamptz not null,
      primary key (minor_id, guardian_id)
    );
    create index on guardianships (guardian_id);
  `.execute(db);
}
