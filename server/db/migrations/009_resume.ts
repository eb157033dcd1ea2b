import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table experiences (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
      kind text not null,
      organization text not null,
      role_or_position text not null,
      start_year integer not null,
      end_year integer,
      notes text not null
    );
    create index on experiences (owner_id);

    create table games (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
      opponent text not null,
      start_at timestamptz not null,
      has_time boolean not null,
      day_end_at timestamptz not null,
      time_zone text not null,
      place_name text not null,
      lat float8,
      lng float8,
      home_away text not null,
      import_key text
    );
    create unique index games_identity on games (owner_id, start_at, has_time, lower(opponent));

    create table trainings (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
      kind text not null,
      name text not null,
      year integer not null,
      notes text not null
    );
    create index on trainings (owner_id);

    create table closed_training_suggestions (
      owner_id uuid not null references users on delete cascade,
      suggestion_id uuid not null,
      primary key (owner_id, suggestion_id)
    );

    create table measurements (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid not null references users on delete cascade,
      kind text not null,
      value float8 not null,
      measured_on text not null,
      measured_by text not null
    );
    create index on measurements (owner_id);
  `.execute(db);
}
