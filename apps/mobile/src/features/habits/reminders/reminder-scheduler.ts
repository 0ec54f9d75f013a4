import { useEffect, useMemo } from 'react';
import { createTaskLoop, useServices, useTaskLoop } from '../../../data';
import { REMINDER_TOPICS, scheduleReminders } from './schedule-reminders';
import { useNotificationPermission } from './use-notification-permission';

// Restores the repeating request of a skipped reminder even if the app never leaves the foreground.
const RESCHEDULE_INTERVAL_MS = 60 * 60_000;

/** Cancels nothing on unmount: Android also unmounts the app when its activity is destroyed. */
export function ReminderScheduler(): null {
  const services = useServices();
  const { permission } = useNotificationPermission();
  const loop = useMemo(
    () => createTaskLoop(() => scheduleReminders(services), RESCHEDULE_INTERVAL_MS),
    [services],
  );
  useTaskLoop(loop, REMINDER_TOPICS);
  useEffect(() => {
    if (permission) loop.trigger();
  }, [loop, permission]);
  return null;
}
