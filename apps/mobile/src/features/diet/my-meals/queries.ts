import type { MyMeal } from '@bht/domain/diet';
import { sortBy } from 'es-toolkit/array';
import { useStoreQuery } from '../../../data';
import { refreshMealFoods } from '../foods/load-foods';

/** By name, with each food's current nutrients. */
export function useMyMeals(): MyMeal[] {
  return useStoreQuery({
    key: ['myMeals'],
    topics: ['myMeal', 'food'],
    async load(store) {
      const myMeals = sortBy(await store.list('myMeal'), [({ name }) => name.toLowerCase()]);
      return refreshMealFoods(store, myMeals);
    },
  });
}
