import { z } from 'zod';

export const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
export const MEAN_DAYS_PER_MONTH = 30.4375;
const EARLIEST_TYPED_DAY = '1900-01-01';

export const daySchema = z.iso.date().brand<'Day'>();

/** A calendar date, `YYYY-MM-DD`, with no time zone. Days compare correctly as strings. */
export type Day = z.infer<typeof daySchema>;

/** For a typed date from 1900 to `today`. */
export function createPastDaySchema(today: Day): typeof daySchema {
  return daySchema.refine((day) => day >= EARLIEST_TYPED_DAY && day <= today);
}

/** Both ends are inclusive. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Days since 1970-01-01. The arithmetic is in UTC, so daylight saving cannot shift it. */
export function toEpochDay(day: Day): number {
  return Date.parse(day) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): Day {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10) as Day;
}

export function addDays(day: Day, dayCount: number): Day {
  return fromEpochDay(toEpochDay(day) + dayCount);
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: Day, to: Day): number {
  return toEpochDay(to) - toEpochDay(from);
}

export function countDaysIn({ from, to }: DayRange): number {
  return countDaysBetween(from, to) + 1;
}

export function listDays(range: DayRange): Day[] {
  return Array.from({ length: countDaysIn(range) }, (_, index) => addDays(range.from, index));
}

/** The range of `dayCount` days that ends on `to`. */
export function getTrailingRange(to: Day, dayCount: number): DayRange {
  return { from: addDays(to, 1 - dayCount), to };
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(day: Day): number {
  return new Date(day).getUTCDay() || DAYS_PER_WEEK;
}

/** The Monday-to-Sunday week that contains `day`. */
export function getWeekRange(day: Day): DayRange {
  const from = addDays(day, 1 - getIsoWeekday(day));
  return { from, to: addDays(from, DAYS_PER_WEEK - 1) };
}

/** Months since January of year 0. */
export function getMonthIndex(day: Day): number {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
}

export function getMonthRange(monthIndex: number): DayRange {
  const getFirstDay = (index: number): Day =>
    fromEpochDay(Date.UTC(Math.floor(index / 12), index % 12) / MS_PER_DAY);
  return { from: getFirstDay(monthIndex), to: addDays(getFirstDay(monthIndex + 1), -1) };
}

/** Completed years between `birthDate` and `day`. */
export function getAgeYears(birthDate: Day, day: Day): number {
  const yearCount = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return day.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}
