import { uniq } from 'es-toolkit/array';
import type { Day, DayRange } from '../time';

/** In ascending order of day. A missing day is unknown, not zero. */
export type DailySeries = Map<Day, number>;

export interface DailyRecords {
  /** The first reading of each day. */
  weightKg: DailySeries;
  kcal: DailySeries;
  carbsG: DailySeries;
  exerciseMin: DailySeries;
  moodScore: DailySeries;
  habitCount: DailySeries;
}

export function sliceSeries(series: DailySeries, { from, to }: DayRange): DailySeries {
  return new Map([...series].filter(([day]) => day >= from && day <= to));
}

/**
 * Nobody logs a rest day. From the first entry of `series` on, a day counts as 0 if the person
 * recorded something else on it, and otherwise stays unknown.
 */
export function fillRestDays(series: DailySeries, records: DailyRecords): DailySeries {
  const [firstDay] = series.keys();
  if (!firstDay) return series;
  const recordedDays = (Object.values(records) as DailySeries[]).flatMap((other) => [
    ...other.keys(),
  ]);
  return new Map(
    uniq(recordedDays)
      .filter((day) => day >= firstDay)
      .sort()
      .map((day) => [day, series.get(day) ?? 0]),
  );
}
