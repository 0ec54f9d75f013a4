import type { EntityInput, EntityKind } from '@bht/domain/entities';
import { groupBySliced, yieldIfDue, type ProgressListener } from '@bht/domain/scheduling';
import { type PlannedRecord } from '@bht/domain/transfer';
import { chunk } from 'es-toolkit/array';
import type { StoreReader, StoreWriter } from '../../../data';
import { PAGE_SIZE } from './read-pages';

/** Calls `callback` with pages of one kind each, and concatenates its results. */
export async function flatMapPages<Input extends PlannedRecord>(
  records: Input[],
  callback: (kind: EntityKind, page: Input[]) => Promise<Input[]>,
): Promise<Input[]> {
  const results: Input[] = [];
  for (const [kind, kindRecords] of await groupBySliced(records, (record) => record.kind)) {
    for (const page of chunk(kindRecords, PAGE_SIZE)) {
      results.push(...(await callback(kind, page)));
      await yieldIfDue();
    }
  }
  return results;
}

/** The records of `page` whose id has no live record. A deleted one counts as absent. */
export async function selectAbsentRecords<Input extends PlannedRecord>(
  store: StoreReader,
  kind: EntityKind,
  page: Input[],
): Promise<Input[]> {
  const ids = page.map(({ entity }) => entity.id);
  const rows = await store.selectRows(kind, { ids }).select('id').execute();
  const liveIds = new Set(rows.map(({ id }) => id));
  return page.filter(({ entity }) => !liveIds.has(entity.id));
}

/** Never overwrites a live record. Returns the records that it inserted. */
export function insertAbsentRecords(
  writer: StoreWriter,
  records: PlannedRecord[],
  onProgress?: ProgressListener,
): Promise<PlannedRecord[]> {
  let doneCount = 0;
  return flatMapPages(records, async (kind, page) => {
    const absent = await selectAbsentRecords(writer, kind, page);
    const entities = absent.map(({ entity }) => entity as EntityInput<EntityKind> & { id: string });
    await writer.upsert(kind, entities);
    doneCount += page.length;
    onProgress?.(doneCount / records.length);
    return absent;
  });
}
