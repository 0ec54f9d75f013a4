import { round } from 'es-toolkit/math';
import { countDaysBetween, type Day } from '../time';

// Product thresholds that catch typing errors. They are not medical limits.
const BASE_FRACTION = 0.05;
const FRACTION_PER_DAY = 0.0025;
const MAX_FRACTION = 0.3;
const MIN_JUMPS = { weightKg: 0.5, girthCm: 4 };

interface DatedValue {
  day: Day;
  value: number;
}

/** Whether `current` is so far from `previous` that it should be confirmed before saving. */
export function isLargeJump(
  quantity: keyof typeof MIN_JUMPS,
  previous: DatedValue,
  current: DatedValue,
): boolean {
  const dayCount = Math.abs(countDaysBetween(previous.day, current.day));
  const fraction = Math.min(BASE_FRACTION + FRACTION_PER_DAY * dayCount, MAX_FRACTION);
  const limit = Math.max(MIN_JUMPS[quantity], previous.value * fraction);
  return round(Math.abs(current.value - previous.value), 3) > round(limit, 3);
}
