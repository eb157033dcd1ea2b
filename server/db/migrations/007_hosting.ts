import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table invitations (
      event_id uuid not null references events on delete cascade,
      invitee_id uuid not null references users on delete cascade,
      is_declined boolean not null default false,
      created_at timestamptz not null,
      primary key (event_id, invitee_id)
    );
    create index on invitations (invitee_id, created_at);

    create table announcements (
      id uuid primary key default gen_random_uuid(),
      event_id uuid not null references events on delete cascade,
      text text not null,
      created_at timestamptz not null
    );
    create index on announcements (event_id, created_at, id);

    create index users_open_to_sub on users (get_grid_cell(town_lat, town_lng), birth_year)
      include (town_lat, town_lng, id, search_point, role, sports, class_level, positions,
        level, pitch_style, home_place, manager_id, suspended_at)
      where open_to_sub;
  `.execute(db);
}
