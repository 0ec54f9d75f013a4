import type { RemindersPorts } from '../src/ports/reminders';

export function createRemindersPorts(): RemindersPorts {
  return {};
}
