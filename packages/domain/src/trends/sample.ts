import { MS_PER_DAY, toEpochDay, type Day, type DayRange, type Timestamp } from '../time';

export interface TrendSample {
  day: Day;
  /** Absent for a daily total. */
  timestamp?: Timestamp;
  value: number;
}

/** One record, or the average of a period. */
export interface TrendPoint {
  /** Days since 1970-01-01 on the wall clock, with the time of day as the fraction. */
  x: number;
  /** Null for a period without records. */
  value: number | null;
  range: DayRange;
  timestamp?: Timestamp;
  sampleCount: number;
}

export function toTrendPoint({ day, timestamp, value }: TrendSample): TrendPoint {
  // The wall time is read as UTC, so that neither travel nor daylight saving moves a point.
  const x = timestamp
    ? Date.parse(`${timestamp.slice(0, 16)}:00Z`) / MS_PER_DAY
    : toEpochDay(day) + 0.5;
  return { x, value, timestamp, range: { from: day, to: day }, sampleCount: 1 };
}
