import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table resume_links (
      owner_id uuid primary key references users on delete cascade,
      token text not null unique,
      show_school boolean not null default false,
      show_schedule boolean not null default false,
      show_contact boolean not null default false,
      approving_guardian_id uuid references users on delete set null,
      view_count integer not null default 0,
      created_at timestamptz not null
    );
    create index on resume_links (approving_guardian_id)
      where approving_guardian_id is not null;

    create table calendar_feeds (
      account_id uuid primary key references accounts on delete cascade,
      token text not null unique,
      created_at timestamptz not null
    );
  `.execute(db);
}
