export interface RemindersPorts {}
