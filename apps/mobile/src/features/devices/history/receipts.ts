import { CLOCK_TOLERANCE_MS, getReadingFingerprint, type StoredReading } from '@bht/domain/devices';
import { deriveId } from '@bht/domain/validation';
import type { StoreReader, StoreWriter } from '../../../data';

type WeighInIdentity = Pick<StoredReading, 'weightKg' | 'deviceTimeMs'>;

export function getReceiptId({ weightKg, deviceTimeMs }: WeighInIdentity): string {
  return deriveId(getReadingFingerprint(weightKg), deviceTimeMs);
}

/** Some scales date a reading as "seconds ago", so a repeat can differ by up to `toleranceMs`. */
export async function hasReceipt(
  store: StoreReader,
  { weightKg, deviceTimeMs }: WeighInIdentity,
  toleranceMs = CLOCK_TOLERANCE_MS,
): Promise<boolean> {
  const receipts = await store.list('readingReceipt', {
    lookupKey: getReadingFingerprint(weightKg),
  });
  return receipts.some((receipt) => Math.abs(receipt.deviceTimeMs - deviceTimeMs) <= toleranceMs);
}

export function writeReceipt(writer: StoreWriter, reading: WeighInIdentity): Promise<void> {
  return writer.upsert('readingReceipt', [
    {
      id: getReceiptId(reading),
      fingerprint: getReadingFingerprint(reading.weightKg),
      deviceTimeMs: Math.round(reading.deviceTimeMs),
    },
  ]);
}
