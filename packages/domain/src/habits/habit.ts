import { z } from 'zod';
import { slugSchema } from '../catalog';
import { DAYS_PER_WEEK, getIsoWeekday, wallTimeSchema, type Day } from '../time';
import { createNumberSchema, createTextSchema, idSchema } from '../validation';

/** The practice count at which a habit is formed. Counting continues past it. */
export const HABIT_FORMED_COUNT = 66;
export const HABIT_TITLE_LENGTH = { min: 1, max: 60 };
export const INITIAL_COUNT_RANGE = { min: 0, max: 99_999 };
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export const habitSchema = z.object({
  profileId: idSchema,
  templateId: slugSchema.optional(),
  title: createTextSchema(HABIT_TITLE_LENGTH),
  /** One of `HABIT_ICONS`. Any other value is kept, and drawn as `DEFAULT_HABIT_ICON`. */
  icon: createTextSchema({ min: 1, max: 40 }),
  /** ISO weekdays: 1 is Monday and 7 is Sunday. */
  reminderDays: z.array(z.int().min(1).max(DAYS_PER_WEEK)).max(DAYS_PER_WEEK),
  reminderTime: wallTimeSchema.optional(),
  /** Practices that have no check. The habit's count is this plus its done checks. */
  initialCount: createNumberSchema(INITIAL_COUNT_RANGE).int().optional(),
  paused: z.boolean(),
});

export type Habit = z.infer<typeof habitSchema> & { id: string };

/** An empty `reminderDays` means every day. */
export function includesWeekday({ reminderDays }: Habit, isoWeekday: number): boolean {
  return reminderDays.length === 0 || reminderDays.includes(isoWeekday);
}

/** A habit can be checked on any day, due or not. */
export function isHabitDue(habit: Habit, day: Day): boolean {
  return !habit.paused && includesWeekday(habit, getIsoWeekday(day));
}

export function computeHabitCount({ initialCount = 0 }: Habit, doneCheckCount: number): number {
  return initialCount + doneCheckCount;
}
