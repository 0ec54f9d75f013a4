import {
  isDuplicateReading,
  mergeMeasurements,
  partitionMetrics,
  type BodyRecord,
} from '@bht/domain/body';
import { addDays, getDay } from '@bht/domain/time';
import type { Services, StoreWriter } from '../../data';
import { trackHealthExports } from '../../data/database/health-export-table';
import { writeRecordEdit, type RecordChange } from '../../data/store/record-edits';
import type { InitialReading, TypedReading } from './reading-form';

type NewReading = Omit<BodyRecord, 'id' | 'day' | 'syncedToHealth'>;

async function findDuplicate(
  writer: StoreWriter,
  reading: NewReading,
): Promise<BodyRecord | undefined> {
  if (reading.source !== 'scale') return undefined;
  const day = getDay(reading.measuredAt);
  const nearby = await writer.list('bodyRecord', {
    profileId: reading.profileId,
    from: addDays(day, -1),
    to: addDays(day, 1),
  });
  return nearby.find((record) => isDuplicateReading(record, reading));
}

/** Returns `received.id`, or the id of the duplicate into which `received` was merged. */
export async function writeReading(
  writer: StoreWriter,
  received: NewReading & { id: string },
): Promise<string> {
  const reading = { ...received, ...partitionMetrics(received) };
  const duplicate = await findDuplicate(writer, reading);
  if (duplicate) {
    await writer.update('bodyRecord', duplicate.id, {
      ...mergeMeasurements(duplicate, reading),
      metricsProfileId: duplicate.metricsProfileId ?? reading.metricsProfileId,
    });
    return duplicate.id;
  }
  await writer.upsert('bodyRecord', [{ ...reading, syncedToHealth: false }]);
  await trackHealthExports(writer.db, [reading.id]);
  return reading.id;
}

export function saveReading({ store, generateId }: Services, reading: NewReading): Promise<string> {
  return store.write((writer) => writeReading(writer, { ...reading, id: generateId() }));
}

export async function partitionMovedMetrics(writer: StoreWriter, ids: string[]): Promise<void> {
  for (const record of await writer.list('bodyRecord', { ids }))
    await writer.update('bodyRecord', record.id, partitionMetrics(record));
}

export function saveTypedReading(
  { store }: Services,
  { original, edited }: { original: InitialReading; edited: TypedReading },
): Promise<RecordChange> {
  return store.write(async (writer) => {
    const change = await writeRecordEdit(writer, 'bodyRecord', {
      original: { ...original, weightKg: original.weightKg ?? edited.weightKg },
      edited,
    });
    if (!change.previous) await trackHealthExports(writer.db, [change.id]);
    return change;
  });
}
