import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table events (
      id uuid primary key default gen_random_uuid(),
      host_id uuid not null references users on delete cascade,
      type text not null,
      title text not null,
      start_at timestamptz not null,
      end_at timestamptz not null,
      time_zone text not null,
      place_name text not null,
      lat float8 not null,
      lng float8 not null,
      capacity integer,
      attendee_count integer not null default 0,
      cancelled_at timestamptz,
      created_at timestamptz not null
    );
    create index on events (host_id, end_at);

    create table attendances (
      event_id uuid not null references events on delete cascade,
      user_id uuid not null references users on delete cascade,
      status text not null,
      requested_at timestamptz not null,
      primary key (event_id, user_id)
    );
    create index on attendances (user_id);
  `.execute(db);
}
