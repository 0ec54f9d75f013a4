import type { AssessedMetric } from '@bht/domain/body';
import { assessLatestMetrics, RECENT_READING_DAYS, type DailyRecords } from '@bht/domain/insights';
import type { Profile } from '@bht/domain/profiles';
import { getTrailingRange, type Day, type DayRange } from '@bht/domain/time';
import { uniqBy } from 'es-toolkit/array';
import { useEntities, useSettings, useStoreQuery, type StoreReader, type Topic } from '../../data';
import { loadDailyTotals } from '../diet';
import { loadDailyExercise } from '../exercise';
import { loadHabitsDone } from '../habits';
import { loadDailyMoods } from '../mood';

export const DAILY_KINDS = [
  'bodyRecord',
  'meal',
  'exerciseEntry',
  'emotionEntry',
  'habitCheck',
] as const;
export const DAILY_TOPICS: Topic[] = [...DAILY_KINDS, 'habit'];

export async function loadDailyRecords(
  store: StoreReader,
  profileId: string,
  range: DayRange,
): Promise<DailyRecords> {
  const [readings, meals, exercise, moods, habits] = await Promise.all([
    store.list('bodyRecord', { profileId, ...range }),
    loadDailyTotals(store, profileId, range),
    loadDailyExercise(store, profileId, range),
    loadDailyMoods(store, profileId, range),
    loadHabitsDone(store, profileId, range),
  ]);
  return {
    weightKg: new Map(
      uniqBy(readings, ({ day }) => day).map(({ day, weightKg }) => [day, weightKg]),
    ),
    kcal: new Map(meals.map(({ day, kcal }) => [day, kcal])),
    carbsG: new Map(
      meals.flatMap(({ day, carbsG }) => (carbsG === undefined ? [] : [[day, carbsG]])),
    ),
    exerciseMin: new Map(exercise.map(({ day, activeSec }) => [day, activeSec / 60])),
    moodScore: new Map(moods.map(({ day, score }) => [day, score])),
    habitCount: new Map(habits.map((done) => [done.day, done.habits.length])),
  };
}

/** The `dayCount` days that end on `day`. */
export function useDailyRecords(profileId: string, day: Day, dayCount: number): DailyRecords {
  return useStoreQuery({
    key: ['dailyRecords', profileId, day, dayCount],
    topics: DAILY_TOPICS,
    load: (store) => loadDailyRecords(store, profileId, getTrailingRange(day, dayCount)),
  });
}

export function useRecentMetrics(profile: Profile, day: Day): AssessedMetric[] {
  const readings = useEntities('bodyRecord', {
    profileId: profile.id,
    ...getTrailingRange(day, RECENT_READING_DAYS),
  });
  return assessLatestMetrics(readings, profile, useSettings().bmiStandard);
}
