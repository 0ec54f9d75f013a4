import type { MetricKey, Metrics } from '../../../body';
import type { DriverContext } from '../../driver';
import { divideOptional, hasBytesAt } from '../../wire/bytes';
import { appendSum, endsWithSum } from '../../wire/checksums';
import { getLocalTimeParts } from '../../wire/clock';
import { PLACEHOLDER_PERSON } from '../../wire/person';

export const HEADER = [0xac, 0x02];
export const FRAME_KINDS = { final: 0xca, composition: 0xcb, command: 0xcc, settling: 0xce };

const FRAME_LENGTH = 8;
const UNIT_CODES = { kg: 0, lb: 1, st: 2 };
const PROTEIN_PCT_RESULT = 10;
// Result 5 is left out, because sources disagree on whether it is muscle or lean mass.
const RESULT_METRICS: Partial<Record<number, [key: MetricKey, divisor: number]>> = {
  2: ['bodyFatPct', 10],
  3: ['subcutaneousFatPct', 10],
  4: ['visceralFatLevel', 1],
  6: ['bmrKcal', 1],
  7: ['boneKg', 10],
  8: ['waterPct', 10],
};

/** The valid frames of a notification, which holds one or two. */
export function splitFrames(bytes: Uint8Array): Uint8Array[] {
  if (bytes.length % FRAME_LENGTH !== 0) return [];
  return [bytes.subarray(0, FRAME_LENGTH), bytes.subarray(FRAME_LENGTH)].filter(
    (frame) =>
      frame.length === FRAME_LENGTH &&
      hasBytesAt(frame, 0, HEADER) &&
      endsWithSum(frame.subarray(2)),
  );
}

export function encodeHandshake({
  nowMs,
  weightUnit,
  person = PLACEHOLDER_PERSON,
}: DriverContext): number[][] {
  const { year, month, day, hour, minute, second } = getLocalTimeParts(nowMs);
  return [
    [0xf7, 0, 0, 0],
    [0xfa, 0, 0, 0],
    [0xfb, person.sex === 'male' ? 1 : 2, person.ageYears, Math.round(person.heightCm)],
    [0xfd, year - 2000, month, day],
    [0xfc, hour, minute, second],
    [0xfe, 0x06, UNIT_CODES[weightUnit], 0],
  ].map((body) => [...HEADER, ...appendSum([...body, FRAME_KINDS.command])]);
}

export function decodeResult(resultIndex: number, rawValue: number, weightKg: number): Metrics {
  if (resultIndex === PROTEIN_PCT_RESULT)
    return { proteinKg: divideOptional(rawValue * weightKg, 1000) };
  const [key, divisor] = RESULT_METRICS[resultIndex] ?? [];
  return key ? { [key]: divideOptional(rawValue, divisor) } : {};
}
