import { assessMeasurement, type AssessedMetric, type BodyRecord } from '@bht/domain/body';
import { getSubject, type Profile } from '@bht/domain/profiles';
import { addDays, getTrailingRange, type Day } from '@bht/domain/time';
import { useSettings, useStoreQuery } from '../../data';

const RECENT_DAY_COUNT = 14;
const MAX_RECENT_READINGS = 3 * RECENT_DAY_COUNT;

/** The readings of the two weeks that end with the latest one on or before `day`, oldest first. */
export function useRecentReadings(profileId: string, day: Day): BodyRecord[] {
  return useStoreQuery({
    key: ['recentReadings', profileId, day],
    topics: ['bodyRecord'],
    load: async (store) => {
      // One statement, because a second would queue behind every other query that a save reloads.
      const readings = await store.list('bodyRecord', {
        profileId,
        to: day,
        order: 'desc',
        limit: MAX_RECENT_READINGS,
      });
      const { from } = getTrailingRange(readings[0]?.day ?? day, RECENT_DAY_COUNT);
      return readings.filter((reading) => reading.day >= from).reverse();
    },
  });
}

/** The latest reading on or before `day`. */
export function useLatestReading(profileId: string, day: Day): BodyRecord | undefined {
  return useRecentReadings(profileId, day).at(-1);
}

/** Keyed by id alone, so that moving the reading does not suspend its screen. */
export function usePreviousReading(id: string): BodyRecord | null {
  return useStoreQuery({
    key: ['previousReading', id],
    topics: ['bodyRecord'],
    load: async (store) => {
      const reading = await store.find('bodyRecord', id);
      if (!reading) return null;
      const { profileId, day } = reading;
      const sameDay = await store.list('bodyRecord', { profileId, from: day, to: day });
      const index = sameDay.findIndex((record) => record.id === id);
      return (
        sameDay[index - 1] ?? store.findLatest('bodyRecord', { profileId, to: addDays(day, -1) })
      );
    },
  });
}

export interface GoalWeights {
  /** The weight when the goal was set, or the first weight after it if there was none. */
  startKg: number;
  currentKg: number;
  goalKg: number;
}

/** Null without a goal, or without a reading on or before `day`. */
export function useGoalWeights(profileId: string, day: Day): GoalWeights | null {
  return useStoreQuery({
    key: ['goalWeights', profileId, day],
    topics: ['bodyRecord', 'profile'],
    load: async (store) => {
      const { goalWeightKg: goalKg, goalSetOn } = (await store.find('profile', profileId)) ?? {};
      const current = await store.findLatest('bodyRecord', { profileId, to: day });
      if (!goalKg || !current) return null;
      const atStart =
        goalSetOn && (await store.findLatest('bodyRecord', { profileId, to: goalSetOn }));
      const start = atStart ?? (await store.findEarliest('bodyRecord', { profileId })) ?? current;
      return { startKg: start.weightKg, currentKg: current.weightKg, goalKg };
    },
  });
}

export function useAssessment(record: BodyRecord, profile: Profile): AssessedMetric[] {
  return assessMeasurement(record, getSubject(profile, record.day), useSettings().bmiStandard);
}
