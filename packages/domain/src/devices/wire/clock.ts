import { getISODay } from 'date-fns/getISODay';
import { encodeU16be, encodeU16le, readU16be, readU16le, type Bytes } from './bytes';

type YearByteOrder = 'le' | 'be';

export function toUnixSeconds(epochMs: number): number {
  return Math.floor(epochMs / 1000);
}

/** Positive east of Greenwich. */
export function getUtcOffsetMinutes(epochMs: number): number {
  return -new Date(epochMs).getTimezoneOffset();
}

export function getLocalTimeParts(
  epochMs: number,
): Record<'year' | 'month' | 'day' | 'hour' | 'minute' | 'second', number> {
  const date = new Date(epochMs);
  return {
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    second: date.getSeconds(),
  };
}

/** Decodes the seven-byte Bluetooth Date Time, which is in local time, to epoch milliseconds. */
export function decodeDateTime(bytes: Bytes, offset: number, order: YearByteOrder = 'le'): number {
  const year = order === 'le' ? readU16le(bytes, offset) : readU16be(bytes, offset);
  const [month = 1, day = 1, hour = 0, minute = 0, second = 0] = bytes.slice(offset + 2);
  return new Date(year, month - 1, day, hour, minute, second).getTime();
}

export function encodeDateTime(epochMs: number, order: YearByteOrder = 'le'): number[] {
  const { year, month, day, hour, minute, second } = getLocalTimeParts(epochMs);
  const yearBytes = order === 'le' ? encodeU16le(year) : encodeU16be(year);
  return [...yearBytes, month, day, hour, minute, second];
}

/** The value of the Current Time characteristic. */
export function encodeCurrentTime(epochMs: number): number[] {
  return [...encodeDateTime(epochMs), getISODay(epochMs), 0, 0];
}
