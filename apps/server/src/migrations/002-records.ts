import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const recordsMigration: Migration = {
  async up(db) {
    await sql`
      create table records (
        account_id uuid not null,
        kind text not null,
        id uuid not null,
        version bigint not null,
        generation integer not null,
        profile_id uuid,
        day text collate "C",
        media_ids uuid[],
        -- json, not jsonb: the server only copies these values, and json is stored as text.
        data json,
        stamps json not null,
        primary key (account_id, kind, id)
      );
      -- Partial, so that the planner never prefers it to the primary key for a lookup by id.
      create index records_by_version on records (account_id, version) where version > 0;
      create index records_by_profile on records (account_id, profile_id, kind, day, id)
        where profile_id is not null;
      create index records_with_media on records (account_id) where media_ids is not null;

      create table commits (
        account_id uuid not null,
        version bigint not null,
        token uuid not null default gen_random_uuid(),
        primary key (account_id, version)
      );

      -- Roles belong to the cluster, so another database may be creating this one concurrently.
      do $$ begin
        if not exists (select from pg_roles where rolname = 'body_health_account') then
          create role body_health_account nologin;
          grant body_health_account to current_user;
        elsif not pg_has_role('body_health_account', 'usage') then
          grant body_health_account to current_user;
        end if;
      exception when duplicate_object or unique_violation then null;
      end $$;

      grant select, update (version) on accounts to body_health_account;
      grant select, insert, update on records, commits to body_health_account;

      alter table accounts enable row level security;
      alter table records enable row level security;
      alter table commits enable row level security;
      create policy account_rows on accounts using (id = current_setting('app.account_id')::uuid);
      create policy account_rows on records using (account_id = current_setting('app.account_id')::uuid);
      create policy account_rows on commits using (account_id = current_setting('app.account_id')::uuid);
    `.execute(db);
  },
};
