import { mean, sum } from 'simple-statistics';
import type { AssessedMetric, BandLevel, MetricKey } from '../body';
import { addDays, DAYS_PER_WEEK, getTrailingRange, type Day } from '../time';
import { sliceSeries, type DailyRecords } from './daily-records';

// One metric per finding, because related ones share a band. High lean mass is harmless.
const NOTABLE_LEVELS: Partial<Record<MetricKey, BandLevel[]>> = {
  bmi: ['low', 'high'],
  bodyFatPct: ['low', 'high'],
  muscleKg: ['low'],
  asmi: ['low'],
  visceralFatLevel: ['high'],
};

const WEEKLY_AGGREGATES = {
  weightKg: mean,
  kcal: mean,
  exerciseMin: sum,
  moodScore: mean,
  habitCount: sum,
};

export type ReviewedSeries = keyof typeof WEEKLY_AGGREGATES;

export const REVIEWED_SERIES = Object.keys(WEEKLY_AGGREGATES) as ReviewedSeries[];

export interface WeeklyChange {
  series: ReviewedSeries;
  value: number;
  /** Undefined if the week before has no record. */
  difference: number | undefined;
}

export function listNotableMetrics(metrics: AssessedMetric[]): AssessedMetric[] {
  return metrics.filter(({ key, band }) => band && NOTABLE_LEVELS[key]?.includes(band.level));
}

/** Compares the 7 days that end on `day` with the 7 days before them. */
export function compareWeeks(records: DailyRecords, day: Day): WeeklyChange[] {
  return REVIEWED_SERIES.flatMap((series) => {
    const [value, previous] = [day, addDays(day, -DAYS_PER_WEEK)].map((lastDay) => {
      const values = [
        ...sliceSeries(records[series], getTrailingRange(lastDay, DAYS_PER_WEEK)).values(),
      ];
      return values.length > 0 ? WEEKLY_AGGREGATES[series](values) : undefined;
    });
    if (value === undefined) return [];
    return { series, value, difference: previous === undefined ? undefined : value - previous };
  });
}
