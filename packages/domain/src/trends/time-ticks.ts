import { range as listIntegers } from 'es-toolkit/math';
import {
  fromEpochDay,
  getMonthIndex,
  getMonthRange,
  MEAN_DAYS_PER_MONTH,
  toEpochDay,
} from '../time';
import type { NumberRange } from '../validation';

export type TickUnit = 'hour' | 'weekday' | 'day' | 'month' | 'year';

const MAX_TICK_COUNT = 5;
const DAY_STEPS = [2, 3, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 36, 60];
const MAX_MONTH_STEP = 120;

function listMultiples({ min, max }: NumberRange, step: number): number[] {
  return listIntegers(Math.ceil(min / step), Math.floor(max / step) + 1).map(
    (index) => index * step,
  );
}

/**
 * Tick positions across `range`, spaced for a view of `visibleDayCount` days. They are fixed to the
 * calendar, so panning does not move them.
 */
export function listTimeTicks(
  range: NumberRange,
  visibleDayCount: number,
): { unit: TickUnit; positions: number[] } {
  if (visibleDayCount <= 1) return { unit: 'hour', positions: listMultiples(range, 0.25) };

  const minStepDays = visibleDayCount / MAX_TICK_COUNT;
  const dayStep = visibleDayCount <= 7 ? 1 : DAY_STEPS.find((step) => step >= minStepDays);
  if (dayStep) {
    return {
      unit: dayStep === 1 ? 'weekday' : 'day',
      positions: listMultiples(range, dayStep).map((day) => day + 0.5),
    };
  }

  const monthStep =
    MONTH_STEPS.find((step) => step * MEAN_DAYS_PER_MONTH >= minStepDays) ?? MAX_MONTH_STEP;
  const months = {
    min: getMonthIndex(fromEpochDay(range.min)),
    max: getMonthIndex(fromEpochDay(range.max)),
  };
  return {
    unit: monthStep < 12 ? 'month' : 'year',
    positions: listMultiples(months, monthStep).map((index) =>
      toEpochDay(getMonthRange(index).from),
    ),
  };
}
