import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table regions (
      search_key text collate "C" not null,
      code text not null,
      primary key (search_key, code)
    );
    create index on regions (reverse(search_key));

    create table towns (
      lat float8 not null,
      lng float8 not null,
      id integer primary key,
      population integer not null,
      area_weight real not null,
      name text not null,
      search_key text collate "C" not null,
      region_code text not null
    );
    create index on towns (search_key);
    create index on towns (reverse(search_key));
    create index on towns (floor(lat), floor(lng));

    create table town_aliases (
      town_id integer not null,
      search_key text collate "C" not null
    );
    create index on town_aliases (search_key);
    create index on town_aliases (reverse(search_key));

    create table zip_codes (
      lat float8 not null,
      lng float8 not null,
      town_id integer not null,
      area_weight real not null,
      code text collate "C" primary key
    );
    create index on zip_codes (floor(lat), floor(lng));

    create table venues (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
      name text not null,
      address text,
      town_name text not null,
      search_text text not null,
      lat float8 not null,
      lng float8 not null,
      is_public boolean not null,
      saved_at timestamptz not null,
      unique (owner_id, name, town_name)
    );
    create index on venues (floor(lat), floor(lng)) where is_public;
  `.execute(db);
}
