import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table blocks (
      blocker_id uuid not null references users on delete cascade,
      blocked_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (blocker_id, blocked_id)
    );
    create index on blocks (blocked_id);

    create table blocked_pairs (
      user_id uuid not null references users on delete cascade,
      other_id uuid not null references users on delete cascade,
      blocker_id uuid not null,
      blocked_id uuid not null,
      primary key (user_id, other_id, blocker_id, blocked_id),
      foreign key (blocker_id, blocked_id) references blocks on delete cascade
    );
    create index on blocked_pairs (other_id, user_id);
    create index on blocked_pairs (blocker_id, blocked_id);

    create table circle_grants (
      minor_id uuid not null references users on delete cascade,
      member_id uuid not null references users on delete cascade,
      granted_at timestamptz not null,
      primary key (minor_id, member_id)
    );
    create index on circle_grants (member_id);

    create table circle_removals (
      minor_id uuid not null references users on delete cascade,
      member_id uuid not null references users on delete cascade,
      removed_at timestamptz not null,
      primary key (minor_id, member_id)
    );
    create index on circle_removals (member_id);

    create table reports (
      id uuid primary key default gen_random_uuid(),
      target_kind text not null,
      target_id uuid not null,
      source text not null,
      author_id uuid references users on delete set null,
      reporter_id uuid references users on delete set null,
      reason text not null,
      details text not null default '',
      author_name text not null,
      text text not null,
      image_key text,
      video_key text,
      is_resolved boolean not null default false,
      created_at timestamptz not null
    );
    create index on reports (is_resolved, created_at, id);
    create index on reports (target_id);
    create index on reports (author_id);
    create index on reports (reporter_id, created_at);

    create table moderation_actions (
      id bigint generated always as identity primary key,
      report_id uuid references reports on delete set null,
      author_id uuid references users on delete set null,
      moderator_id uuid references users on delete set null,
      action text not null,
      birth_year integer,
      created_at timestamptz not null
    );
    create index on moderation_actions (report_id);
    create index on moderation_actions (author_id);
    create index on moderation_actions (moderator_id);
  `.execute(db);
}
