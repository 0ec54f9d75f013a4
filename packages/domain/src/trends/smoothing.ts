import { countDaysBetween } from '../time';
import type { TrendSample } from './sample';

const DAILY_RETENTION = 0.9;

/** Samples older than this contribute under 0.01 % to the smoothed value, and need not be loaded. */
export const SMOOTHING_WARM_UP_DAYS = 90;

/** An exponential moving average of each day's first sample, weighted by the days between them. */
export function smoothSamples(samples: TrendSample[]): TrendSample[] {
  const smoothed: TrendSample[] = [];
  for (const sample of samples) {
    const previous = smoothed.at(-1);
    if (!previous) {
      smoothed.push(sample);
    } else if (previous.day !== sample.day) {
      const gain = 1 - DAILY_RETENTION ** countDaysBetween(previous.day, sample.day);
      smoothed.push({ ...sample, value: previous.value + gain * (sample.value - previous.value) });
    }
  }
  return smoothed;
}
