import { getCatalogExercise } from './catalog/exercise-catalog';
import { proposeRoutineItem, type RoutineItem, type RoutinePurpose } from './routine';

export const STARTER_ROUTINES = [
  {
    id: 'fullBody',
    purpose: 'fitness',
    defIds: ['goblet-squat', 'machine-chest-press', 'lat-pulldown', 'plank'],
  },
  {
    id: 'barbell',
    purpose: 'strength',
    defIds: ['barbell-back-squat', 'barbell-bench-press', 'barbell-row'],
  },
  {
    id: 'upperBody',
    purpose: 'muscle',
    defIds: ['dumbbell-bench-press', 'dumbbell-row', 'arnold-press', 'hammer-curl', 'dip'],
  },
  {
    id: 'lowerBody',
    purpose: 'muscle',
    defIds: ['leg-press', 'romanian-deadlift', 'dumbbell-lunge', 'standing-calf-raise'],
  },
  {
    id: 'home',
    purpose: 'fatLoss',
    defIds: ['jumping-jack', 'bodyweight-squat', 'knee-push-up', 'glute-bridge', 'plank'],
  },
] as const satisfies { id: string; purpose: RoutinePurpose; defIds: string[] }[];

export type StarterRoutine = (typeof STARTER_ROUTINES)[number];

export function listStarterItems(
  { defIds, purpose }: StarterRoutine,
  generateId: () => string,
): RoutineItem[] {
  return defIds.map((defId) => ({
    id: generateId(),
    ...proposeRoutineItem(getCatalogExercise(defId), purpose),
  }));
}
