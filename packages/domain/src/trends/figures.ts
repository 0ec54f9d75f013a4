import { extent, mean } from 'simple-statistics';
import type { TrendSample } from './sample';

export interface PeriodFigures {
  /** The last value minus the first. */
  change: number;
  average: number;
  lowest: number;
  highest: number;
}

/** Undefined without samples. */
export function computePeriodFigures(samples: TrendSample[]): PeriodFigures | undefined {
  const values = samples.map(({ value }) => value);
  const [first] = values;
  const last = values.at(-1);
  if (first === undefined || last === undefined) return undefined;
  const [lowest, highest] = extent(values);
  return { change: last - first, average: mean(values), lowest, highest };
}
