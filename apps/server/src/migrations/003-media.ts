import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const mediaMigration: Migration = {
  async up(db) {
    await sql`
      create table media (
        account_id uuid not null,
        id uuid not null,
        check_references_at timestamptz,
        primary key (account_id, id)
      );
      create index on media (check_references_at) where check_references_at is not null;

      grant select, insert, update, delete on media to body_health_account;
      alter table media enable row level security;
      create policy account_rows on media using (account_id = current_setting('app.account_id')::uuid);
    `.execute(db);
  },
};
