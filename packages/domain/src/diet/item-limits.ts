import { isInRange } from '../validation';
import { AMOUNT_RANGE_G } from './food';
import type { MealItem } from './meal-item';

export const QUICK_RANGE_KCAL = { min: 1, max: 10_000 };
export const QUICK_CARBS_RANGE_G = { min: 0, max: 2500 };

/** The typed values of `item` that are out of range or not numbers. */
export function listInvalidFields({ grams, nutrients }: MealItem): ('grams' | 'kcal' | 'carbsG')[] {
  if (grams !== undefined) return isInRange(grams, AMOUNT_RANGE_G) ? [] : ['grams'];
  const ranges = { kcal: QUICK_RANGE_KCAL, carbsG: QUICK_CARBS_RANGE_G };
  return (['kcal', 'carbsG'] as const).filter((field) => {
    const value = nutrients[field];
    return value !== undefined && !isInRange(value, ranges[field]);
  });
}

export function isValidItem(item: MealItem): boolean {
  return listInvalidFields(item).length === 0;
}
