import type { ReminderSchedule } from '@bht/domain/habits';
import { createTimestampAt, DAYS_PER_WEEK, toEpochMs } from '@bht/domain/time';
import type * as ExpoNotifications from 'expo-notifications';

export const CHANNEL_ID = 'habit-reminders';

export function createTrigger(
  types: typeof ExpoNotifications.SchedulableTriggerInputTypes,
  platform: 'ios' | 'android',
  schedule: ReminderSchedule,
): ExpoNotifications.SchedulableNotificationTriggerInput {
  const channelId = CHANNEL_ID;
  const hour = Number(schedule.time.slice(0, 2));
  const minute = Number(schedule.time.slice(3));
  switch (schedule.repeat) {
    case 'daily':
      return { type: types.DAILY, channelId, hour, minute };
    case 'weekly': {
      // The library numbers weekdays from 1 (Sunday) to 7 (Saturday).
      const weekday = (schedule.isoWeekday % DAYS_PER_WEEK) + 1;
      return { type: types.WEEKLY, channelId, weekday, hour, minute };
    }
    case 'once': {
      // A date trigger is a fixed instant. A calendar trigger follows the time zone, but is iOS only.
      if (platform === 'android') {
        const date = toEpochMs(createTimestampAt(schedule.day, schedule.time));
        return { type: types.DATE, channelId, date };
      }
      const [year, month, day] = schedule.day.split('-').map(Number);
      return { type: types.CALENDAR, repeats: false, year, month, day, hour, minute };
    }
  }
}
