import { BEST_SET_STATEMENTS } from './best-set-table';
import { DRAFT_CLEANUP_TRIGGER } from './draft-trigger';

/** `user_version` counts the applied entries. A released entry is never edited. */
export const MIGRATIONS: string[][] = [
  [
    `create table records (
      kind text not null,
      id text not null,
      generation integer not null,
      data text,
      stamps text not null,
      profile_id text,
      day text,
      time_ms integer,
      lookup_key text,
      media_ids text,
      dirty_revision integer not null,
      rejection text,
      primary key (kind, id)
    )`,
    'create index records_by_profile on records (kind, profile_id, day, time_ms, id) where data is not null',
    'create index records_by_lookup_key on records (kind, lookup_key, profile_id, day, time_ms, id) where lookup_key is not null',
    'create index records_outbox on records (profile_id) where dirty_revision > 0',
    'create index records_with_media on records (media_ids) where media_ids is not null',
    // Lets a habit's count be read from the index alone.
    "create index records_done on records (kind, lookup_key, day) where data ->> '$.done'",
    'create table photos (id text primary key, status text not null)',
    'create index photos_by_status on photos (status)',
    'create table health_exports (record_id text primary key, fingerprint text)',
    `create table health_imports (
      sample_id text primary key,
      value_key text not null,
      record_id text not null,
      time_ms integer not null,
      value real not null,
      is_deleted integer not null
    )`,
    'create index health_imports_by_record on health_imports (record_id)',
    'create index health_imports_by_deletion on health_imports (is_deleted)',
    'create table preferences (key text primary key, value text not null)',
    ...BEST_SET_STATEMENTS,
    DRAFT_CLEANUP_TRIGGER,
  ],
];
