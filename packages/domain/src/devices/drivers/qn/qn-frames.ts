import type { Metrics } from '../../../body';
import { isInRange } from '../../../validation';
import type { ScaleValues, StoredReading } from '../../reading';
import type { ScalePerson } from '../../scale-user';
import { divideOptional, encodeU16be, readU8, readU16be, readU32le } from '../../wire/bytes';
import { appendSum, endsWithSum } from '../../wire/checksums';
import type { LiveValues } from '../../wire/effects';

export const QN_COMPANY_ID = 0xffff;
export const QN_EPOCH_SECONDS = 946_656_000;
export const MEASUREMENT_LENGTHS = { basic: 11, extended: 14, withMetrics: 15 };

const FILLER_RANGE_OHM = { min: 490, max: 510 };
// A real body's impedance is more than a tenth lower at 500 kHz than at 50 kHz.
const MAX_REAL_IMPEDANCE_RATIO = 0.92;
const NO_SLOT = 0xf0;

export function isQnFrame(bytes: Uint8Array): boolean {
  return bytes.length >= 4 && bytes[1] === bytes.length && endsWithSum(bytes);
}

export function encodeQnFrame(command: number, variant: number, body: number[]): number[] {
  return appendSum([command, body.length + 4, variant, ...body]);
}

/** The guest slot leaves the maker's users untouched. All zeros weighs without computing fat. */
export function encodeGuestProfile(person: ScalePerson | undefined): number[] {
  const details = person
    ? [person.sex === 'male' ? 0 : 1, person.ageYears, ...encodeU16be(person.heightCm * 10), 0x04]
    : [0, 0, 0, 0, 0];
  return encodeQnFrame(0xa0, 0x02, [0xfe, 0xff, 0xee, ...details, 0x02]);
}

function decodeImpedance(bytes: Uint8Array, offset: number): Partial<ScaleValues> {
  const impedanceOhm = readU16be(bytes, offset);
  const highFrequencyOhm = readU16be(bytes, offset + 2);
  const fallsWithFrequency =
    highFrequencyOhm > 0 && highFrequencyOhm < impedanceOhm * MAX_REAL_IMPEDANCE_RATIO;
  return {
    impedanceOhm: divideOptional(impedanceOhm),
    isImpedanceUntrusted: isInRange(impedanceOhm, FILLER_RANGE_OHM) && !fallsWithFrequency,
  };
}

export function decodeMeasurement(bytes: Uint8Array, divisor: number): LiveValues | undefined {
  if (bytes.length === MEASUREMENT_LENGTHS.basic) {
    const weightKg = readU16be(bytes, 3) / divisor;
    return bytes[5] === 0x01
      ? { stable: true, weightKg, ...decodeImpedance(bytes, 6) }
      : { stable: false, weightKg };
  }
  const hasMetricFrames = bytes.length === MEASUREMENT_LENGTHS.withMetrics;
  if (bytes.length !== MEASUREMENT_LENGTHS.extended && !hasMetricFrames) return undefined;
  const weightKg = readU16be(bytes, 5) / divisor;
  if (bytes[4] !== 0x02) return { stable: false, weightKg };
  return {
    stable: true,
    weightKg,
    metrics: { bodyFatPct: divideOptional(readU16be(bytes, 11), 10) },
    // The model that sends metric frames scrambles its impedance fields.
    ...(hasMetricFrames ? { awaitsComposition: true } : decodeImpedance(bytes, 7)),
  };
}

/** Adds the first (`15`, `24`) or second (`16`, `25`) metric frame of an R-MSB01 to `values`. */
export function addMetricFrame<Values extends ScaleValues>(
  values: Values,
  bytes: Uint8Array,
  part: 'first' | 'second',
): Values {
  const readTenths = (offset: number): number | undefined =>
    divideOptional(readU16be(bytes, offset), 10);
  const readShareKg = (offset: number): number | undefined =>
    divideOptional(readU16be(bytes, offset) * values.weightKg, 1000);
  if (bytes.length < 16) return values;
  const metrics: Metrics =
    part === 'first'
      ? {
          waterPct: readTenths(5),
          muscleKg: readShareKg(7),
          visceralFatLevel: divideOptional(readU8(bytes, 9)),
          bmrKcal: divideOptional(readU16be(bytes, 11)),
          proteinKg: readShareKg(13),
        }
      : {
          boneKg: readShareKg(4),
          fatFreeKg: readShareKg(6),
          subcutaneousFatPct: readTenths(8),
          skeletalMusclePct: readTenths(10),
        };
  return { ...values, metrics: { ...values.metrics, ...metrics } };
}

export function decodeStoredRecord(
  bytes: Uint8Array,
  isExtended: boolean,
): StoredReading | undefined {
  const isStoreEmpty = bytes[3] === 0;
  if (bytes.length < 19 || isStoreEmpty) return undefined;
  const offset = isExtended ? 6 : 5;
  const record = {
    deviceTimeMs: (readU32le(bytes, offset) + QN_EPOCH_SECONDS) * 1000,
    weightKg: readU16be(bytes, offset + 4) / 100,
    ...decodeImpedance(bytes, offset + 6),
  };
  if (!isExtended) return record;
  return {
    ...record,
    userId: bytes[5] === NO_SLOT ? undefined : String(bytes[5]),
    metrics: { bodyFatPct: divideOptional(readU16be(bytes, 16), 10) },
  };
}
