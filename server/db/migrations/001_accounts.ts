import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      language text not null,
      created_at timestamptz not null
    );

    create table sign_in_codes (
      id bigint generated always as identity primary key,
      email_hash text not null,
      ip_hash text not null,
      code_hash text not null,
      attempt_count integer not null default 0,
      is_used boolean not null default false,
      created_at timestamptz not null
    );
    create index on sign_in_codes (email_hash, id);
    create index on sign_in_codes (ip_hash, created_at);

    create table suspended_addresses (
      email_hash text primary key,
      created_at timestamptz not null
    );
  `.execute(db);
}
