import type { Catalog } from '../../catalog';
import { type ExerciseDef, exerciseDefSchema } from '../exercise-def';
import { AEROBIC_EXERCISES } from './aerobic';
import { BODYWEIGHT_EXERCISES } from './bodyweight';
import { HOLDS } from './holds';
import { LOWER_BODY_LIFTS } from './lower-body-lifts';
import { SPORTS } from './sports';
import { UPPER_BODY_LIFTS } from './upper-body-lifts';

export const EXERCISE_CATALOG: Catalog<ExerciseDef> = {
  path: 'exercises',
  schema: exerciseDefSchema,
  bundledItems: [
    ...UPPER_BODY_LIFTS,
    ...LOWER_BODY_LIFTS,
    ...BODYWEIGHT_EXERCISES,
    ...HOLDS,
    ...AEROBIC_EXERCISES,
    ...SPORTS,
  ],
};

const EXERCISES_BY_ID = new Map(EXERCISE_CATALOG.bundledItems.map((def) => [def.id, def]));

export function findCatalogExercise(defId: string): ExerciseDef | undefined {
  return EXERCISES_BY_ID.get(defId);
}

/** For an id that is a constant in code. Throws if the catalogue lacks it. */
export function getCatalogExercise(defId: string): ExerciseDef {
  const def = findCatalogExercise(defId);
  if (!def) throw new Error(`defId "${defId}" is not in EXERCISE_CATALOG`);
  return def;
}
