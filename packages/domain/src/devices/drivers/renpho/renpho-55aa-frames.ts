import type { DriverContext } from '../../driver';
import type { ScaleValues } from '../../reading';
import {
  divideOptional,
  encodeU16be,
  encodeU32be,
  hasBytesAt,
  readU8,
  readU16be,
  readU32be,
} from '../../wire/bytes';
import { appendSum, endsWithSum } from '../../wire/checksums';
import { getUtcOffsetMinutes, toUnixSeconds } from '../../wire/clock';
import { PLACEHOLDER_PERSON, PLACEHOLDER_WEIGHT_KG } from '../../wire/person';

const HEADER = [0x55, 0xaa];
const UNIT_CODES = { kg: 1, lb: 2, st: 3 };
// The low four bits are the guest slot, 9. Any other slot overwrites one of the maker's users.
const GUEST_CODES = { male: 0x19, female: 0x29 };

export function encodeFrame(command: number, payload: number[]): number[] {
  return appendSum([...HEADER, command, ...encodeU16be(payload.length), ...payload]);
}

export function parseFrame(
  bytes: Uint8Array,
): { command: number; payload: Uint8Array } | undefined {
  const isValid =
    hasBytesAt(bytes, 0, HEADER) && bytes.length === readU16be(bytes, 3) + 6 && endsWithSum(bytes);
  return isValid ? { command: readU8(bytes, 2), payload: bytes.subarray(5, -1) } : undefined;
}

export function encodeClock({ nowMs }: DriverContext): number[] {
  const offsetMinutes = getUtcOffsetMinutes(nowMs);
  const zone = [offsetMinutes < 0 ? 1 : 0, Math.floor(Math.abs(offsetMinutes) / 60)];
  return encodeFrame(0x97, [0x01, 0, 0, ...encodeU32be(toUnixSeconds(nowMs)), ...zone]);
}

export function encodeGuestProfile({
  person,
  lastWeightKg = PLACEHOLDER_WEIGHT_KG,
}: DriverContext): number[] {
  const { sex, birth, heightCm } = person ?? PLACEHOLDER_PERSON;
  const impedanceMode = person ? 0x05 : 0x06;
  return encodeFrame(0x96, [
    GUEST_CODES[sex],
    ...encodeU16be(birth.year),
    birth.month,
    birth.day,
    ...encodeU16be(heightCm * 10),
    ...encodeU32be(lastWeightKg * 100),
    0xa9,
    0xff,
    impedanceMode,
  ]);
}

/** The third payload byte stays zero: other values overwrite the owner's no-current setting. */
export function encodeUnit({ weightUnit }: DriverContext): number[] {
  return encodeFrame(0x90, [UNIT_CODES[weightUnit], 0, 0, 0]);
}

export function decodeBasicValues(payload: Uint8Array, offset: number): ScaleValues {
  return {
    weightKg: readU32be(payload, offset) / 100,
    impedanceOhm: divideOptional(readU16be(payload, offset + 4)),
  };
}

export function decodeExtendedValues(payload: Uint8Array, offset: number): ScaleValues {
  return {
    ...decodeBasicValues(payload, offset),
    metrics: {
      bodyFatPct: divideOptional(readU16be(payload, offset + 8), 10),
    },
  };
}
