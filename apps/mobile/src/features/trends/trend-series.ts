import { countDaysIn } from '@bht/domain/time';
import {
  averageSamples,
  smoothSamples,
  toAxisRange,
  toTrendPoint,
  type TrendPoint,
  type TrendSample,
} from '@bht/domain/trends';
import type { TrendMetric } from '../trend-metric';
import type { TrendSamples } from './queries';
import type { TrendView } from './use-trend-view';

export type FilledPoint = TrendPoint & { value: number };

export interface TrendSeries {
  /** The records, or their averages. */
  main: TrendPoint[];
  secondary: TrendPoint[][];
  /** The records behind their averages. */
  records?: TrendPoint[];
  smoothed?: TrendPoint[];
}

export function listPointsInView(points: TrendPoint[], { range }: TrendView): FilledPoint[] {
  const { min, max } = toAxisRange(range);
  return points.filter(
    (point): point is FilledPoint => point.value !== null && point.x >= min && point.x < max,
  );
}

/** Keeps what a drag can reveal, and one more point on each side so that lines reach the edges. */
function trimPoints(points: TrendPoint[], { range }: TrendView): TrendPoint[] {
  const { min, max } = toAxisRange(range);
  const overscan = countDaysIn(range);
  return points.filter(
    (point, index) =>
      (points[index + 1] ?? point).x >= min - overscan &&
      (points[index - 1] ?? point).x <= max + overscan,
  );
}

export function createTrendSeries(
  metric: TrendMetric,
  samples: TrendSamples,
  view: TrendView,
): TrendSeries {
  const { period, history } = view;
  const toRecordPoints = (values: TrendSample[]): TrendPoint[] =>
    trimPoints(values.map(toTrendPoint), view);
  const bucketPeriod = period ?? (metric.hasDayGaps ? 'day' : null);
  const toPoints = (values: TrendSample[]): TrendPoint[] =>
    bucketPeriod
      ? trimPoints(averageSamples(values, bucketPeriod, history), view)
      : toRecordPoints(values);
  return {
    main: toPoints(samples.main),
    secondary: samples.secondary.map(toPoints),
    records: period && metric.shape === 'line' ? toRecordPoints(samples.main) : undefined,
    smoothed:
      !period && metric.isSmoothed ? toRecordPoints(smoothSamples(samples.main)) : undefined,
  };
}
