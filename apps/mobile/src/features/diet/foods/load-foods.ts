import { copyFoodFields, type Food, type MealItem } from '@bht/domain/diet';
import { keyBy } from 'es-toolkit/array';
import type { StoreReader } from '../../../data';
import type { FoodTable } from '../../../ports/food-lookup';

/** The stored and bundled foods among `ids`, in that order. A deleted food is left out. */
export async function loadFoods(
  store: StoreReader,
  foodTable: FoodTable,
  ids: string[],
): Promise<Food[]> {
  const storedById = keyBy(await store.list('food', { ids }), ({ id }) => id);
  const bundledById = keyBy(await foodTable.findByIds(ids), ({ id }) => id);
  return ids.flatMap((id) => {
    const stored = storedById[id];
    const bundled = bundledById[id];
    return bundled ? { ...bundled, favorite: stored?.favorite ?? false } : (stored ?? []);
  });
}

export function listFoodIds(items: MealItem[]): string[] {
  return items.flatMap(({ foodId }) => foodId ?? []);
}

/** Gives `meals` that are about to be logged again the current name and nutrients of their foods. */
export async function refreshMealFoods<Listed extends { items: MealItem[] }>(
  store: StoreReader,
  meals: Listed[],
): Promise<Listed[]> {
  const foods = await store.list('food', { ids: listFoodIds(meals.flatMap(({ items }) => items)) });

  function refreshItem(item: MealItem): MealItem {
    const food = foods.find(({ id }) => id === item.foodId);
    return food && item.grams !== undefined ? { ...item, ...copyFoodFields(food) } : item;
  }

  return meals.map((meal) => ({ ...meal, items: meal.items.map(refreshItem) }));
}
