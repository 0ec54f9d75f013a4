import type { Meal, MealItem, MealSlot } from '@bht/domain/diet';
import { addDays, type Day } from '@bht/domain/time';
import { useStoreQuery, type RecordQuery } from '../../../data';
import { refreshItems } from '../foods/load-foods';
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

/** What was eaten in each slot on the day before `day`, with each food's current nutrients. */
export function usePreviousDayItems(
  profileId: string,
  day: Day,
): Partial<Record<MealSlot, MealItem[]>> {
  const previousDay = addDays(day, -1);
  return useStoreQuery({
    key: ['previousDayItems', profileId, day],
    topics: ['meal', 'food'],
    async load(store) {
      const itemsBySlot: Partial<Record<MealSlot, MealItem[]>> = {};
      for (const meal of await store.list('meal', {
        profileId,
        from: previousDay,
        to: previousDay,
      }))
        (itemsBySlot[meal.slot] ??= []).push(...(await refreshItems(store, meal.items)));
      return itemsBySlot;
    },
  });
}
