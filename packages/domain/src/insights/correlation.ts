import { countBy } from 'es-toolkit/array';
import { errorFunction, mean, sampleCorrelation } from 'simple-statistics';
import { DAYS_PER_WEEK } from '../time';

export const MIN_PAIRED_DAYS = 28;
const MIN_VARYING_DAYS = 7;
const MIN_EFFECTIVE_DAYS = 10;
const DETREND_RADIUS_DAYS = 7;
const MIN_CONSECUTIVE_PAIRS = 10;
const DEFAULT_AUTOCORRELATION = 0.5;

/** Three parallel arrays, in ascending order of day. */
export interface PairedValues {
  epochDays: number[];
  xs: number[];
  ys: number[];
}

export interface Correlation {
  r: number;
  effectiveDayCount: number;
  pValue: number;
}

function hasVariation(values: number[]): boolean {
  return values.length - Math.max(...Object.values(countBy(values, String))) >= MIN_VARYING_DAYS;
}

/** Tied values share the mean of their ranks. */
function toRanks(values: number[]): number[] {
  const sorted = [...values].sort((left, right) => left - right);
  return values.map((value) => (sorted.indexOf(value) + sorted.lastIndexOf(value)) / 2);
}

/** Subtracts from each value the mean of the values whose distance in days satisfies `isInGroup`. */
function subtractGroupMeans(
  values: number[],
  epochDays: number[],
  isInGroup: (distanceDays: number) => boolean,
): number[] {
  const getDistance = (first: number, second: number): number =>
    Math.abs((epochDays[first] ?? 0) - (epochDays[second] ?? 0));
  return values.map(
    (value, index) =>
      value - mean(values.filter((_, other) => isInGroup(getDistance(index, other)))),
  );
}

/** Removes slow drift and the weekly rhythm, which make unrelated series correlate. */
function computeResiduals(values: number[], epochDays: number[]): number[] {
  const detrended = subtractGroupMeans(
    toRanks(values),
    epochDays,
    (distance) => distance <= DETREND_RADIUS_DAYS,
  );
  return subtractGroupMeans(detrended, epochDays, (distance) => distance % DAYS_PER_WEEK === 0);
}

function computeAutocorrelation(values: number[], epochDays: number[]): number {
  const hasNextDay = (index: number): boolean =>
    epochDays[index + 1] === (epochDays[index] ?? NaN) + 1;
  const earlier = values.filter((_, index) => hasNextDay(index));
  const later = values.filter((_, index) => hasNextDay(index - 1));
  return earlier.length < MIN_CONSECUTIVE_PAIRS
    ? DEFAULT_AUTOCORRELATION
    : sampleCorrelation(earlier, later);
}

/** A rank correlation that allows for drift, weekdays and autocorrelation. Undefined without enough data. */
export function computeCorrelation({ epochDays, xs, ys }: PairedValues): Correlation | undefined {
  if (epochDays.length < MIN_PAIRED_DAYS || !hasVariation(xs) || !hasVariation(ys))
    return undefined;
  const residualXs = computeResiduals(xs, epochDays);
  const residualYs = computeResiduals(ys, epochDays);
  const r = sampleCorrelation(residualXs, residualYs);

  const persistence = Math.max(
    0,
    computeAutocorrelation(residualXs, epochDays) * computeAutocorrelation(residualYs, epochDays),
  );
  const spanDays = Math.max(...epochDays) - Math.min(...epochDays) + 1;
  const degreesOfFreedom =
    epochDays.length - (DAYS_PER_WEEK - 1) - spanDays / (2 * DETREND_RADIUS_DAYS + 1);
  const effectiveDayCount = (degreesOfFreedom * (1 - persistence)) / (1 + persistence);
  if (Number.isNaN(r + effectiveDayCount) || effectiveDayCount < MIN_EFFECTIVE_DAYS)
    return undefined;

  const z = Math.atanh(Math.min(Math.abs(r), 1)) * Math.sqrt(effectiveDayCount - 3);
  return { r, effectiveDayCount, pValue: 1 - errorFunction(z / Math.SQRT2) };
}
