import { groupBy, orderBy, unionBy, uniq } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';
import type { Amount } from './amount';
import type { Meal, MealSlot } from './meal';
import { sumItems } from './meal-item';

// A meal counts half as much as one that is 35 meals, about ten days, more recent.
const RECENCY_DECAY = 0.98;

export interface UsualFood {
  foodId: string;
  /** The last amount eaten in the slot, or failing that in any slot. */
  amount: Amount;
}

function rankFoodsByUse(meals: Meal[], isCounted: (meal: Meal) => boolean): UsualFood[] {
  const usageById = new Map<string, UsualFood & { score: number }>();
  for (const [index, meal] of meals.entries()) {
    if (!isCounted(meal)) continue;
    for (const { foodId, grams, serving } of meal.items) {
      if (foodId === undefined || grams === undefined) continue;
      const usage = usageById.get(foodId) ?? { foodId, amount: { grams, serving }, score: 0 };
      usageById.set(foodId, { ...usage, score: usage.score + RECENCY_DECAY ** index });
    }
  }
  return orderBy([...usageById.values()], ['score'], ['desc']);
}

/** The foods of `meals` (newest first): those usual in `slot`, then those of other slots. */
export function rankUsualFoods(meals: Meal[], slot: MealSlot): UsualFood[] {
  const inSlot = rankFoodsByUse(meals, (meal) => meal.slot === slot);
  const inOtherSlots = rankFoodsByUse(meals, (meal) => meal.slot !== slot);
  return unionBy(inSlot, inOtherSlots, ({ foodId }) => foodId);
}

export interface FillingMeal {
  latest: Meal;
  ratingCount: number;
  meanSatiety: number;
  meanKcal: number;
}

/** Groups rated `meals` (newest first) by their foods. Among equals, fewer kcal ranks higher. */
export function rankFillingMeals(meals: Meal[]): FillingMeal[] {
  const ratings = meals.flatMap((meal) =>
    meal.satiety && meal.items.length > 0 ? { meal, satiety: meal.satiety } : [],
  );
  const groups = groupBy(ratings, ({ meal }) =>
    JSON.stringify(uniq(meal.items.map(({ name }) => name)).sort()),
  );
  const fillingMeals = Object.values(groups).flatMap((group) =>
    group[0]
      ? {
          latest: group[0].meal,
          ratingCount: group.length,
          meanSatiety: meanBy(group, ({ satiety }) => satiety),
          meanKcal: meanBy(group, ({ meal }) => sumItems(meal.items).kcal),
        }
      : [],
  );
  return orderBy(fillingMeals, ['meanSatiety', 'meanKcal'], ['desc', 'asc']);
}
