import { isHabitDue, type Habit } from '@bht/domain/habits';
import type { Day, DayRange } from '@bht/domain/time';
import { useStoreQuery, type RecordFilter } from '../../data';
import { loadDoneChecks, loadHabitCount } from './load-habits';

export interface HabitProgress {
  habit: Habit;
  count: number;
  /** Within the queried range. */
  doneDays: Day[];
}

/** The habits that match `filter`, in order of creation. */
export function useHabitProgress(filter: RecordFilter, range: DayRange): HabitProgress[] {
  return useStoreQuery({
    key: ['habitProgress', filter, range],
    topics: ['habit', 'habitCheck'],
    load: async (store) => {
      const habits = await store.list('habit', filter);
      const habitIds = habits.map(({ id }) => id);
      const checks = await loadDoneChecks(store, habitIds, range);
      return Promise.all(
        habits.map(async (habit) => ({
          habit,
          count: await loadHabitCount(store, habit),
          doneDays: checks.filter(({ habitId }) => habitId === habit.id).map(({ day }) => day),
        })),
      );
    },
  });
}

/** The habits that are due on `day`, or were done on it anyway. */
export function filterChecklist(progressList: HabitProgress[], day: Day): HabitProgress[] {
  return progressList.filter(
    ({ habit, doneDays }) => isHabitDue(habit, day) || doneDays.includes(day),
  );
}
