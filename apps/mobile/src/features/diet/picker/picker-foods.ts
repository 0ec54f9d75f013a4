import {
  getDefaultAmount,
  rankUsualFoods,
  type Amount,
  type Food,
  type MealSlot,
} from '@bht/domain/diet';
import { sortBy, uniq } from 'es-toolkit/array';
import type { Services } from '../../../data';
import { loadFoods } from '../foods/load-foods';
import { LocalFoodLookup } from '../lookup/local-food-lookup';
import { getRecentMealsQuery } from '../meals/load-meals';
import { listStarterFoodIds } from './starter-foods';

export interface PickerFoods {
  lookup: LocalFoodLookup;
  /** What the person usually eats in the slot, then their other recent foods, then own foods. */
  recent: Food[];
  favorites: Food[];
  /** The amount that the person last ate, or else the food's usual serving. */
  getUsualAmount: (food: Food) => Amount;
}

export async function loadPickerFoods(
  { store, foodTable }: Services,
  profileId: string,
  slot: MealSlot,
): Promise<PickerFoods> {
  const usualFoods = rankUsualFoods(await store.list('meal', getRecentMealsQuery(profileId)), slot);
  const amountsById = new Map(usualFoods.map(({ foodId, amount }) => [foodId, amount]));
  const savedIds = (await store.list('food', { order: 'desc' }))
    .filter(({ source, favorite }) => favorite || source !== 'database')
    .map(({ id }) => id);
  const personalIds = new Set([...amountsById.keys(), ...savedIds]);

  const starterIds = listStarterFoodIds(slot);
  const paddingIds = usualFoods.length < starterIds.length ? starterIds : [];
  const recent = await loadFoods(
    store,
    foodTable,
    uniq([...amountsById.keys(), ...paddingIds, ...savedIds]),
  );
  const personalFoods = recent.filter(({ id }) => personalIds.has(id));

  return {
    recent,
    lookup: await LocalFoodLookup.create(foodTable, personalFoods),
    favorites: sortBy(
      personalFoods.filter(({ favorite }) => favorite),
      [({ name }) => name.toLowerCase()],
    ),
    getUsualAmount: (food) => amountsById.get(food.id) ?? getDefaultAmount(food),
  };
}
