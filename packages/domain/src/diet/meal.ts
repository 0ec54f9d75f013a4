import { z } from 'zod';
import { timestampSchema, type Day } from '../time';
import { createTextSchema, idSchema } from '../validation';
import { mealItemSchema, sumItems } from './meal-item';
import type { Nutrients } from './nutrients';

/** In the order of a typical day. */
export const MEAL_SLOTS = ['breakfast', 'lunch', 'snack', 'dinner'] as const;
export const SATIETY_LEVELS = [1, 2, 3, 4, 5] as const;
export const MY_MEAL_NAME_LENGTH = { min: 1, max: 60 };
export const MAX_MEAL_ITEM_COUNT = 100;

const itemsSchema = z.array(mealItemSchema).max(MAX_MEAL_ITEM_COUNT);

export const mealSchema = z.object({
  profileId: idSchema,
  slot: z.enum(MEAL_SLOTS),
  eatenAt: timestampSchema,
  items: itemsSchema,
  /** The photo's media id. */
  photoPath: idSchema.optional(),
  satiety: z.literal(SATIETY_LEVELS).optional(),
});

export const myMealSchema = z.object({
  name: createTextSchema(MY_MEAL_NAME_LENGTH),
  items: itemsSchema,
});

export type Meal = z.infer<typeof mealSchema> & { id: string; day: Day };
export type MyMeal = z.infer<typeof myMealSchema> & { id: string };
export type MealSlot = (typeof MEAL_SLOTS)[number];
export type Satiety = (typeof SATIETY_LEVELS)[number];

/** A meal can be a photo alone. With neither items nor a photo it is empty. */
export function hasMealContent({ items, photoPath }: Pick<Meal, 'items' | 'photoPath'>): boolean {
  return items.length > 0 || photoPath !== undefined;
}

/** Undefined if `meals` hold no items: what a photo alone stands for is unknown, and not zero. */
export function sumMeals(meals: Meal[]): Nutrients | undefined {
  const items = meals.flatMap((meal) => meal.items);
  return items.length > 0 ? sumItems(items) : undefined;
}
