import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const accountsMigration: Migration = {
  async up(db) {
    await sql`
      create table accounts (
        id uuid primary key default gen_random_uuid(),
        email text unique,
        version bigint not null default 0,
        created_at timestamptz not null default now()
      );

      create table email_codes (
        email text not null,
        purpose text not null,
        code_hash text not null,
        attempt_count integer not null,
        expires_at timestamptz not null,
        primary key (email, purpose)
      );

      create table sessions (
        id uuid primary key default gen_random_uuid(),
        account_id uuid not null references accounts,
        rotation_count integer not null default 0,
        expires_at timestamptz not null
      );
      create index on sessions (account_id);
    `.execute(db);
  },
};
