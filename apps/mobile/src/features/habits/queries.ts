import type { DayRange } from '@bht/domain/time';
import { useStoreQuery, type RecordFilter } from '../../data';
import { loadHabitProgress, type HabitProgress } from './load-habits';

/** The habits that match `filter`, in order of creation. */
export function useHabitProgress(filter: RecordFilter, range: DayRange): HabitProgress[] {
  return useStoreQuery({
    key: ['habitProgress', filter, range],
    topics: ['habit', 'habitCheck'],
    load: (store) => loadHabitProgress(store, filter, range),
  });
}
