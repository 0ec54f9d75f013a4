import { clamp } from 'es-toolkit/math';
import {
  addDays,
  countDaysBetween,
  countDaysIn,
  getTrailingRange,
  toEpochDay,
  type DayRange,
} from '../time';
import type { NumberRange } from '../validation';

export const TREND_SPANS = ['day', 'week', 'month', 'year', 'all', 'custom'] as const;

export type TrendSpan = (typeof TREND_SPANS)[number];

const SPAN_DAY_COUNTS = { day: 1, week: 7, month: 30, year: 365 };
const MIN_VISIBLE_PERIODS = 4;

/** The days in view, and the choice that set their number. */
export interface TrendViewport {
  span: TrendSpan;
  range: DayRange;
}

/** `history` runs from the earliest record to the day on which the viewport ends. */
export function createViewport(
  span: Exclude<TrendSpan, 'custom'>,
  history: DayRange,
): TrendViewport {
  return {
    span,
    range: span === 'all' ? history : getTrailingRange(history.to, SPAN_DAY_COUNTS[span]),
  };
}

/** Widens `viewport`, if necessary, to the shortest span that holds several periods. */
export function widenViewport(viewport: TrendViewport, periodDayCount: number): TrendViewport {
  const minDayCount = periodDayCount * MIN_VISIBLE_PERIODS;
  if (viewport.span === 'all' || countDaysIn(viewport.range) >= minDayCount) return viewport;
  const span = (['week', 'month'] as const).find((name) => SPAN_DAY_COUNTS[name] >= minDayCount);
  return createViewport(span ?? 'year', viewport.range);
}

/** How many days `range` can move back (`min`) and forward (`max`) before it reaches an end of `bounds`. */
export function getShiftLimits(range: DayRange, bounds: DayRange): NumberRange {
  return {
    min: Math.min(0, countDaysBetween(range.from, bounds.from)),
    max: Math.max(0, countDaysBetween(range.to, bounds.to)),
  };
}

export function shiftRange(range: DayRange, dayCount: number, bounds: DayRange): DayRange {
  const { min, max } = getShiftLimits(range, bounds);
  const shift = clamp(dayCount, min, max);
  return { from: addDays(range.from, shift), to: addDays(range.to, shift) };
}

/** The extent of `range` in the units of `TrendPoint.x`. */
export function toAxisRange({ from, to }: DayRange): NumberRange {
  return { min: toEpochDay(from), max: toEpochDay(to) + 1 };
}
