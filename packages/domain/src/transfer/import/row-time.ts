import { createTimestamp, createTimestampAt, type Timestamp } from '../../time';
import { toDateTime, type DateTime } from '../readers/read-date';
import type { RowTime } from './import-row';

const MS_PER_MINUTE = 60_000;
const DEFAULT_TIME = '12:00:00';

function formatTimestamp({ day, time = DEFAULT_TIME }: DateTime, offsetMinutes: number): Timestamp {
  const offset = toDateTime(Math.abs(offsetMinutes) * MS_PER_MINUTE).time.slice(0, 5);
  return `${day}T${time}.000${offsetMinutes < 0 ? '-' : '+'}${offset}` as Timestamp;
}

function toUtcEpochMs(dateTime: DateTime): number {
  return Date.parse(formatTimestamp(dateTime, 0));
}

/** A time in UTC says nothing of where it was taken, so it gets the device's offset. */
export function toRowTime(dateTime: DateTime): RowTime {
  const { day, time, offsetMinutes } = dateTime;
  if (offsetMinutes === undefined)
    return { day, time, timestamp: createTimestampAt(day, time ?? DEFAULT_TIME) };
  const timestamp =
    offsetMinutes === 0
      ? createTimestamp(toUtcEpochMs(dateTime))
      : formatTimestamp(dateTime, offsetMinutes);
  return { day, time, timestamp };
}

/** The local time at `offsetMinutes` for a date and time in UTC. */
export function applyUtcOffset(utc: DateTime, offsetMinutes: number): RowTime {
  const local = toDateTime(toUtcEpochMs(utc) + offsetMinutes * MS_PER_MINUTE);
  return { ...local, timestamp: formatTimestamp(local, offsetMinutes) };
}
