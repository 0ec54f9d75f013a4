import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const accountsMigration: Migration = {
  async up(db) {
    await sql`
      create table accounts (
        id uuid primary key default gen_random_uuid(),
        email text unique,
        apple_subject text unique,
        apple_refresh_token text,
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
        account_id uuid not null references accounts on delete cascade,
        rotation_count integer not null default 0,
        expires_at timestamptz not null
      );
      create index on sessions (account_id);

      create table apple_nonces (nonce text primary key, expires_at timestamptz not null);

      -- The layout that rate-limiter-flexible expects.
      create table rate_limits (key varchar(255) primary key, points integer not null default 0, expire bigint);

      create table account_deletions (
        account_id uuid primary key,
        requested_at timestamptz not null default now(),
        completed_at timestamptz,
        apple_refresh_token text
      );
    `.execute(db);
  },
};
