import { createNumberSchema } from '../validation';
import { amountGSchema } from './food';
import type { MealItem } from './meal-item';

export const QUICK_RANGE_KCAL = { min: 1, max: 10_000 };
export const QUICK_CARBS_RANGE_G = { min: 0, max: 2500 };

const QUICK_SCHEMAS = {
  kcal: createNumberSchema(QUICK_RANGE_KCAL),
  carbsG: createNumberSchema(QUICK_CARBS_RANGE_G).optional(),
};

/** The typed values of `item` that are out of range or not numbers. */
export function listInvalidFields({ grams, nutrients }: MealItem): ('grams' | 'kcal' | 'carbsG')[] {
  if (grams !== undefined) return amountGSchema.safeParse(grams).success ? [] : ['grams'];
  return (['kcal', 'carbsG'] as const).filter(
    (field) => !QUICK_SCHEMAS[field].safeParse(nutrients[field]).success,
  );
}

export function isValidItem(item: MealItem): boolean {
  return listInvalidFields(item).length === 0;
}
