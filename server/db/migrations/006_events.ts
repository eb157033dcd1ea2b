import { sql, type Kysely } from 'kysely';

const ALERT_INDEX = sql`on users (get_grid_cell(home_lat, home_lng), alert_radius_km)
  include (home_lat, home_lng, id, inbox_cell, manager_id, birth_year, alert_age_min,
    alert_age_max, role, alert_class, sports, alert_types)
  where suspended_at is null and alert_types <> '{}'`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Number of the half-degree cell that holds a point. See server/events/grid.ts.
    create function get_grid_cell(lat float8, lng float8) returns integer
      language sql immutable parallel safe
      return (floor(lat * 2)::integer + 180) * 720 + (floor(lng * 2)::integer + 360) % 720;

    create table events (
      id uuid primary key default gen_random_uuid(),
      host_id uuid not null references users on delete cascade,
      child_id uuid references users on delete cascade,
      type text not null,
      sport text not null,
      title text not null,
      description text not null default '',
      start_at timestamptz not null,
      end_at timestamptz not null,
      time_zone text not null,
      place_name text not null,
      address text,
      lat float8 not null,
      lng float8 not null,
      age_min integer not null,
      age_max integer not null,
      class_level text not null default 'Open',
      level text,
      pitch_style text,
      position text,
      fee_note text,
      capacity integer,
      requires_approval boolean not null default false,
      is_filled boolean not null default false,
      attendee_count integer not null default 0,
      waitlist_count integer not null default 0,
      last_tryout_number integer not null default 0,
      series_id uuid,
      series_index integer not null default 0,
      series_date_count integer not null default 1,
      is_reminder_pending boolean not null default false,
      revision integer not null default 0,
      idempotency_key_hash text,
      request_hash text,
      cancelled_at timestamptz,
      created_at timestamptz not null,
      check (start_at < end_at),
      check (age_min <= age_max),
      check (attendee_count >= 0 and waitlist_count >= 0),
      check (attendee_count <= capacity)
    ) with (fillfactor = 90);
    create index on events (host_id, end_at);
    create index on events (child_id) where child_id is not null;
    create index on events (series_id, series_index) where series_id is not null;
    create unique index on events (host_id, idempotency_key_hash)
      where idempotency_key_hash is not null;
    create index on events (start_at) where is_reminder_pending;

    -- Joins never write here, so its pages stay all-visible for index-only scans.
    create table event_listings (
      event_id uuid primary key references events on delete cascade,
      host_id uuid not null,
      start_at timestamptz not null,
      end_at timestamptz not null,
      listed_from timestamptz,
      lat float8 not null,
      lng float8 not null,
      cell integer not null generated always as (get_grid_cell(lat, lng)) stored,
      age_min smallint not null,
      age_max smallint not null,
      type text not null,
      sport text not null,
      class_level text not null,
      level text,
      pitch_style text,
      position text
    ) with (
      autovacuum_vacuum_scale_factor = 0.01,
      autovacuum_vacuum_insert_scale_factor = 0.01
    );
    -- The ages are key columns, so that the index rejects a row without decoding it.
    create index event_listings_search on event_listings (cell, start_at, event_id, age_min, age_max)
      include (host_id, end_at, listed_from, lat, lng,
        type, sport, class_level, level, pitch_style, position);
    create index event_listings_type_search on event_listings (cell, type, start_at, event_id, age_min, age_max)
      include (host_id, end_at, listed_from, lat, lng,
        sport, class_level, level, pitch_style, position);
    create index on event_listings (host_id, start_at, event_id);

    create index users_baseball_alerts ${ALERT_INDEX} and 'baseball' = any(sports);
    create index users_softball_alerts ${ALERT_INDEX} and 'softball' = any(sports);

    create sequence attendance_queue_numbers;
    create table attendances (
      event_id uuid not null references events on delete cascade,
      user_id uuid not null references users on delete cascade,
      status text not null,
      queue_number bigint not null default nextval('attendance_queue_numbers'),
      tryout_number integer,
      is_checked_in boolean not null default false,
      is_accepted boolean not null default false,
      requested_at timestamptz not null,
      primary key (user_id, event_id)
    );
    create index on attendances (event_id, status, queue_number) include (user_id);
  `.execute(db);
}
