import { once } from 'es-toolkit/function';
import type { Catalog } from '../../catalog';
import { exerciseDefSchema, type ExerciseDef } from '../exercise-def';
import { AEROBIC_EXERCISES } from './aerobic';
import { BODYWEIGHT_EXERCISES } from './bodyweight';
import { defineExercises } from './define-exercises';
import { HOLDS } from './holds';
import { LOWER_BODY_LIFTS } from './lower-body-lifts';
import { SPORTS } from './sports';
import { UPPER_BODY_LIFTS } from './upper-body-lifts';

const SECTIONS = [
  UPPER_BODY_LIFTS,
  LOWER_BODY_LIFTS,
  BODYWEIGHT_EXERCISES,
  HOLDS,
  AEROBIC_EXERCISES,
  SPORTS,
];

// Built on first use, so that starting the app does not pay for them.
const listExercises = once(() => SECTIONS.flatMap(defineExercises));
const getExercisesById = once(() => new Map(listExercises().map((def) => [def.id, def])));

export const EXERCISE_CATALOG: Catalog<ExerciseDef> = {
  path: 'exercises',
  schema: exerciseDefSchema,
  get bundledItems() {
    return listExercises();
  },
};

export function findCatalogExercise(defId: string): ExerciseDef | undefined {
  return getExercisesById().get(defId);
}

/** For an id that is a constant in code. Throws if the catalogue lacks it. */
export function getCatalogExercise(defId: string): ExerciseDef {
  const def = findCatalogExercise(defId);
  if (!def) throw new Error(`defId "${defId}" is not in EXERCISE_CATALOG`);
  return def;
}
