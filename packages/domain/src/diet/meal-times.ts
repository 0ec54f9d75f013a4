import { minBy } from 'es-toolkit/array';
import {
  createTimestamp,
  createTimestampAt,
  getDay,
  getWallTime,
  toEpochMs,
  type Day,
} from '../time';
import type { Meal, MealSlot } from './meal';

const SAME_MEAL_WINDOW_MS = 30 * 60_000;

const DEFAULT_WALL_TIMES: Record<MealSlot, string> = {
  breakfast: '08:00',
  lunch: '12:30',
  snack: '15:30',
  dinner: '19:00',
};

const SLOT_STARTS: [wallTime: string, slot: MealSlot][] = [
  ['04:00', 'breakfast'],
  ['11:00', 'lunch'],
  ['15:00', 'snack'],
  ['17:00', 'dinner'],
  ['21:30', 'snack'],
];

export type MealTime = Pick<Meal, 'slot' | 'eatenAt'>;

/** The slot that a person most likely means at `nowMs`. */
export function getCurrentSlot(nowMs: number): MealSlot {
  const wallTime = getWallTime(createTimestamp(nowMs));
  return SLOT_STARTS.findLast(([start]) => start <= wallTime)?.[1] ?? 'snack';
}

/** The median wall time of the meals in `slot`, rounded down to ten minutes. */
export function getUsualWallTime(meals: Meal[], slot: MealSlot): string | undefined {
  const wallTimes = meals
    .filter((meal) => meal.slot === slot)
    .map(({ eatenAt }) => getWallTime(eatenAt))
    .sort();
  return wallTimes[Math.floor(wallTimes.length / 2)]?.replace(/\d$/, '0');
}

/**
 * The time for food added to `slot`: that of the slot's meal if it has one, now for a snack or the
 * current slot, and otherwise the usual time. It is never in the future.
 */
export function suggestMealTime(
  recentMeals: Meal[],
  { day, slot, nowMs }: { day: Day; slot: MealSlot; nowMs: number },
): MealTime {
  const now = createTimestamp(nowMs);
  const isToday = day === getDay(now);
  if (isToday && slot === 'snack') return { slot, eatenAt: now };

  const existing = recentMeals.find((meal) => meal.day === day && meal.slot === slot);
  if (existing) return { slot, eatenAt: existing.eatenAt };

  const wallTime = getUsualWallTime(recentMeals, slot) ?? DEFAULT_WALL_TIMES[slot];
  const usual = createTimestampAt(day, wallTime);
  const isNow = isToday && (slot === getCurrentSlot(nowMs) || toEpochMs(usual) > nowMs);
  return { slot, eatenAt: isNow ? now : usual };
}

/** The meal that food eaten at this time belongs to, if any. */
export function findMealAt(meals: Meal[], { slot, eatenAt }: MealTime): Meal | undefined {
  const getGapMs = (meal: Meal): number => Math.abs(toEpochMs(meal.eatenAt) - toEpochMs(eatenAt));
  return minBy(
    meals.filter((meal) => meal.slot === slot && getGapMs(meal) <= SAME_MEAL_WINDOW_MS),
    getGapMs,
  );
}
