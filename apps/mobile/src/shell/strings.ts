import { createTranslator } from '../ui';

export const t = createTranslator({ reminderChannel: 'Habit reminders' });
