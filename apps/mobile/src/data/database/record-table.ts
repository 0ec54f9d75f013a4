import { getIndexedValues, listMediaIds, type RecordData, type SyncRecord } from '@bht/domain/sync';
import { chunk } from 'es-toolkit/array';
import { sql, type RawBuilder } from 'kysely';
import { buildPhotoEnqueue } from './photo-table';
import type { Database, RecordRow } from './schema';

const ROWS_PER_STATEMENT = 500;

export const RECORD_COLUMNS = ['kind', 'id', 'generation', 'data', 'stamps'] as const;

/** A literal, because SQLite uses a partial index only if it can see that its condition holds. */
export const IS_DIRTY = sql<boolean>`dirty_revision > 0`;

export function parseRecordRow(row: Pick<RecordRow, (typeof RECORD_COLUMNS)[number]>): SyncRecord {
  return {
    kind: row.kind,
    id: row.id,
    generation: row.generation,
    data: row.data === null ? null : (JSON.parse(row.data) as RecordData),
    stamps: JSON.parse(row.stamps) as SyncRecord['stamps'],
  };
}

/** The right-hand side of `in`, bound as one parameter however many `values` there are. */
export function toSqlList(values: readonly string[]): RawBuilder<string> {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

export async function selectRecords(
  db: Database,
  kind: string,
  ids: string[],
): Promise<SyncRecord[]> {
  const rows = await db
    .selectFrom('records')
    .select(RECORD_COLUMNS)
    .where('kind', '=', kind)
    .where('id', 'in', toSqlList(ids))
    .execute();
  return rows.map(parseRecordRow);
}

// One JSON parameter per batch: binding each value separately is the dominant cost of a bulk write.
async function upsertRecords(
  db: Database,
  records: SyncRecord[],
  dirtyRevision: 0 | 1,
): Promise<void> {
  for (const batch of chunk(records, ROWS_PER_STATEMENT)) {
    const rows = batch.map((record) => {
      const { profileId, day, timeMs, lookupKey, mediaIds } = getIndexedValues(record);
      return [
        record.kind,
        record.id,
        record.generation,
        record.data,
        record.stamps,
        profileId,
        day,
        timeMs,
        lookupKey,
        mediaIds.length > 0 ? mediaIds : null,
      ];
    });
    // Materialized as JSONB, so that each row is parsed once and not once per column.
    await sql`
      with input as materialized (select jsonb(value) as value from json_each(${JSON.stringify(rows)}))
      insert into records (kind, id, generation, data, stamps, profile_id, day, time_ms, lookup_key, media_ids, dirty_revision)
      select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
        value ->> 5, value ->> 6, value ->> 7, value ->> 8, value ->> 9, ${sql.lit(dirtyRevision)}
      from input where true
      on conflict (kind, id) do update set
        generation = excluded.generation, data = excluded.data, stamps = excluded.stamps,
        profile_id = excluded.profile_id, day = excluded.day, time_ms = excluded.time_ms,
        lookup_key = excluded.lookup_key, media_ids = excluded.media_ids, rejection = null,
        dirty_revision = dirty_revision + excluded.dirty_revision
    `.execute(db);
  }
}

/** Stores local edits, and adds them and their new photos to the outbox. */
export async function saveLocalRecords(db: Database, records: SyncRecord[]): Promise<void> {
  await upsertRecords(db, records, 1);
  const mediaIds = listMediaIds(records);
  if (mediaIds.length === 0) return;
  await buildPhotoEnqueue(db, 'draft').where('id', 'in', toSqlList(mediaIds)).execute();
}

/** Stores pulled records and leaves the outbox unchanged. */
export function saveRemoteRecords(db: Database, records: SyncRecord[]): Promise<void> {
  return upsertRecords(db, records, 0);
}
