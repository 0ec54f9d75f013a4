import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import type { Day } from './day';

export const timestampSchema = z.iso.datetime({ offset: true }).brand<'Timestamp'>();

/**
 * An instant with the UTC offset at which it was recorded: `2027-01-14T19:30:00.000-05:00`.
 * The local day and time are read from the text, so a later time-zone change moves neither.
 */
export type Timestamp = z.infer<typeof timestampSchema>;

export const utcOffsetSchema = z
  .string()
  .regex(/^[+-](0\d|1[0-4]):[0-5]\d$/, 'Expected +HH:MM or -HH:MM');

/** Uses the device's UTC offset at `epochMs`. */
export function createTimestamp(epochMs: number): Timestamp {
  return formatRFC3339(epochMs, { fractionDigits: 3 }) as Timestamp;
}

/** The instant at which the device's clock shows `wallTime` (`HH:MM` or `HH:MM:SS`) on `day`. */
export function createTimestampAt(day: Day, wallTime: string): Timestamp {
  return createTimestamp(parseISO(`${day}T${wallTime}`).getTime());
}

/** The timestamp for a new record on `day`: now, or the current wall time on an earlier day. */
export function createTimestampOnDay(day: Day, nowMs: number): Timestamp {
  const now = createTimestamp(nowMs);
  return getDay(now) === day ? now : createTimestampAt(day, now.slice(11, 23));
}

export function getDay(timestamp: Timestamp | Day): Day {
  return timestamp.slice(0, 10) as Day;
}

/** The device's calendar date at `epochMs`. */
export function getLocalDay(epochMs: number): Day {
  return getDay(createTimestamp(epochMs));
}

export function getWallTime(timestamp: Timestamp): string {
  return timestamp.slice(11, 16);
}

/** `+HH:MM` or `-HH:MM`. */
export function getUtcOffset(timestamp: Timestamp): string {
  return timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6);
}

export function toEpochMs(timestamp: Timestamp | Day): number {
  return Date.parse(timestamp);
}

/** Changes a record's day and time. On its own day, a record from another time zone keeps its offset. */
export function changeTimestamp(original: Timestamp, day: Day, wallTime: string): Timestamp {
  const offset = getUtcOffset(original);
  const isFromOtherZone = offset !== getUtcOffset(createTimestamp(toEpochMs(original)));
  return isFromOtherZone && day === getDay(original)
    ? (`${day}T${wallTime}:00.000${offset}` as Timestamp)
    : createTimestampAt(day, wallTime);
}
