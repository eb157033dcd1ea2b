import { sql, type Kysely } from 'kysely';

const SEARCH_COLUMNS = sql`town_lat, town_lng, id, open_to_sub, search_name, role, sports, positions,
  birth_year, class_level, manager_id, suspended_at, bats, throws, level, pitch_style`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists unaccent;
    create extension if not exists btree_gin;

    -- Lowercase words without accents, apostrophes or periods, each preceded by a space.
    create function fold_name(name text) returns text immutable parallel safe
      return regexp_replace(
        ' ' || translate(lower(unaccent('unaccent'::regdictionary, name)), '''."', ''),
        '[[:space:],()/-]+', ' ', 'g');

    create table users (
      id uuid primary key default gen_random_uuid(),
      account_id uuid unique references accounts on delete cascade,
      manager_id uuid references users on delete cascade,
      display_name text not null,
      search_name text not null generated always as (fold_name(display_name)) stored,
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
      -- The town's center, offset by up to 2 m from the id alone, so that a
      -- nearest-first index scan does not have to sort a whole town to break ties.
      search_point point not null generated always as (
        point(town_lng + uuid_hash(id) * 1e-14::float8, town_lat + hashtext(id::text) * 1e-14::float8)) stored,
      inbox_cell integer not null,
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
      bats text,
      throws text,
      level text,
      pitch_style text,
      bio text not null default '',
      contact_email text,
      contact_phone text,
      contact_visible boolean not null default false,
      graduation_year integer,
      school text,
      height_inches integer,
      weight_pounds integer,
      gpa float8,
      suspended_at timestamptz,
      created_at timestamptz not null,
      check ((account_id is null) <> (manager_id is null))
    );
    create index on users (manager_id) where manager_id is not null;
    -- One GIN index intersects several filters faster than a bitmap for each.
    create index users_filters on users using gin
      (search_name gin_trgm_ops, role, sports, positions, class_level, bats, throws, level, pitch_style);
    -- A search with many matches reads thousands of the nearest users, without reading the table.
    create index users_nearest on users using gist (search_point) include (${SEARCH_COLUMNS});
    create index users_nearest_subs on users using gist (search_point) include (${SEARCH_COLUMNS})
      where open_to_sub;
    create index users_nearest_non_players on users using gist (search_point) include (${SEARCH_COLUMNS})
      where role <> 'player';
    create index on users using gist (search_point) where search_name ~ '[^a-z0-9 ]';
    create index on users (town_lat, town_lng);
    -- A class of young players is mostly children whom the viewer may not see, so they are skipped without reading the table.
    create index users_class_search
      on users (class_level, open_to_sub, (sports @> '{baseball}'), (sports @> '{softball}'))
      include (search_point, town_lat, town_lng, suspended_at, id, manager_id, birth_year,
        role, sports, positions, bats, throws, level, pitch_style, search_name)
      where class_level is not null;

    create table follows (
      follower_id uuid not null references users on delete cascade,
      followee_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      -- False if the follower is known not to be a child.
      may_be_child boolean not null default true,
      primary key (follower_id, followee_id),
      check (follower_id <> followee_id)
    );
    create index on follows (followee_id, created_at, follower_id);
    create index on follows (follower_id, created_at, followee_id);
    create index on follows (followee_id, follower_id) where may_be_child;

    -- Outlives an unfollow, so that following again does not notify again.
    create table notified_follows (
      follower_id uuid not null references users on delete cascade,
      followee_id uuid not null references users on delete cascade,
      primary key (follower_id, followee_id)
    );
    create index on notified_follows (followee_id);

    -- Separate from users, so that a follow does not rewrite a row that searches and alerts read.
    create table follow_counts (
      user_id uuid primary key references users on delete cascade,
      follower_count integer not null,
      following_count integer not null
    );

    -- Triggers also cover the deletes that cascade from a profile.
    -- Counts are locked in id order, so that opposite follows cannot deadlock.
    create function update_follow_counts() returns trigger as $$
      declare
        step integer := case tg_op when 'INSERT' then 1 else -1 end;
      begin
        insert into follow_counts as counts
        select delta.user_id, sum(delta.follower_count), sum(delta.following_count)
        from changed_follows,
          lateral (values (followee_id, step, 0), (follower_id, 0, step))
            as delta (user_id, follower_count, following_count)
        group by delta.user_id
        having exists (select from users where users.id = delta.user_id)
        order by delta.user_id
        on conflict (user_id) do update set
          follower_count = counts.follower_count + excluded.follower_count,
          following_count = counts.following_count + excluded.following_count;
        return null;
      end
    $$ language plpgsql;
    create trigger follows_inserted after insert on follows
      referencing new table as changed_follows
      for each statement execute function update_follow_counts();
    create trigger follows_deleted after delete on follows
      referencing old table as changed_follows
      for each statement execute function update_follow_counts();
  `.execute(db);
}
