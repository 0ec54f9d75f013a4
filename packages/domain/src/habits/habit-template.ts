import { z } from 'zod';
import { slugSchema } from '../catalog';
import { createTextSchema } from '../validation';
import { habitSchema } from './habit';

export const HABIT_CATEGORIES = ['movement', 'food', 'sleep', 'mind'] as const;

export type HabitCategory = (typeof HABIT_CATEGORIES)[number];

export const habitTemplateSchema = z.object({
  id: slugSchema,
  category: z.string().toLowerCase().pipe(z.enum(HABIT_CATEGORIES)),
  title: habitSchema.shape.title,
  icon: habitSchema.shape.icon,
  description: createTextSchema({ min: 1, max: 160 }).optional(),
  /** Defaults to every day. */
  reminderDays: habitSchema.shape.reminderDays.optional(),
  reminderTime: habitSchema.shape.reminderTime,
});

export type HabitTemplate = z.infer<typeof habitTemplateSchema>;
