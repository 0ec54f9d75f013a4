import { isEntityKind, type Entity } from '@bht/domain/entities';
import { groupBySliced, yieldIfDue, type ProgressListener } from '@bht/domain/scheduling';
import { createTimestamp } from '@bht/domain/time';
import { FILE_NAME_LENGTH, IMPORT_PAGE_SIZE, type PlannedRecord } from '@bht/domain/transfer';
import { chunk, partition } from 'es-toolkit/array';
import type { Services, StoreWriter } from '../../../data';
import { insertAbsentRecords } from '../storage/insert-records';
import { PAGE_SIZE } from '../storage/read-pages';

interface ImportRequest {
  fileName: string;
  records: PlannedRecord[];
  onProgress?: ProgressListener;
}

async function listDefinitions(records: PlannedRecord[]): Promise<PlannedRecord[]> {
  const groups = await groupBySliced(records, ({ definition }) => definition?.entity.id);
  return [...groups.values()].flatMap(([{ definition }]) => definition ?? []);
}

async function savePages(
  writer: StoreWriter,
  batchId: string,
  records: PlannedRecord[],
): Promise<void> {
  for (const [recordKind, kindRecords] of await groupBySliced(records, ({ kind }) => kind)) {
    for (const page of chunk(kindRecords, IMPORT_PAGE_SIZE)) {
      const recordIds = page.map(({ entity }) => entity.id);
      await writer.create('importPage', { batchId, recordKind, recordIds });
      await yieldIfDue();
    }
  }
}

/**
 * Writes in one transaction, and returns the batch for `undoImport`, or null if nothing was new.
 * The records join no health export ledger, so they never reach the health platform.
 */
export function commitImport(
  { store, clock }: Services,
  { fileName, records, onProgress }: ImportRequest,
): Promise<Entity<'importBatch'> | null> {
  return store.write(async (writer) => {
    const inserted = await insertAbsentRecords(writer, records, onProgress);
    if (inserted.length === 0) return null;
    const definitions = await insertAbsentRecords(writer, await listDefinitions(inserted));
    const batchId = await writer.create('importBatch', {
      fileName: Array.from(fileName).slice(0, FILE_NAME_LENGTH.max).join(''),
      importedAt: createTimestamp(clock.now()),
      recordCount: inserted.length,
    });
    await savePages(writer, batchId, inserted.concat(definitions));
    return writer.find('importBatch', batchId);
  });
}

/** A habit or exercise that the user has used since the import stays. */
async function deleteUnusedDefinitions(
  writer: StoreWriter,
  page: Entity<'importPage'>,
): Promise<void> {
  const [kind, referringKind] =
    page.recordKind === 'habit'
      ? (['habit', 'habitCheck'] as const)
      : (['customExercise', 'exerciseEntry'] as const);
  const routineItems = (await writer.list('routine')).flatMap(({ items }) => items);
  for (const id of page.recordIds) {
    const isUsed =
      routineItems.some(({ defId }) => defId === id) ||
      (await writer.findLatest(referringKind, { lookupKey: id })) !== null;
    if (!isUsed) await writer.delete(kind, [id]);
  }
}

export function undoImport({ store }: Services, batchId: string): Promise<void> {
  return store.write(async (writer) => {
    const pages = await writer.list('importPage', { lookupKey: batchId });
    const [definitionPages, recordPages] = partition(pages, ({ recordKind }) =>
      ['habit', 'customExercise'].includes(recordKind),
    );
    for (const { recordKind, recordIds } of recordPages) {
      if (!isEntityKind(recordKind)) throw new Error(`Unknown recordKind: ${recordKind}`);
      for (const ids of chunk(recordIds, PAGE_SIZE)) {
        await writer.delete(recordKind, ids);
        await yieldIfDue();
      }
    }
    for (const page of definitionPages) await deleteUnusedDefinitions(writer, page);
    for (const { id } of pages) await writer.delete('importPage', [id]);
    await writer.delete('importBatch', [batchId]);
  });
}
