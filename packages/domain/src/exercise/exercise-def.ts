import { z } from 'zod';
import { slugSchema } from '../catalog/catalog';
import { createNumberSchema, createTextSchema } from '../validation';

export const EXERCISE_GROUPS = ['strength', 'aerobic', 'sports'] as const;
export const BODY_PARTS = ['chest', 'back', 'shoulders', 'arms', 'abdomen', 'legs'] as const;
/** `weight` is sets with a load, `reps` is sets with an optional load, and `duration` is a time. */
export const TRACKING_TYPES = ['weight', 'reps', 'duration'] as const;
export const EXERCISE_NAME_LENGTH = { min: 1, max: 80 };
export const MET_RANGE = { min: 1, max: 23 };

export const customExerciseSchema = z.object({
  name: createTextSchema(EXERCISE_NAME_LENGTH),
  group: z.enum(EXERCISE_GROUPS),
  tracking: z.enum(TRACKING_TYPES),
  bodyParts: z.array(z.enum(BODY_PARTS)).max(BODY_PARTS.length),
  met: createNumberSchema(MET_RANGE),
});

export const exerciseDefSchema = customExerciseSchema.extend({
  /** A catalogue slug, or the UUID of a custom exercise. */
  id: slugSchema,
  custom: z.boolean(),
  aliases: z.array(z.string()),
  compendiumCode: z.string().optional(),
});

export type BodyPart = (typeof BODY_PARTS)[number];
export type ExerciseGroup = (typeof EXERCISE_GROUPS)[number];
export type CustomExercise = z.infer<typeof customExerciseSchema> & { id: string };
export type ExerciseDef = z.infer<typeof exerciseDefSchema>;

/** The Compendium's values for general weight training, aerobics and casual soccer. */
export const DEFAULT_METS: Record<ExerciseGroup, number> = {
  strength: 3.5,
  aerobic: 7.3,
  sports: 7,
};

export function toExerciseDef(exercise: CustomExercise): ExerciseDef {
  return { ...exercise, custom: true, aliases: [] };
}
