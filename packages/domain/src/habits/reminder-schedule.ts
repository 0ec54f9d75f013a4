import { minBy } from 'es-toolkit/array';
import { z } from 'zod';
import {
  addDays,
  createTimestampAt,
  daySchema,
  getIsoWeekday,
  getLocalDay,
  toEpochMs,
  wallTimeSchema,
  type Day,
} from '../time';

export const reminderScheduleSchema = z.discriminatedUnion('repeat', [
  z.object({ repeat: z.literal('daily'), time: wallTimeSchema }),
  z.object({ repeat: z.literal('weekly'), time: wallTimeSchema, isoWeekday: z.int() }),
  z.object({ repeat: z.literal('once'), time: wallTimeSchema, day: daySchema }),
]);

/** Local wall time only. It holds no instant, so it stays valid when the time zone changes. */
export type ReminderSchedule = z.infer<typeof reminderScheduleSchema>;

export function isScheduledOn(schedule: ReminderSchedule, day: Day): boolean {
  switch (schedule.repeat) {
    case 'daily':
      return true;
    case 'weekly':
      return schedule.isoWeekday === getIsoWeekday(day);
    case 'once':
      return schedule.day === day;
  }
}

/**
 * The day that a delivered reminder was for: that of the occurrence nearest to `deliveredAtMs`.
 * The day of delivery would be wrong for an inexact Android alarm that fires after midnight.
 */
export function getReminderDay(schedule: ReminderSchedule, deliveredAtMs: number): Day {
  if (schedule.repeat === 'once') return schedule.day;
  const deliveryDay = getLocalDay(deliveredAtMs);
  const candidates = [-1, 0, 1]
    .map((offset) => addDays(deliveryDay, offset))
    .filter((day) => isScheduledOn(schedule, day));
  const getDistanceMs = (day: Day): number =>
    Math.abs(toEpochMs(createTimestampAt(day, schedule.time)) - deliveredAtMs);
  return minBy(candidates, getDistanceMs) ?? deliveryDay;
}
