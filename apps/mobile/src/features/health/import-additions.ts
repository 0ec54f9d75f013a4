import { findWeighInAt, isSameWeighIn, type BodyRecord } from '@bht/domain/body';
import { addDays, createTimestamp, getLocalDay, toEpochMs } from '@bht/domain/time';
import { deriveId } from '@bht/domain/validation';
import type { StoreWriter } from '../../data';
import { selectRecords } from '../../data/database/record-table';
import type { HealthSample, HealthValueKey } from '../../ports/health';
import { saveImportedSamples, type ImportedSample } from './import-ledger';

type TimedReading = Pick<BodyRecord, 'id' | 'source' | 'weightKg'> & { measuredAtMs: number };

async function listNearbyReadings(
  writer: StoreWriter,
  profileId: string,
  samples: HealthSample[],
): Promise<(BodyRecord & TimedReading)[]> {
  if (samples.length === 0) return [];
  const timesMs = samples.map(({ measuredAtMs }) => measuredAtMs);
  const records = await writer.list('bodyRecord', {
    profileId,
    from: addDays(getLocalDay(Math.min(...timesMs)), -1),
    to: addDays(getLocalDay(Math.max(...timesMs)), 1),
  });
  return records.map((record) => ({ ...record, measuredAtMs: toEpochMs(record.measuredAt) }));
}

/** Returns the number of new readings. An import that was deleted or moved is not made again. */
export async function addWeightSamples(
  writer: StoreWriter,
  profileId: string,
  samples: HealthSample[],
): Promise<number> {
  const candidates = samples.map((sample) => ({
    sample,
    id: deriveId('healthImport', profileId, sample.id),
    source: 'healthImport' as const,
    measuredAtMs: sample.measuredAtMs,
    weightKg: sample.value,
  }));
  const knownRecords = await selectRecords(
    writer.db,
    'bodyRecord',
    candidates.map(({ id }) => id),
  );
  const knownIds = new Set(knownRecords.map(({ id }) => id));
  const existing: TimedReading[] = [
    ...(await listNearbyReadings(writer, profileId, samples)),
    ...candidates.filter(({ id }) => knownIds.has(id)),
  ];

  const added: TimedReading[] = [];
  const imported: ImportedSample[] = [];
  for (const { sample, ...candidate } of candidates) {
    const isMatch = (other: TimedReading): boolean => isSameWeighIn(other, candidate);
    const match = existing.find(isMatch) ?? added.find(isMatch);
    if (!match) added.push(candidate);
    const { id: recordId, source } = match ?? candidate;
    if (source === 'healthImport')
      imported.push({ ...sample, key: 'weightKg', recordId, isDeleted: false });
  }
  await writer.upsert(
    'bodyRecord',
    added.map(({ measuredAtMs, ...reading }) => ({
      ...reading,
      profileId,
      measuredAt: createTimestamp(measuredAtMs),
      metrics: {},
      syncedToHealth: false,
    })),
  );
  await saveImportedSamples(writer, imported);
  return added.length;
}

/** Adds each value to its imported reading. Any other reading would write the value back to the platform. */
export async function addCompositionSamples(
  writer: StoreWriter,
  profileId: string,
  key: Exclude<HealthValueKey, 'weightKg'>,
  samples: HealthSample[],
): Promise<void> {
  const readings = await listNearbyReadings(writer, profileId, samples);
  const updates = new Map<string, BodyRecord>();
  const imported: ImportedSample[] = [];
  for (const sample of samples) {
    const reading = findWeighInAt(readings, sample.measuredAtMs);
    if (reading?.source !== 'healthImport') continue;
    imported.push({ ...sample, key, recordId: reading.id, isDeleted: false });
    if (reading.metrics[key] === undefined)
      updates.set(reading.id, { ...reading, metrics: { ...reading.metrics, [key]: sample.value } });
  }
  await writer.upsert('bodyRecord', [...updates.values()]);
  await saveImportedSamples(writer, imported);
}
