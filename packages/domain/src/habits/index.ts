export * from './habit';
export * from './habit-check';
export * from './habit-icons';
export * from './habit-template';
export type { PlannedReminder, RemindedHabit } from './reminder-group';
export * from './reminder-planner';
export * from './reminder-schedule';
export * from './template-catalog';
