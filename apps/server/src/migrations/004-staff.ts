import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const staffMigration: Migration = {
  async up(db) {
    await sql`
      create table staff_tokens (
        name text primary key,
        token_hash text not null unique,
        created_at timestamptz not null default now()
      );

      create table catalog_items (
        catalog text not null,
        id text not null,
        item jsonb,
        created_at timestamptz not null default clock_timestamp(),
        primary key (catalog, id)
      );

      create table catalog_images (file_name text primary key, bytes bytea not null);

      create table inquiry_replies (
        account_id uuid not null references accounts on delete cascade,
        inquiry_id uuid not null,
        reply text not null,
        replied_at_ms bigint not null,
        primary key (account_id, inquiry_id)
      );
      create index records_inquiries on records (day) where kind = 'inquiry';

      grant select, insert, update on inquiry_replies to body_health_account;
      alter table inquiry_replies enable row level security;
      create policy account_rows on inquiry_replies using (account_id = current_setting('app.account_id')::uuid);
    `.execute(db);
  },
};
