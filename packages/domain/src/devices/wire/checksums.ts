import crc16modbus from 'crc/calculators/crc16modbus';
import { sum } from 'es-toolkit/math';
import { encodeU16be, readU16be, type Bytes } from './bytes';

export function sumBytes(bytes: Bytes): number {
  return sum([...bytes]) & 0xff;
}

export function xorBytes(bytes: Bytes): number {
  return [...bytes].reduce((result, byte) => result ^ byte, 0);
}

export function appendSum(bytes: number[]): number[] {
  return [...bytes, sumBytes(bytes)];
}

export function appendXor(bytes: number[]): number[] {
  return [...bytes, xorBytes(bytes)];
}

export function endsWithSum(bytes: Bytes): boolean {
  return bytes.at(-1) === sumBytes(bytes.slice(0, -1));
}

export function endsWithXor(bytes: Bytes): boolean {
  return bytes.at(-1) === xorBytes(bytes.slice(0, -1));
}

/** CRC-16/MODBUS, high byte first. */
export function appendCrc(bytes: number[]): number[] {
  return [...bytes, ...encodeU16be(crc16modbus(Uint8Array.from(bytes)))];
}

export function endsWithCrc(bytes: Uint8Array): boolean {
  return readU16be(bytes, bytes.length - 2) === crc16modbus(bytes.subarray(0, -2));
}
