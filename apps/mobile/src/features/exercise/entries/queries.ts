import type { ExerciseEntry } from '@bht/domain/exercise';
import { DAYS_PER_WEEK, getTrailingRange, type Day } from '@bht/domain/time';
import { sortBy } from 'es-toolkit/array';
import { useEntities, useStoreQuery } from '../../../data';
import { loadBestSet, loadHistory, type BestSet, type HistoryQuery } from './history';

export interface ProfileDay {
  profileId: string;
  day: Day;
}

/** The seven days that end on `day`. The Home card and every view share this one query. */
export function useWeekEntries({ profileId, day }: ProfileDay): ExerciseEntry[] {
  return useEntities('exerciseEntry', { profileId, ...getTrailingRange(day, DAYS_PER_WEEK) });
}

/** By start time, then creation. */
export function useDayEntries(owner: ProfileDay): ExerciseEntry[] {
  const entries = useWeekEntries(owner).filter(({ day }) => day === owner.day);
  return sortBy(entries, [({ startTime = '' }) => startTime]);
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
