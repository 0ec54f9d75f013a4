import { z } from 'zod';
import { idSchema } from '../validation';
import { foodNameSchema, servingSchema, type Food } from './food';
import { nutrientsSchema, scaleNutrients, sumNutrients, type Nutrients } from './nutrients';

// Above the limit for a typed amount, because a shared portion can be larger than the original.
const MAX_STORED_AMOUNT_G = 20_000;

export const mealItemSchema = z.object({
  id: idSchema,
  foodId: idSchema.optional(),
  /** `name` and `nutrients` are copies, so editing a food never rewrites history. */
  name: foodNameSchema,
  /** Per 100 g if `grams` is set. Otherwise the item's totals, as for quick kcal and imports. */
  nutrients: nutrientsSchema,
  grams: z.number().positive().max(MAX_STORED_AMOUNT_G).optional(),
  /** Set if the amount was entered as a multiple of this serving. */
  serving: servingSchema.optional(),
});

export type MealItem = z.infer<typeof mealItemSchema>;

/** The fields that an item copies from its food. */
export function copyFoodFields(food: Food): Pick<MealItem, 'foodId' | 'name' | 'nutrients'> {
  return {
    foodId: food.id,
    name: food.name,
    nutrients: {
      kcal: food.kcalPer100g,
      carbsG: food.carbsPer100g,
      proteinG: food.proteinPer100g,
      fatG: food.fatPer100g,
    },
  };
}

export function getItemTotals({ nutrients, grams }: MealItem): Nutrients {
  return grams === undefined ? nutrients : scaleNutrients(nutrients, grams / 100);
}

export function sumItems(items: MealItem[]): Nutrients {
  return sumNutrients(items.map(getItemTotals));
}

export function scaleItem(item: MealItem, factor: number): MealItem {
  return item.grams === undefined
    ? { ...item, nutrients: scaleNutrients(item.nutrients, factor) }
    : { ...item, grams: item.grams * factor };
}
