import { habitSchema, ISO_WEEKDAYS, type Habit } from '@bht/domain/habits';
import { parseWallTime } from '@bht/domain/time';
import { z } from 'zod';
import { formatWallTime } from '../../../ui/dates/format-dates';

const DEFAULT_REMINDER_TIME = '09:00';

type HabitValues = Pick<Habit, 'title' | 'icon' | 'reminderDays' | 'reminderTime' | 'initialCount'>;

export const habitFormSchema = habitSchema
  .pick({ title: true, icon: true })
  .extend({
    reminderDays: habitSchema.shape.reminderDays.min(1),
    hasReminder: z.boolean(),
    timeText: z.string(),
    initialCount: habitSchema.shape.initialCount.unwrap().nullable(),
  })
  .refine(({ hasReminder, timeText }) => !hasReminder || parseWallTime(timeText) !== undefined, {
    path: ['timeText'],
  })
  .transform(({ hasReminder, timeText, initialCount, ...fields }): HabitValues => ({
    ...fields,
    reminderTime: hasReminder ? parseWallTime(timeText) : undefined,
    initialCount: initialCount ?? undefined,
  }));

export function toFormValues({
  title,
  icon,
  reminderDays,
  reminderTime,
  initialCount,
}: HabitValues): z.input<typeof habitFormSchema> {
  return {
    title,
    icon,
    reminderDays: reminderDays.length > 0 ? reminderDays : [...ISO_WEEKDAYS],
    hasReminder: reminderTime !== undefined,
    timeText: formatWallTime(reminderTime ?? DEFAULT_REMINDER_TIME),
    initialCount: initialCount ?? null,
  };
}
