import { groupBy } from 'es-toolkit/array';
import { range as listIntegers, meanBy } from 'es-toolkit/math';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthIndex,
  getMonthRange,
  getTrailingRange,
  type Day,
  type DayRange,
} from '../time';
import type { TrendPoint, TrendSample } from './sample';
import { toAxisRange } from './viewport';

export const TREND_PERIODS = ['day', 'week', 'month'] as const;

export type TrendPeriod = (typeof TREND_PERIODS)[number];

/** Nominal lengths. A month's bucket is the calendar month. */
export const PERIOD_DAY_COUNTS: Record<TrendPeriod, number> = {
  day: 1,
  week: DAYS_PER_WEEK,
  month: 30,
};

function getBucketIndex(day: Day, period: TrendPeriod, latestDay: Day): number {
  if (period === 'month') return getMonthIndex(day);
  return Math.ceil(countDaysBetween(latestDay, day) / PERIOD_DAY_COUNTS[period]);
}

function getBucketRange(index: number, period: TrendPeriod, latestDay: Day): DayRange {
  if (period === 'month') return getMonthRange(index);
  const dayCount = PERIOD_DAY_COUNTS[period];
  return getTrailingRange(addDays(latestDay, index * dayCount), dayCount);
}

/**
 * One point for each period between the first and last of the ascending `samples`. Weeks are counted
 * back from the end of `history`, so they do not depend on which part of it is loaded.
 */
export function averageSamples(
  samples: TrendSample[],
  period: TrendPeriod,
  history: DayRange,
): TrendPoint[] {
  const [first] = samples;
  const last = samples.at(-1);
  if (!first || !last) return [];

  const getIndex = ({ day }: TrendSample): number => getBucketIndex(day, period, history.to);
  const buckets = groupBy(samples, getIndex);
  return listIntegers(getIndex(first), getIndex(last) + 1).map((index) => {
    const bucket = buckets[index] ?? [];
    const range = getBucketRange(index, period, history.to);
    // The midpoint of an incomplete first or last period could lie where no pan can reach.
    const { min, max } = toAxisRange({
      from: range.from > history.from ? range.from : history.from,
      to: range.to < history.to ? range.to : history.to,
    });
    return {
      x: (min + max) / 2,
      value: bucket.length > 0 ? meanBy(bucket, ({ value }) => value) : null,
      range,
      sampleCount: bucket.length,
    };
  });
}
