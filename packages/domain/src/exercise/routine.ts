import { z } from 'zod';
import { createNumberSchema, createTextSchema, idSchema } from '../validation';
import { exerciseDefSchema, type ExerciseDef } from './exercise-def';
import {
  durationSecSchema,
  loadKgSchema,
  repsSchema,
  ROUTINE_NAME_LENGTH,
  SET_COUNT_RANGE,
} from './exercise-entry';

export const MAX_ROUTINE_ITEM_COUNT = 40;
export const ROUTINE_GOAL_LENGTH = { min: 0, max: 120 };
export const ROUTINE_PURPOSES = ['fitness', 'strength', 'muscle', 'endurance', 'fatLoss'] as const;

const HOLD_DURATION_SEC = 60;
const ACTIVITY_DURATION_SEC = 1200;

export type RoutinePurpose = (typeof ROUTINE_PURPOSES)[number];

export const SET_SCHEMES: Record<RoutinePurpose, { sets: number; reps: number }> = {
  fitness: { sets: 3, reps: 10 },
  strength: { sets: 5, reps: 5 },
  muscle: { sets: 4, reps: 8 },
  endurance: { sets: 2, reps: 20 },
  fatLoss: { sets: 3, reps: 15 },
};

/** Has either `sets` and `reps`, or `durationSec`. */
export const routineItemSchema = z
  .object({
    id: idSchema,
    defId: exerciseDefSchema.shape.id,
    sets: createNumberSchema(SET_COUNT_RANGE).int().optional(),
    reps: repsSchema.optional(),
    weightKg: loadKgSchema.optional(),
    durationSec: durationSecSchema.optional(),
  })
  .refine(
    ({ sets, reps, durationSec }) => (sets === undefined ? durationSec : reps) !== undefined,
    {
      error: 'Expected sets and reps, or durationSec',
    },
  );

export const routineSchema = z.object({
  profileId: idSchema,
  name: createTextSchema(ROUTINE_NAME_LENGTH),
  /** The app writes one of `ROUTINE_PURPOSES`. The API accepts any text. */
  purpose: createTextSchema({ min: 0, max: 60 }),
  goal: createTextSchema(ROUTINE_GOAL_LENGTH),
  items: z.array(routineItemSchema).max(MAX_ROUTINE_ITEM_COUNT),
});

export type RoutineItem = z.infer<typeof routineItemSchema>;
export type Routine = z.infer<typeof routineSchema> & { id: string };

export function isRoutinePurpose(purpose: string): purpose is RoutinePurpose {
  return Object.hasOwn(SET_SCHEMES, purpose);
}

export function proposeRoutineItem(def: ExerciseDef, purpose: string): Omit<RoutineItem, 'id'> {
  if (def.tracking === 'duration') {
    const durationSec = def.group === 'strength' ? HOLD_DURATION_SEC : ACTIVITY_DURATION_SEC;
    return { defId: def.id, durationSec };
  }
  return { defId: def.id, ...getSetScheme(purpose) };
}

export function getSetScheme(purpose: string): { sets: number; reps: number } {
  return SET_SCHEMES[isRoutinePurpose(purpose) ? purpose : 'fitness'];
}
