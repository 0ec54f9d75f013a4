import type { Day } from '@bht/domain/time';
import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { CreditsRow } from './credits-row';
import { ExerciseScreen } from './day/exercise-screen';
import { WorkoutScreen } from './day/workout-screen';
import { EditEntryScreen, LogExerciseScreen } from './editor/entry-screens';
import { ExerciseCard } from './exercise-card';
import { AddExerciseScreen } from './picker/add-exercise-screen';
import { ProgressScreen } from './progress/progress-screen';
import { JumpRopeScreen } from './rope/jump-rope-screen';
import { UnsavedCountNotice } from './rope/unsaved-count-notice';
import { RoutineScreen } from './routines/routine-screen';
import { exerciseTimelineSource } from './timeline-source';
import { KCAL_METRIC, MINUTES_METRIC } from './trend-metrics';

export { loadDailyExercise } from './entries/daily-totals';

declare module '../../navigation' {
  interface Routes {
    Exercise: NoParams;
    Workout: { profileId: string; day: Day };
    AddExercise: { profileId: string; day: Day };
    /** `durationSec` replaces the values from last time. */
    LogExercise: { profileId: string; day: Day; defId: string; durationSec?: number };
    ExerciseEntry: { entryId: string };
    ExerciseProgress: { profileId: string; defId: string };
    /** Without `routineId` it creates one, from the starter routine `starterId` if that is given. */
    Routine: { profileId: string; routineId?: string; starterId?: string };
    JumpRope: { profileId: string };
  }
}

export const exerciseFeature: Feature = {
  name: 'exercise',
  screens: {
    Exercise: ExerciseScreen,
    Workout: WorkoutScreen,
    AddExercise: AddExerciseScreen,
    LogExercise: LogExerciseScreen,
    ExerciseEntry: EditEntryScreen,
    ExerciseProgress: ProgressScreen,
    Routine: RoutineScreen,
    JumpRope: JumpRopeScreen,
  },
  homeCards: [
    { id: 'unsavedRopeCount', section: 'top', appliesToPets: false, Component: UnsavedCountNotice },
    { id: 'exercise', section: 'grid', appliesToPets: false, Component: ExerciseCard },
  ],
  timelineSources: [exerciseTimelineSource],
  trendMetrics: [MINUTES_METRIC, KCAL_METRIC],
  settingsRows: [{ id: 'exerciseCredits', section: 'help', Component: CreditsRow }],
};
