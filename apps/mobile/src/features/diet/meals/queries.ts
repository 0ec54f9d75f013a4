import type { Meal } from '@bht/domain/diet';
import { addDays, type Day } from '@bht/domain/time';
import { useStoreQuery, type RecordQuery } from '../../../data';
import { refreshMealFoods } from '../foods/load-foods';
import { getRecentMealsQuery, loadMeals } from './load-meals';

export function useMeals(query: RecordQuery): Meal[] {
  return useStoreQuery({
    key: ['meals', query],
    topics: ['meal'],
    load: (store) => loadMeals(store, query),
  });
}

export function useDayMeals(profileId: string, day: Day): Meal[] {
  return useMeals({ profileId, from: day, to: day });
}

export function useRecentMeals(profileId: string, day: Day): Meal[] {
  return useMeals(getRecentMealsQuery(profileId, day));
}

/** The meals of the day before `day`, with each food's current nutrients. */
export function usePreviousDayMeals(profileId: string, day: Day): Meal[] {
  const previousDay = addDays(day, -1);
  return useStoreQuery({
    key: ['previousDayMeals', profileId, day],
    topics: ['meal', 'food'],
    load: async (store) =>
      refreshMealFoods(
        store,
        await loadMeals(store, { profileId, from: previousDay, to: previousDay }),
      ),
  });
}
