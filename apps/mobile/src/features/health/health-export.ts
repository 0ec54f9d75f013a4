import type { BodyRecord } from '@bht/domain/body';
import { toEpochMs } from '@bht/domain/time';
import type { Services } from '../../data';
import { HEALTH_LINK } from './health-link';

/** Writes the record if it is the linked person's and writing is allowed. Estimates are never written. */
export async function writeToHealth(
  { store, health, clock }: Services,
  recordId: string,
): Promise<void> {
  const link = await store.getPreference(HEALTH_LINK);
  const record = await store.find('bodyRecord', recordId);
  if (!link.healthWrite || record?.profileId !== link.profileId) return;
  if (!(await health.requestWriteAccess())) return;

  const {
    weightKg,
    metrics: { bodyFatPct, fatFreeKg },
  } = record;
  await health.writeWeighIn({
    recordId,
    version: clock.now(),
    measuredAtMs: toEpochMs(record.measuredAt),
    values: { weightKg, bodyFatPct, fatFreeKg },
  });
  await store.write((writer) => writer.update('bodyRecord', recordId, { syncedToHealth: true }));
}

export async function deleteFromHealth({ health }: Services, record: BodyRecord): Promise<void> {
  if (record.syncedToHealth) await health.deleteWeighIn(record.id);
}
