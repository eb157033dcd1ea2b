import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table uploads (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
      size_bytes integer not null,
      created_at timestamptz not null
    );
    create index on uploads (owner_id);

    create table highlights (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
      media_asset_id uuid not null unique,
      title text not null,
      video_key text not null,
      thumb_key text not null,
      duration_sec integer not null,
      processing boolean not null,
      created_at timestamptz not null
    );
    create index on highlights (owner_id, created_at, id);
  `.execute(db);
}
