import type { BodyRecord } from '@bht/domain/body';
import { toEpochMs } from '@bht/domain/time';
import { groupBy, partition } from 'es-toolkit/array';
import { omitBy } from 'es-toolkit/object';
import type { Services, StoreReader, StoreWriter } from '../../data';
import { HEALTH_VALUE_KEYS, type HealthValueKey } from '../../ports/health';
import { findLinkedProfileId, IMPORT_STATE } from './health-link';
import {
  getRecordValue,
  listDeletedSamples,
  listImportedSamples,
  removeImportedSamples,
  saveImportedSamples,
  type ImportedSample,
} from './import-ledger';

interface PendingDeletion {
  record: BodyRecord;
  /** The values to remove. `weightKg` removes the whole reading. */
  keys: HealthValueKey[];
}

/** The readings stay until the user confirms: removing another app can delete its whole history. */
export async function markSamplesDeleted(writer: StoreWriter, ids: string[]): Promise<void> {
  const samples = await listImportedSamples(writer, 'sample_id', ids);
  await saveImportedSamples(
    writer,
    samples.map((sample) => ({ ...sample, isDeleted: true })),
  );
}

function hasOnlyImportedValues(record: BodyRecord, samples: ImportedSample[]): boolean {
  const recordTimeMs = toEpochMs(record.measuredAt);
  return (
    record.impedanceOhm === undefined &&
    samples.some(({ measuredAtMs }) => measuredAtMs === recordTimeMs) &&
    Object.entries(record.metrics).every(([key, value]) =>
      samples.some((sample) => sample.key === key && sample.value === value),
    )
  );
}

function isDeletable(record: BodyRecord, samples: ImportedSample[], key: HealthValueKey): boolean {
  // Two apps can each hold a copy of one value.
  const copies = samples.filter((sample) => sample.key === key);
  return (
    copies.every(({ isDeleted }) => isDeleted) &&
    copies.some(({ value }) => value === getRecordValue(record, key)) &&
    (key !== 'weightKg' || hasOnlyImportedValues(record, samples))
  );
}

/** What the platform has deleted, except whatever was edited or moved in this app. */
export async function listPendingDeletions(store: StoreReader): Promise<PendingDeletion[]> {
  const profileId = await findLinkedProfileId(store, 'healthImport');
  const ids = profileId ? (await listDeletedSamples(store)).map(({ recordId }) => recordId) : [];
  if (ids.length === 0) return [];
  const samples = await listImportedSamples(store, 'record_id', ids);
  const samplesByRecordId = groupBy(samples, ({ recordId }) => recordId);
  return (await store.list('bodyRecord', { ids, profileId })).flatMap((record) => {
    const recordSamples = samplesByRecordId[record.id] ?? [];
    const keys = HEALTH_VALUE_KEYS.filter((key) => isDeletable(record, recordSamples, key));
    return keys.length > 0 ? { record, keys } : [];
  });
}

async function clearPendingDeletions(writer: StoreWriter): Promise<void> {
  await removeImportedSamples(writer, await listDeletedSamples(writer));
  writer.markChanged(IMPORT_STATE.key);
}

export function dismissPendingDeletions({ store }: Services): Promise<void> {
  return store.write(clearPendingDeletions);
}

/** Returns the affected readings as they were, for Undo. */
export function applyPendingDeletions({ store }: Services): Promise<BodyRecord[]> {
  return store.write(async (writer) => {
    const deletions = await listPendingDeletions(writer);
    const [whole, partial] = partition(deletions, ({ keys }) => keys.includes('weightKg'));
    await writer.delete(
      'bodyRecord',
      whole.map(({ record }) => record.id),
    );
    await writer.upsert(
      'bodyRecord',
      partial.map(({ record, keys }) => ({
        ...record,
        metrics: omitBy(record.metrics, (_, metricKey) => keys.some((key) => key === metricKey)),
      })),
    );
    await clearPendingDeletions(writer);
    return deletions.map(({ record }) => record);
  });
}

export function restoreReadings({ store }: Services, records: BodyRecord[]): Promise<void> {
  return store.write((writer) => writer.upsert('bodyRecord', records));
}
