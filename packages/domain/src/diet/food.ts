import { z } from 'zod';
import { createNumberSchema, createTextSchema, deriveId } from '../validation';

export const FOOD_NAME_LENGTH = { min: 1, max: 200 };
export const MANUAL_KCAL_PER_100G = { min: 0, max: 900 };
export const MACRO_G_PER_100G = { min: 0, max: 100 };
export const AMOUNT_RANGE_G = { min: 0.1, max: 5000 };
// USDA lists pure fats at 902 kcal, above the limit for manual entry.
const STORED_KCAL_PER_100G = { min: 0, max: 902 };

export const foodNameSchema = createTextSchema(FOOD_NAME_LENGTH);
export const macroPer100gSchema = createNumberSchema(MACRO_G_PER_100G);
export const amountGSchema = createNumberSchema(AMOUNT_RANGE_G);

export const servingSchema = z.object({
  /** Includes its quantity, as in `1 medium` or `3 oz`. A manual food's serving has no name. */
  name: createTextSchema({ min: 1, max: 100 }).optional(),
  grams: z.number().positive().max(10_000),
});

export const foodSchema = z.object({
  name: foodNameSchema,
  kcalPer100g: createNumberSchema(STORED_KCAL_PER_100G),
  carbsPer100g: macroPer100gSchema,
  proteinPer100g: macroPer100gSchema.optional(),
  fatPer100g: macroPer100gSchema.optional(),
  servingG: amountGSchema.optional(),
  barcode: z
    .string()
    .regex(/^\d{8,14}$/, 'Expected 8 to 14 digits')
    .optional(),
  /** A `database` record shares its id with a bundled food, and exists to hold `favorite`. */
  source: z.enum(['database', 'manual', 'openFoodFacts']),
  favorite: z.boolean(),
});

export type Serving = z.infer<typeof servingSchema>;

/** A stored or bundled food. Only bundled foods have `emoji` and `servings`. */
export type Food = z.infer<typeof foodSchema> & {
  id: string;
  emoji?: string;
  servings?: Serving[];
};

/** What a nutrition label states. */
export type FoodFacts = Omit<z.infer<typeof foodSchema>, 'source' | 'favorite'>;

/** `sourceKey` is a USDA number or a TempoLife name, so ids survive a rebuild of the table. */
export function getBundledFoodId(sourceKey: string): string {
  return deriveId('bundledFood', sourceKey);
}

/** The usual serving comes first. */
export function listServings({ servings, servingG }: Food): Serving[] {
  return servings ?? (servingG === undefined ? [] : [{ grams: servingG }]);
}
