import { findWeighInAt, type BodyRecord } from '@bht/domain/body';
import { createTimestamp, toEpochMs } from '@bht/domain/time';
import { keyBy, pull } from 'es-toolkit/array';
import type { StoreWriter } from '../../data';
import type { HealthSample, HealthValueKey } from '../../ports/health';
import {
  getRecordValue,
  listDeletedSamples,
  listImportedSamples,
  removeImportedSamples,
  saveImportedSamples,
  type ImportedSample,
} from './import-ledger';

/** Changes only the fields that still equal `previous`, so a value typed in this app is kept. */
function createPatch(
  record: BodyRecord,
  previous: ImportedSample,
  { value, measuredAtMs }: HealthSample,
): Partial<BodyRecord> {
  const { key } = previous;
  const isValueUnedited = getRecordValue(record, key) === previous.value;
  if (key !== 'weightKg')
    return isValueUnedited ? { metrics: { ...record.metrics, [key]: value } } : {};
  const shouldMoveTime =
    measuredAtMs !== previous.measuredAtMs &&
    toEpochMs(record.measuredAt) === previous.measuredAtMs;
  return {
    weightKg: isValueUnedited ? value : record.weightKg,
    measuredAt: shouldMoveTime ? createTimestamp(measuredAtMs) : record.measuredAt,
  };
}

async function applyEdit(
  writer: StoreWriter,
  previous: ImportedSample,
  sample: HealthSample,
): Promise<void> {
  const record = await writer.find('bodyRecord', previous.recordId);
  if (record) await writer.update('bodyRecord', record.id, createPatch(record, previous, sample));
  await removeImportedSamples(writer, [previous]);
  await saveImportedSamples(writer, [{ ...previous, ...sample, isDeleted: false }]);
}

function isUnchanged(previous: ImportedSample, { value, measuredAtMs }: HealthSample): boolean {
  return !previous.isDeleted && previous.value === value && previous.measuredAtMs === measuredAtMs;
}

/** Applies the samples that replace imported ones, and returns the rest. */
export async function applySampleEdits(
  writer: StoreWriter,
  key: HealthValueKey,
  samples: HealthSample[],
): Promise<HealthSample[]> {
  const ids = samples.map(({ id }) => id);
  const importedById = keyBy(await listImportedSamples(writer, 'sample_id', ids), ({ id }) => id);
  // A HealthKit sample is immutable, so its edit is a deletion and a new sample at about that time.
  const replaceable = (await listDeletedSamples(writer)).filter(
    (deleted) => deleted.key === key && !importedById[deleted.id],
  );
  const newSamples: HealthSample[] = [];
  for (const sample of samples) {
    const previous = importedById[sample.id] ?? findWeighInAt(replaceable, sample.measuredAtMs);
    if (!previous) newSamples.push(sample);
    else if (!isUnchanged(previous, sample)) {
      pull(replaceable, [previous]);
      await applyEdit(writer, previous, sample);
    }
  }
  return newSamples;
}
