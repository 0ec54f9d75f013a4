import { z } from 'zod';
import { toGrams } from '../units';
import { idSchema } from '../validation';

// After a battery change a scale's clock restarts in 1970, 2000 or 2010.
export const EARLIEST_VALID_CLOCK_MS = Date.UTC(2015, 0);
/** How far a scale's clock may differ from the phone's and still count as set. */
export const CLOCK_TOLERANCE_MS = 5 * 60_000;

const FINGERPRINT_MODULUS_G = 5000;

/** Marks a weigh-in as received. It outlives the body record, so a deleted reading stays deleted. */
export const readingReceiptSchema = z.object({
  fingerprint: z.string().regex(/^\d{1,4}$/),
  deviceTimeMs: z.int(),
  /** Absent if the weight was never saved, as with whoever holds a baby or pet. */
  readingId: idSchema.optional(),
});

/** A remainder and not a hash: there are so few weights that any hash of one can be reversed. */
export function getWeightFingerprint(weightKg: number): string {
  return String(toGrams(weightKg) % FINGERPRINT_MODULUS_G);
}

export function isBelievableTime(deviceTimeMs: number, nowMs: number): boolean {
  return deviceTimeMs >= EARLIEST_VALID_CLOCK_MS && deviceTimeMs <= nowMs + CLOCK_TOLERANCE_MS;
}
