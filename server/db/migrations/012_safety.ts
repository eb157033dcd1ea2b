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
    create index on blocked_pairs (other_id);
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
  `.execute(db);
}
