import type { ExerciseEntry } from '@bht/domain/exercise';
import type { Day, DayRange } from '@bht/domain/time';
import { sortBy } from 'es-toolkit/array';
import { useEntities, useStoreQuery } from '../../../data';
import { loadDailyExercise } from './daily-totals';
import { loadBestSet, loadHistory, type BestSet, type HistoryQuery } from './history';

export interface ProfileDay {
  profileId: string;
  day: Day;
}

/** By start time, then creation. */
export function useDayEntries({ profileId, day }: ProfileDay): ExerciseEntry[] {
  const entries = useEntities('exerciseEntry', { profileId, from: day, to: day });
  return sortBy(entries, [({ startTime = '' }) => startTime]);
}

export function useActiveSecByDay(profileId: string, range: DayRange): Map<Day, number> {
  const days = useStoreQuery({
    key: ['exerciseTotals', profileId, range],
    topics: ['exerciseEntry'],
    load: (store) => loadDailyExercise(store, profileId, range),
  });
  return new Map(days.map(({ day, activeSec }) => [day, activeSec]));
}

export function useHistory(query: HistoryQuery, limit: number): ExerciseEntry[] {
  return useStoreQuery({
    key: ['exerciseHistory', query, limit],
    topics: ['exerciseEntry'],
    load: (store) => loadHistory(store, query, limit),
  });
}

export function useBestSet(query: HistoryQuery, excludedEntryId?: string): BestSet | null {
  return useStoreQuery({
    key: ['bestSet', query, excludedEntryId],
    topics: ['exerciseEntry'],
    load: (store) => loadBestSet(store, query, excludedEntryId),
  });
}
