import { type BodyRecord, isDuplicateReading } from '@bht/domain/body';
import { addDays, getDay, getLocalDay } from '@bht/domain/time';
import { noop } from 'es-toolkit/function';
import type { Services, StoreWriter } from '../../data';
import { deleteFromHealth, writeToHealth } from '../health';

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
    await writer.update('bodyRecord', duplicate.id, {
      weightKg: reading.weightKg,
      impedanceOhm: reading.impedanceOhm ?? duplicate.impedanceOhm,
      metrics: { ...duplicate.metrics, ...reading.metrics },
    });
    return duplicate.id;
  }
  await writer.upsert('bodyRecord', [{ ...reading, syncedToHealth: false }]);
  return reading.id;
}

export async function saveReading(services: Services, reading: NewReading): Promise<string> {
  const recordId = await services.store.write((writer) =>
    writeReading(writer, { ...reading, id: services.generateId() }),
  );
  // The reading is already saved. If the platform fails, `syncedToHealth` stays false.
  writeToHealth(services, recordId).catch(noop);
  return recordId;
}

export async function deleteReading(services: Services, recordId: string): Promise<void> {
  const record = await services.store.find('bodyRecord', recordId);
  if (!record) return;
  await deleteFromHealth(services, record);
  await services.store.write((writer) => writer.delete('bodyRecord', [recordId]));
}

export function saveGoalWeight(
  { store, clock }: Services,
  { profileId, goalWeightKg }: { profileId: string; goalWeightKg: number | null },
): Promise<void> {
  return store.write(async (writer) => {
    const profile = await writer.find('profile', profileId);
    if ((profile?.goalWeightKg ?? null) === goalWeightKg) return;
    const goalSetOn = goalWeightKg === null ? null : getLocalDay(clock.now());
    await writer.update('profile', profileId, { goalWeightKg, goalSetOn });
  });
}
