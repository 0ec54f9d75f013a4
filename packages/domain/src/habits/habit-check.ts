import { z } from 'zod';
import { countDaysBetween, daySchema, type Day } from '../time';
import { deriveId, idSchema, isInRange } from '../validation';
import type { Habit } from './habit';

/** How many days later a forgotten day can still be checked. */
export const LATE_CHECK_DAY_COUNT = 7;

export const habitCheckSchema = z.object({
  profileId: idSchema,
  habitId: idSchema,
  date: daySchema,
  /** Undo clears this flag. A delete would outrank a later check made on another phone. */
  done: z.boolean(),
});

export type HabitCheck = z.infer<typeof habitCheckSchema> & { id: string };

/** Derived, so that two phones that check one habit on one day write the same record. */
export function getHabitCheckId(habitId: string, day: Day): string {
  return deriveId('habitCheck', habitId, day);
}

export function createHabitCheck(habit: Pick<Habit, 'id' | 'profileId'>, day: Day): HabitCheck {
  return {
    id: getHabitCheckId(habit.id, day),
    profileId: habit.profileId,
    habitId: habit.id,
    date: day,
    done: true,
  };
}

export function isCheckableDay(day: Day, today: Day): boolean {
  return isInRange(countDaysBetween(day, today), { min: 0, max: LATE_CHECK_DAY_COUNT });
}
