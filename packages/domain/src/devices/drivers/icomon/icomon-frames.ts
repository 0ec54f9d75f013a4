import { expandUuid } from '../../bluetooth-uuid';
import type { DriverContext } from '../../driver';
import { encodeU16be, readU8, readUintBe, type Bytes } from '../../wire/bytes';
import { sumBytes } from '../../wire/checksums';
import { addMaleBit, PLACEHOLDER_PERSON, PLACEHOLDER_WEIGHT_KG } from '../../wire/person';

export const ICOMON_COMMAND = expandUuid('FFB1');
export const ICOMON_LIVE = expandUuid('FFB2');
export const ICOMON_NOTIFY = [ICOMON_LIVE, expandUuid('FFB3')];
export const LONG_FRAME_LENGTH = 20;

/** The low 18 bits of the three bytes are grams; the rest are flags. */
export function readMaskedWeightKg(bytes: Bytes, offset: number): number {
  return (readUintBe(bytes, offset, 3) & 0x03ffff) / 1000;
}

export function computeFiveBitSum(bytes: Bytes): number {
  return sumBytes(bytes) & 0x1f;
}

/** Compares the low five bits of the last byte with the sum of the bytes from `startOffset`. */
export function endsWithFiveBitSum(bytes: Bytes, startOffset: number): boolean {
  return (
    (readU8(bytes, bytes.length - 1) & 0x1f) === computeFiveBitSum(bytes.slice(startOffset, -1))
  );
}

/** Height, last weight, and age with the sex in its top bit. */
export function encodeBody({
  person = PLACEHOLDER_PERSON,
  lastWeightKg = PLACEHOLDER_WEIGHT_KG,
}: DriverContext): number[] {
  return [
    Math.round(person.heightCm),
    ...encodeU16be(lastWeightKg * 100),
    addMaleBit(person.ageYears, person),
  ];
}
