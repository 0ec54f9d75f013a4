import { assessMeasurement, type AssessedMetric, type BodyRecord } from '@bht/domain/body';
import { getSubject, type Profile } from '@bht/domain/profiles';
import { addDays, type Day } from '@bht/domain/time';
import { useSettings, useStoreQuery } from '../../data';

/** The latest reading on or before `day`. */
export function useLatestReading(profileId: string, day: Day): BodyRecord | null {
  return useStoreQuery({
    key: ['latestReading', profileId, day],
    topics: ['bodyRecord'],
    load: (store) => store.findLatest('bodyRecord', { profileId, to: day }),
  });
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

/** The weight when the goal was set, or the first weight after it if there was none. */
export function useGoalStartKg({ id: profileId, goalSetOn }: Profile): number | null {
  return useStoreQuery({
    key: ['goalStartKg', profileId, goalSetOn],
    topics: ['bodyRecord'],
    load: async (store) => {
      const atStart =
        goalSetOn && (await store.findLatest('bodyRecord', { profileId, to: goalSetOn }));
      return (atStart ?? (await store.findEarliest('bodyRecord', { profileId })))?.weightKg ?? null;
    },
  });
}

export function useAssessment(record: BodyRecord, profile: Profile): AssessedMetric[] {
  return assessMeasurement(record, getSubject(profile, record.day), useSettings().bmiStandard);
}
