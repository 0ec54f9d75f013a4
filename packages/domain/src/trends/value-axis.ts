import { range as listIntegers, round } from 'es-toolkit/math';
import { extent } from 'simple-statistics';
import type { NumberRange } from '../validation';

const MAX_INTERVAL_COUNT = 5;

export interface ValueAxis extends NumberRange {
  ticks: number[];
  /** The decimals that the tick labels need. */
  decimals: number;
}

function roundUpToNiceStep(step: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(step));
  return magnitude * ([1, 2, 5].find((factor) => factor >= round(step / magnitude, 6)) ?? 10);
}

/** Round limits and ticks around `values`, with no more than `maxDecimals` decimals. */
export function createValueAxis(values: number[], maxDecimals: number): ValueAxis {
  if (values.length === 0) return { min: 0, max: 1, ticks: [], decimals: 0 };
  const [lowest, highest] = extent(values);
  const step = roundUpToNiceStep(
    Math.max((highest - lowest) / MAX_INTERVAL_COUNT, 10 ** -maxDecimals),
  );
  const lowIndex = Math.floor(round(lowest / step, 6));
  const highIndex = Math.ceil(round(highest / step, 6));
  const padding = lowIndex === highIndex ? 1 : 0;
  // Values that are all zero get no negative tick, because bars start at zero.
  const firstIndex = lowIndex === 0 ? 0 : lowIndex - padding;
  const ticks = listIntegers(firstIndex, highIndex + padding + 1).map((index) =>
    round(index * step, maxDecimals),
  );
  const [min, max] = extent(ticks);
  return { min, max, ticks, decimals: Math.max(0, -Math.floor(round(Math.log10(step), 6))) };
}
