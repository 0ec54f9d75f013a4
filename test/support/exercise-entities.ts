import { randomUUID } from 'node:crypto';
import { copyExerciseFields, getCatalogExercise } from '@bht/domain/exercise';

export function buildSet(reps, weightKg, overrides = {}) {
  return { id: randomUUID(), reps, weightKg, ...overrides };
}

export const buildPlannedSet = (reps, weightKg) => buildSet(reps, weightKg, { planned: true });

export function buildExerciseEntry({ defId = 'goblet-squat', ...overrides } = {}) {
  return {
    id: randomUUID(),
    date: '2026-05-02',
    sets: [],
    ...copyExerciseFields(getCatalogExercise(defId)),
    ...overrides,
  };
}
