import { findWeighInAt, isSameWeighIn, METRICS, type BodyRecord } from '@bht/domain/body';
import { addDays, createTimestamp, getLocalDay, toEpochMs } from '@bht/domain/time';
import { deriveId, isInRange, WEIGHT_RANGE_KG } from '@bht/domain/validation';
import { round } from 'es-toolkit/math';
import type { StoreWriter } from '../../data';
import { selectRecords } from '../../data/database/record-table';
import type { HealthSample, HealthValueKey } from '../../ports/health';

const STORED_DECIMALS = 3;

async function listNearbyReadings(
  writer: StoreWriter,
  profileId: string,
  samples: HealthSample[],
): Promise<(BodyRecord & { measuredAtMs: number })[]> {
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
export async function saveWeightSamples(
  writer: StoreWriter,
  profileId: string,
  samples: HealthSample[],
): Promise<number> {
  const candidates = samples
    .filter(({ value }) => isInRange(value, WEIGHT_RANGE_KG))
    .map(({ id, measuredAtMs, value }) => ({
      id: deriveId('healthImport', profileId, id),
      measuredAtMs,
      weightKg: round(value, STORED_DECIMALS),
    }));
  const knownRecords = await selectRecords(
    writer.db,
    'bodyRecord',
    candidates.map(({ id }) => id),
  );
  const knownIds = new Set(knownRecords.map(({ id }) => id));
  const existing = [
    ...(await listNearbyReadings(writer, profileId, samples)),
    ...candidates.filter(({ id }) => knownIds.has(id)),
  ];

  const added: typeof candidates = [];
  for (const candidate of candidates) {
    const isMatch = (other: typeof candidate): boolean => isSameWeighIn(other, candidate);
    if (!existing.some(isMatch) && !added.some(isMatch)) added.push(candidate);
  }
  await writer.upsert(
    'bodyRecord',
    added.map(({ id, measuredAtMs, weightKg }) => ({
      id,
      profileId,
      weightKg,
      measuredAt: createTimestamp(measuredAtMs),
      source: 'healthImport',
      metrics: {},
      syncedToHealth: false,
    })),
  );
  return added.length;
}

/** Adds each value to its imported reading. Any other reading would write the value back to the platform. */
export async function saveCompositionSamples(
  writer: StoreWriter,
  profileId: string,
  key: Exclude<HealthValueKey, 'weightKg'>,
  samples: HealthSample[],
): Promise<void> {
  const readings = await listNearbyReadings(writer, profileId, samples);
  const updates = new Map<string, BodyRecord>();
  for (const { measuredAtMs, value } of samples) {
    const reading = findWeighInAt(readings, measuredAtMs);
    const isMissing = reading?.source === 'healthImport' && reading.metrics[key] === undefined;
    if (isMissing && isInRange(value, METRICS[key].range)) {
      updates.set(reading.id, {
        ...reading,
        metrics: { ...reading.metrics, [key]: round(value, STORED_DECIMALS) },
      });
    }
  }
  await writer.upsert('bodyRecord', [...updates.values()]);
}
