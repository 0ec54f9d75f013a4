import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { StoredReading } from '../../reading';
import { divideOptional, readU8, readU16be, readU32be, type Bytes } from '../../wire/bytes';

export const OPCODES = {
  createUser: 0x31,
  listUsers: 0x33,
  user: 0x34,
  weigh: 0x40,
  listHistory: 0x41,
  historyPart: 0x42,
  listUnknown: 0x46,
  unknownRecord: 0x47,
  setUnit: 0x4d,
  status: 0x4f,
  live: 0x58,
  resultPart: 0x59,
  reply: 0xf0,
  acknowledgement: 0xf1,
};
export const WEIGHT_DIVISOR = 20;

const PART_LENGTH = 11;

export function readUserId(bytes: Uint8Array, offset: number): string {
  return BigInt(`0x0${bytesToHex(bytes.subarray(offset, offset + 8))}`).toString();
}

export function encodeUserId(userId: string): number[] {
  return [...hexToBytes(BigInt(userId).toString(16).padStart(16, '0').slice(-16))];
}

/** Data frames carry their count at offset 2 and their one-based index at offset 3. */
export function isLastOfList(bytes: Uint8Array): boolean {
  return bytes[2] === bytes[3];
}

/** Bone mass is left out: captured values are 11 to 14 kg, where other scales report about 3. */
export function decodeRecord(bytes: Bytes): StoredReading {
  const readTenths = (offset: number): number | undefined =>
    divideOptional(readU16be(bytes, offset), 10);
  const impedanceOhm = divideOptional(readU16be(bytes, 6));
  const metrics = {
    bodyFatPct: readTenths(8),
    waterPct: readTenths(10),
    skeletalMusclePct: readTenths(12),
    bmrKcal: divideOptional(readU16be(bytes, 16)),
  };
  return {
    deviceTimeMs: readU32be(bytes, 0) * 1000,
    weightKg: readU16be(bytes, 4) / WEIGHT_DIVISOR,
    impedanceOhm,
    // Composition computed without an impedance is far off.
    metrics: impedanceOhm ? metrics : {},
  };
}

/** A record takes two consecutive frames. The returned function yields it at the second. */
export function createRecordJoiner(): (
  bytes: Uint8Array,
  isFirstPart: boolean,
) => StoredReading | undefined {
  let firstFrame: Uint8Array | undefined;
  return (bytes, isFirstPart) => {
    const previous = firstFrame;
    const isWhole = bytes.length === 4 + PART_LENGTH;
    firstFrame = isFirstPart && isWhole ? bytes : undefined;
    if (isFirstPart || !isWhole || !previous) return undefined;
    const isConsecutive = previous[1] === bytes[1] && readU8(previous, 3) + 1 === bytes[3];
    return isConsecutive
      ? decodeRecord([...previous.subarray(4), ...bytes.subarray(4)])
      : undefined;
  };
}
