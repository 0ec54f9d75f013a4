import { MAX_PUSH_RECORDS, type PushResponse, type SyncRecord } from '@bht/domain/sync';
import { sql } from 'kysely';
import { IS_DIRTY, parseRecordRow, RECORD_COLUMNS } from '../database/record-table';
import type { StoreReader } from '../store/reader';
import type { StoreWriter } from '../store/writer';

// Small enough to upload within the request timeout on a slow connection.
const MAX_BATCH_LENGTH = 1024 * 1024;

export interface OutboxEntry {
  record: SyncRecord;
  revision: number;
}

export async function selectOutboxBatch({ db }: StoreReader): Promise<OutboxEntry[]> {
  const rows = await db
    .selectFrom('records')
    .select([...RECORD_COLUMNS, 'dirty_revision'])
    .where(IS_DIRTY)
    .where('rejection', 'is', null)
    // Null sorts first, so a restored profile reaches the server before its records do.
    .orderBy('profile_id')
    .limit(MAX_PUSH_RECORDS)
    .execute();

  const batch: OutboxEntry[] = [];
  let batchLength = 0;
  for (const row of rows) {
    if (batchLength >= MAX_BATCH_LENGTH) break;
    batchLength += row.stamps.length + (row.data?.length ?? 0);
    batch.push({ record: parseRecordRow(row), revision: row.dirty_revision });
  }
  return batch;
}

/** Records the result for each entry, unless its row was edited again while the push was in flight. */
export async function acknowledgeBatch(
  writer: StoreWriter,
  batch: OutboxEntry[],
  rejections: PushResponse['rejections'],
): Promise<void> {
  const reasons = new Map(rejections.map(({ index, reason }) => [index, reason]));
  const results = batch.map(({ record, revision }, index) => [
    record.kind,
    record.id,
    revision,
    reasons.get(index),
  ]);
  await sql`
    update records
    set rejection = result.value ->> 3, dirty_revision = iif(result.value ->> 3 is null, 0, dirty_revision)
    from json_each(${JSON.stringify(results)}) as result
    where records.kind = result.value ->> 0 and records.id = result.value ->> 1
      and records.dirty_revision = result.value ->> 2
  `.execute(writer.db);
  writer.markChanged('outbox');
}

export async function requeueEverything(writer: StoreWriter): Promise<void> {
  await writer.db
    .updateTable('photos')
    .set({ status: 'pending' })
    .where('status', '=', 'uploaded')
    .execute();
  await writer.db
    .updateTable('records')
    .set({ dirty_revision: sql`dirty_revision + 1`, rejection: null })
    .execute();
  writer.markChanged('outbox');
}
