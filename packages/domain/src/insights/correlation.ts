import { groupBy, zipWith } from 'es-toolkit/array';
import { mean, meanBy } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { errorFunction, modeFast, sampleCorrelation } from 'simple-statistics';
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
  const commonest = modeFast(values);
  return values.filter((value) => value !== commonest).length >= MIN_VARYING_DAYS;
}

/** Tied values share the mean of their ranks. */
function toRanks(values: number[]): number[] {
  const sorted = Float64Array.from(values).sort();
  return values.map((value) => (sorted.indexOf(value) + sorted.lastIndexOf(value)) / 2);
}

/** Subtracts from each value the mean of those within `DETREND_RADIUS_DAYS`, with a sliding window. */
function subtractLocalMeans(values: number[], epochDays: number[]): number[] {
  let startIndex = 0;
  let endIndex = 0;
  return zipWith(values, epochDays, (value, epochDay) => {
    while ((epochDays[startIndex] ?? Infinity) < epochDay - DETREND_RADIUS_DAYS) startIndex += 1;
    while ((epochDays[endIndex] ?? Infinity) <= epochDay + DETREND_RADIUS_DAYS) endIndex += 1;
    return value - mean(values.slice(startIndex, endIndex));
  });
}

function subtractWeekdayMeans(values: number[], epochDays: number[]): number[] {
  const entries = zipWith(values, epochDays, (value, epochDay) => ({
    value,
    weekday: epochDay % DAYS_PER_WEEK,
  }));
  const means = mapValues(
    groupBy(entries, ({ weekday }) => weekday),
    (group) => meanBy(group, ({ value }) => value),
  );
  return entries.map(({ value, weekday }) => value - (means[weekday] ?? 0));
}

/** Removes slow drift and the weekly rhythm, which make unrelated series correlate. */
function computeResiduals(values: number[], epochDays: number[]): number[] {
  return subtractWeekdayMeans(subtractLocalMeans(toRanks(values), epochDays), epochDays);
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
