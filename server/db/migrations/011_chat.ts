import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Each message updates these two tables. Free space in the page keeps those updates heap-only.
    create table conversations (
      id uuid primary key default gen_random_uuid(),
      first_id uuid not null references users on delete cascade,
      second_id uuid not null references users on delete cascade,
      last_sequence integer not null default 0,
      active_at timestamptz not null,
      unique (first_id, second_id),
      check (first_id < second_id)
    ) with (fillfactor = 80);
    create index on conversations (second_id);

    create table conversation_members (
      conversation_id uuid not null references conversations on delete cascade,
      user_id uuid not null,
      other_id uuid not null,
      has_opened boolean not null default false,
      request_status text,
      read_sequence integer not null default 0,
      unread_count integer not null default 0 check (unread_count >= 0),
      push_due_at timestamptz,
      mail_due_at timestamptz,
      primary key (conversation_id, user_id)
    ) with (fillfactor = 80);
    create index on conversation_members (user_id, other_id);
    create index on conversation_members (push_due_at) where push_due_at is not null;
    create index on conversation_members (mail_due_at) where mail_due_at is not null;

    create table guardian_read_marks (
      guardian_id uuid not null references users on delete cascade,
      conversation_id uuid not null references conversations on delete cascade,
      read_sequence integer not null,
      primary key (guardian_id, conversation_id)
    );
    create index on guardian_read_marks (conversation_id);

    create table messages (
      id uuid not null unique,
      conversation_id uuid not null references conversations on delete cascade,
      sequence integer not null,
      sender_id uuid not null,
      client_id text,
      text text not null,
      sent_at timestamptz not null,
      primary key (conversation_id, sequence)
    );
    create unique index on messages (conversation_id, sender_id, client_id)
      where client_id is not null;
  `.execute(db);
}
