import type { Habit, ReminderPlan } from '@bht/domain/habits';
import { useServices, useStoreQuery } from '../../../data';
import { useSelection } from '../../profiles';
import { formatDueDays, formatSchedule } from '../format-habits';
import { t } from '../strings';
import { loadReminderPlan, REMINDER_TOPICS } from './schedule-reminders';
import { useNotificationPermission } from './use-notification-permission';

export function useReminderPlan(): ReminderPlan {
  const { clock } = useServices();
  const { today } = useSelection();
  return useStoreQuery({
    key: ['reminderPlan', today],
    topics: REMINDER_TOPICS,
    load: (store) => loadReminderPlan(store, clock.now()),
  });
}

/** The habit's days and time, or "Reminder off" if its reminder will not ring on this phone. */
export function useScheduleCaption(habit: Habit): string {
  const { isBlocked } = useNotificationPermission();
  const isPlanned = useReminderPlan().reminders.some(({ habits }) =>
    habits.some(({ id }) => id === habit.id),
  );
  if (habit.paused) return t('paused');
  const isOff = habit.reminderTime !== undefined && (isBlocked || !isPlanned);
  return isOff ? t('reminderOff', { days: formatDueDays(habit) }) : formatSchedule(habit);
}
