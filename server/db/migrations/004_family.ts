import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table guardianships (
      minor_id uuid not null references users on delete cascade,
      guardian_id uuid not null references users on delete cascade,
      linked_at timestamptz not null,
      idempotency_key text,
      primary key (minor_id, guardian_id)
    );
    create index on guardianships (guardian_id);

    create table family_invitations (
      id uuid primary key default gen_random_uuid(),
      kind text not null,
      minor_id uuid not null references users on delete cascade,
      email text not null,
      adult_id uuid references users on delete cascade,
      status text not null,
      created_at timestamptz not null
    );
    create index on family_invitations (minor_id);
    create index on family_invitations (email);
    create index on family_invitations (adult_id);
  `.execute(db);
}
