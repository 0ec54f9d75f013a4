import { KG_PER_LB, KJ_PER_KCAL } from '../../../units';
import type { ScaleValues } from '../../reading';
import { hasBit, readU8, readU16le } from '../../wire/bytes';
import { decodeDateTime } from '../../wire/clock';

const MEASUREMENT_FAILED = 0xffff;
const UNKNOWN_SLOT = 0xff;
const STANDARD_STEP_KG = 0.005;
const SPLIT_RESULT_BIT = 12;

// The optional u16 fields of Body Composition Measurement, in the order of flag bits 3 to 10.
const FIRST_FIELD_BIT = 3;
const COMPOSITION_FIELDS = [
  'basalKj',
  'musclePct',
  'muscle',
  'fatFree',
  'softLean',
  'water',
  'impedance',
  'weight',
] as const;
type CompositionFields = Partial<Record<(typeof COMPOSITION_FIELDS)[number], number>>;

interface CompositionMeasurement {
  /** Holds only the keys that the frame has, so that it can be merged with other parts. */
  values: Partial<ScaleValues>;
  /** The result takes two indications. */
  isSplit: boolean;
}

function getMassStepKg(flags: number, metricStepKg = STANDARD_STEP_KG): number {
  return hasBit(flags, 0) ? 0.01 * KG_PER_LB : metricStepKg;
}

/** Both characteristics place an optional time (bit 1) and user slot (bit 2) at `startOffset`. */
function decodeOrigin(
  bytes: Uint8Array,
  flags: number,
  startOffset: number,
): { origin: Partial<ScaleValues>; endOffset: number } {
  const origin: Partial<ScaleValues> = {};
  let offset = startOffset;
  if (hasBit(flags, 1)) {
    origin.deviceTimeMs = decodeDateTime(bytes, offset);
    offset += 7;
  }
  if (hasBit(flags, 2)) {
    if (bytes[offset] !== UNKNOWN_SLOT) origin.userId = String(readU8(bytes, offset));
    offset += 1;
  }
  return { origin, endOffset: offset };
}

/** Decodes characteristic 2A9D. */
export function decodeWeightMeasurement(
  bytes: Uint8Array,
  metricStepKg?: number,
): ScaleValues | undefined {
  const flags = readU8(bytes, 0);
  const rawWeight = readU16le(bytes, 1);
  const { origin, endOffset } = decodeOrigin(bytes, flags, 3);
  if (bytes.length < endOffset || rawWeight === MEASUREMENT_FAILED) return undefined;
  return {
    ...origin,
    weightKg: rawWeight * getMassStepKg(flags, metricStepKg),
  };
}

/** Decodes characteristic 2A9C. A placeholder frame, with 0 % fat, gives at most its weight. */
export function decodeCompositionMeasurement(
  bytes: Uint8Array,
  metricStepKg?: number,
): CompositionMeasurement | undefined {
  const flags = readU16le(bytes, 0);
  const { origin: values, endOffset } = decodeOrigin(bytes, flags, 4);
  const names = COMPOSITION_FIELDS.filter((_, index) => hasBit(flags, FIRST_FIELD_BIT + index));
  if (bytes.length < endOffset + 2 * names.length) return undefined;
  const fields: CompositionFields = Object.fromEntries(
    names.map((name, index) => [name, readU16le(bytes, endOffset + 2 * index)]),
  );

  const massStepKg = getMassStepKg(flags, metricStepKg);
  const isSplit = hasBit(flags, SPLIT_RESULT_BIT);
  if (fields.weight) values.weightKg = fields.weight * massStepKg;
  const rawFat = readU16le(bytes, 2);
  if (rawFat === 0 || rawFat === MEASUREMENT_FAILED) return { values, isSplit };

  if (fields.impedance) values.impedanceOhm = fields.impedance / 10;
  values.metrics = { bodyFatPct: rawFat / 10 };
  if (fields.basalKj) values.metrics.bmrKcal = Math.round(fields.basalKj / KJ_PER_KCAL);
  // The standard's "muscle" is skeletal muscle, and its "soft lean mass" is our `muscleKg`.
  if (fields.musclePct) values.metrics.skeletalMusclePct = fields.musclePct / 10;
  if (fields.muscle) values.metrics.skeletalMuscleKg = fields.muscle * massStepKg;
  if (fields.softLean) values.metrics.muscleKg = fields.softLean * massStepKg;
  if (fields.fatFree) values.metrics.fatFreeKg = fields.fatFree * massStepKg;
  if (fields.water) values.metrics.waterKg = fields.water * massStepKg;
  return { values, isSplit };
}
