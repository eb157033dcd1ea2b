import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The cell of a user's first home. It never changes, and it leads the key of their
    -- notifications, so that one event's alerts are written to a few adjacent index pages.
    create function set_inbox_cell() returns trigger as $$
      begin
        new.inbox_cell := get_grid_cell(new.home_lat, new.home_lng);
        return new;
      end
    $$ language plpgsql;
    create trigger set_inbox_cell before insert on users
      for each row when (new.inbox_cell is null) execute function set_inbox_cell();

    -- The gap after each value lets one value number all the alerts of an event.
    create sequence notification_ids increment by 1000000;

    -- user_id has no foreign key. deleteUserNotifications replaces the cascade.
    create table notifications (
      id bigint not null default nextval('notification_ids'),
      created_at timestamptz not null,
      user_id uuid not null,
      target_id uuid not null,
      actor_id uuid,
      minor_id uuid,
      inbox_cell integer not null,
      is_read boolean not null default false,
      kind text not null,
      event_title text,
      details jsonb
    ) partition by list (kind);

    -- One event can alert thousands, and a foreign key fires a trigger even for a null.
    create table nearby_alerts partition of notifications (
      primary key (inbox_cell, user_id, id),
      unique (target_id, user_id),
      check (actor_id is null and minor_id is null)
    ) for values in ('nearby_event');

    create table direct_notifications partition of notifications (
      primary key (inbox_cell, user_id, id),
      foreign key (actor_id) references users on delete set null,
      foreign key (minor_id) references users on delete cascade
    ) default;
    create index on direct_notifications (actor_id) where actor_id is not null;
    create index on direct_notifications (minor_id) where minor_id is not null;

    create table notification_read_marks (
      user_id uuid primary key references users on delete cascade,
      through_id bigint not null
    );

    create table notification_mails (
      user_id uuid not null references users on delete cascade,
      mail_key text not null,
      kind text not null,
      is_sent boolean not null default false,
      created_at timestamptz not null,
      primary key (user_id, mail_key)
    );
  `.execute(db);
}
