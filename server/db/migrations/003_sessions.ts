import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table sessions (
      id uuid primary key default gen_random_uuid(),
      token_hash text not null unique,
      account_id uuid not null references accounts on delete cascade,
      user_id uuid references users on delete cascade,
      parent_session_id uuid references sessions on delete cascade,
      push_token text,
      created_at timestamptz not null,
      last_used_at timestamptz not null
    );
    create index on sessions (account_id);
    create index on sessions (user_id);
    create index on sessions (parent_session_id)
      where parent_session_id is not null;
    create unique index on sessions (push_token) where push_token is not null;

    -- A trigger also covers the deletes that cascade from a profile or account.
    create function notify_session_ended() returns trigger as $$
      begin
        perform pg_notify('session_ended', old.id::text);
        return null;
      end
    $$ language plpgsql;
    create trigger session_ended after delete on sessions
      for each row execute function notify_session_ended();
  `.execute(db);
}
