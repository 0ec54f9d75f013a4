import { bytesToHex } from '@noble/hashes/utils.js';

export type Bytes = Uint8Array | number[];

export function hasBit(value: number, bitIndex: number): boolean {
  return ((value >> bitIndex) & 1) === 1;
}

/** A byte past the end reads as zero, so no reader throws. Drivers check a frame's length first. */
export function readU8(bytes: Bytes, offset: number): number {
  return bytes[offset] ?? 0;
}

export function readUintBe(bytes: Bytes, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = 0; index < byteCount; index++)
    value = value * 256 + readU8(bytes, offset + index);
  return value;
}

export function readUintLe(bytes: Bytes, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = byteCount - 1; index >= 0; index--)
    value = value * 256 + readU8(bytes, offset + index);
  return value;
}

export const readU16be = (bytes: Bytes, offset: number): number => readUintBe(bytes, offset, 2);
export const readU16le = (bytes: Bytes, offset: number): number => readUintLe(bytes, offset, 2);
export const readU32be = (bytes: Bytes, offset: number): number => readUintBe(bytes, offset, 4);
export const readU32le = (bytes: Bytes, offset: number): number => readUintLe(bytes, offset, 4);

function encodeUintLe(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => (Math.round(value) >>> (8 * index)) & 0xff,
  );
}

export const encodeU16le = (value: number): number[] => encodeUintLe(value, 2);
export const encodeU16be = (value: number): number[] => encodeUintLe(value, 2).reverse();
export const encodeU32le = (value: number): number[] => encodeUintLe(value, 4);
export const encodeU32be = (value: number): number[] => encodeUintLe(value, 4).reverse();

export function createZeros(byteCount: number): number[] {
  return new Array<number>(byteCount).fill(0);
}

export function hasBytesAt(bytes: Bytes, offset: number, expected: number[]): boolean {
  return expected.every((byte, index) => bytes[offset + index] === byte);
}

/** For a field in which zero means that the device measured nothing. */
export function divideOptional(rawValue: number, divisor = 1): number | undefined {
  return rawValue === 0 ? undefined : rawValue / divisor;
}

export function decodeAscii(bytes: Bytes): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

export function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

/** Undefined if the six bytes at `offset` are missing or all zero. */
export function readMacAddress(
  bytes: Bytes | undefined,
  offset: number,
  order: 'forward' | 'reversed',
): string | undefined {
  const address = Uint8Array.from(bytes?.slice(offset, offset + 6) ?? []);
  if (address.length < 6 || address.every((byte) => byte === 0)) return undefined;
  return bytesToHex(order === 'reversed' ? address.reverse() : address);
}
