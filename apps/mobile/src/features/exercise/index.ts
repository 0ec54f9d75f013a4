import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { ExerciseCard } from './exercise-card';
import { ExerciseScreen } from './exercise-screen';

export { loadDailyExercise } from './entries/daily-totals';

declare module '../../navigation' {
  interface Routes {
    Exercise: NoParams;
  }
}

export const exerciseFeature: Feature = {
  name: 'exercise',
  screens: { Exercise: ExerciseScreen },
  homeCards: [{ id: 'exercise', section: 'grid', appliesToPets: false, Component: ExerciseCard }],
};
