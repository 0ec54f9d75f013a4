import {
  isDuplicateReading,
  mergeMeasurements,
  type BodyMeasurement,
  type BodyRecord,
} from '@bht/domain/body';
import { addDays, getDay } from '@bht/domain/time';
import type { Services, StoreWriter } from '../../data';
import { trackHealthExports } from '../../data/database/health-export-table';

export type TypedReading = BodyMeasurement & Pick<BodyRecord, 'measuredAt'>;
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

/** Returns `reading.id`, or the id of the duplicate into which `reading` was merged. */
export async function writeReading(
  writer: StoreWriter,
  reading: NewReading & { id: string },
): Promise<string> {
  const duplicate = await findDuplicate(writer, reading);
  if (duplicate) {
    await writer.update('bodyRecord', duplicate.id, mergeMeasurements(duplicate, reading));
    return duplicate.id;
  }
  await writer.upsert('bodyRecord', [{ ...reading, syncedToHealth: false }]);
  await trackHealthExports(writer.db, [reading.id]);
  return reading.id;
}

export function saveReading({ store, generateId }: Services, reading: NewReading): Promise<string> {
  return store.write((writer) => writeReading(writer, { ...reading, id: generateId() }));
}

/** Returns the reading as it was, with which a second call undoes the edit. */
export function updateReading(
  { store }: Services,
  { id, measuredAt, weightKg, impedanceOhm, metrics }: TypedReading & { id: string },
): Promise<BodyRecord> {
  return store.write(async (writer) => {
    const previous = await writer.find('bodyRecord', id);
    if (!previous) throw new Error('The edited bodyRecord does not exist');
    await writer.update('bodyRecord', id, { measuredAt, weightKg, impedanceOhm, metrics });
    return previous;
  });
}

export function deleteReading({ store }: Services, recordId: string): Promise<void> {
  return store.write((writer) => writer.delete('bodyRecord', [recordId]));
}
