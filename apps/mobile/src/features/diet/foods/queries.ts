import type { Food, MealItem } from '@bht/domain/diet';
import { useDeferredValue } from 'react';
import { useServices, useStoreQuery } from '../../../data';
import { listFoodIds, loadFoods } from './load-foods';

/** Returns a function that finds the food of one of `items`, if it still exists. */
export function useItemFoods(items: MealItem[]): (item: MealItem) => Food | undefined {
  const { foodTable } = useServices();
  // Deferred, so that adding or removing an item does not bring back the loading state.
  const ids = listFoodIds(useDeferredValue(items));
  const foods = useStoreQuery({
    key: ['foods', ids],
    topics: ['food'],
    load: (store) => loadFoods(store, foodTable, ids),
  });
  return ({ foodId }) => foods.find(({ id }) => id === foodId);
}
