import { CLOCK_TOLERANCE_MS, getWeightFingerprint, type StoredReading } from '@bht/domain/devices';
import { toGrams } from '@bht/domain/units';
import type { StoreReader, StoreWriter } from '../../../data';

export type WeighInIdentity = Pick<StoredReading, 'weightKg' | 'deviceTimeMs'>;

interface ReceiptSearch {
  /** The readings that have no body record yet. */
  unclearReadings: { id: string; weightKg: number }[];
  /** Some scales date a reading as "seconds ago", so a repeat's time can differ by this much. */
  toleranceMs?: number;
}

export async function hasReceipt(
  store: StoreReader,
  { weightKg, deviceTimeMs }: WeighInIdentity,
  { unclearReadings, toleranceMs = CLOCK_TOLERANCE_MS }: ReceiptSearch,
): Promise<boolean> {
  const fingerprint = getWeightFingerprint(weightKg);

  // Different weights share a fingerprint. While its reading exists, that tells them apart.
  async function isOtherWeighIn(readingId: string): Promise<boolean> {
    const reading =
      (await store.find('bodyRecord', readingId)) ??
      unclearReadings.find(({ id }) => id === readingId);
    // A weight with another fingerprint was edited, and says nothing about what the scale sent.
    if (!reading || getWeightFingerprint(reading.weightKg) !== fingerprint) return false;
    return toGrams(reading.weightKg) !== toGrams(weightKg);
  }

  for (const receipt of await store.list('readingReceipt', { lookupKey: fingerprint })) {
    if (Math.abs(receipt.deviceTimeMs - deviceTimeMs) > toleranceMs) continue;
    if (!receipt.readingId || !(await isOtherWeighIn(receipt.readingId))) return true;
  }
  return false;
}

export function writeReceipt(
  writer: StoreWriter,
  { weightKg, deviceTimeMs }: WeighInIdentity,
  ids: { id: string; readingId?: string },
): Promise<void> {
  return writer.upsert('readingReceipt', [
    { ...ids, fingerprint: getWeightFingerprint(weightKg), deviceTimeMs: Math.round(deviceTimeMs) },
  ]);
}
