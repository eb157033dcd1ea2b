import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      account_id uuid unique references accounts on delete cascade,
      manager_id uuid references users on delete cascade,
      display_name text not null,
      role text not null,
      sports text[] not null,
      birth_year integer,
      class_level text,
      color text not null,
      avatar_key text,
      home_lat float8 not null,
      home_lng float8 not null,
      home_time_zone text not null,
      home_place text not null,
      town_lat float8 not null,
      town_lng float8 not null,
      distance_unit text not null,
      alert_radius_km integer not null,
      alert_types text[] not null,
      alert_age_min integer,
      alert_age_max integer,
      alert_class text,
      muted_topics text[] not null default '{}',
      mail_urgent boolean not null default true,
      mail_nearby boolean not null default false,
      positions text[] not null default '{}',
      open_to_sub boolean not null default false,
      suspended_at timestamptz,
      created_at timestamptz not null,
      check ((account_id is null) <> (manager_id is null))
    );
    create index on users (manager_id) where manager_id is not null;

    create table follows (
      follower_id uuid not null references users on delete cascade,
      followee_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (follower_id, followee_id),
      check (follower_id <> followee_id)
    );
    create index on follows (followee_id, created_at, follower_id);
  `.execute(db);
}
