import { MAX_PUSH_RECORDS, type PushResponse } from '@bht/domain/sync';
import { takeWhile } from 'es-toolkit/array';
import { sql } from 'kysely';
import { buildPhotoEnqueue } from '../database/photo-table';
import { IS_DIRTY, toSqlList } from '../database/record-table';
import type { StoreReader } from '../store/reader';
import type { StoreWriter } from '../store/writer';

// Small enough to upload within the request timeout on a slow connection.
const MAX_BATCH_LENGTH = 1024 * 1024;

export interface OutboxEntry {
  rowId: number;
  revision: number;
  /** A `SyncRecord`. */
  json: string;
}

/** Leaves out each row of `inFlight` that has not been edited since. */
export async function selectOutboxBatch(
  { db }: StoreReader,
  inFlight: OutboxEntry[],
): Promise<OutboxEntry[]> {
  const sentRevisions = inFlight.map(({ rowId, revision }) => `${rowId}.${revision}`);
  const entries = await db
    .selectFrom('records')
    .select([
      sql<number>`rowid`.as('rowId'),
      'dirty_revision as revision',
      sql<string>`json_object('kind', kind, 'id', id, 'generation', generation, 'data', json(data), 'stamps', json(stamps))`.as(
        'json',
      ),
    ])
    .where(IS_DIRTY)
    .where('rejection', 'is', null)
    .where(sql`records.rowid || '.' || dirty_revision`, 'not in', toSqlList(sentRevisions))
    // Null sorts first, so a restored profile reaches the server before its records do.
    .orderBy('profile_id')
    .limit(MAX_PUSH_RECORDS)
    .execute();

  let batchLength = 0;
  return takeWhile(entries, ({ json }) => {
    const hasRoom = batchLength < MAX_BATCH_LENGTH;
    batchLength += json.length;
    return hasRoom;
  });
}

/** Records the result for each entry, unless its row was edited again after it was selected. */
export async function acknowledgeBatch(
  writer: StoreWriter,
  batch: OutboxEntry[],
  { rejections, missingMediaIds }: PushResponse,
): Promise<void> {
  const reasons = new Map(rejections.map(({ index, reason }) => [index, reason]));
  const results = batch.map(({ rowId, revision }, index) => [rowId, revision, reasons.get(index)]);
  await sql`
    update records
    set rejection = result.value ->> 2, dirty_revision = iif(result.value ->> 2 is null, 0, dirty_revision)
    from json_each(${JSON.stringify(results)}) as result
    where records.rowid = result.value ->> 0 and records.dirty_revision = result.value ->> 1
  `.execute(writer.db);
  // The server deletes a photo a day after its record, and the record can be restored later.
  if (missingMediaIds.length > 0)
    await buildPhotoEnqueue(writer.db, 'uploaded')
      .where('id', 'in', toSqlList(missingMediaIds))
      .execute();
  writer.markChanged('outbox');
}

export async function requeueEverything(writer: StoreWriter): Promise<void> {
  await buildPhotoEnqueue(writer.db, 'uploaded').execute();
  await writer.db
    .updateTable('records')
    .set({ dirty_revision: sql`dirty_revision + 1`, rejection: null })
    .execute();
  writer.markChanged('outbox');
}
