import { round } from 'es-toolkit/math';
import { mapValues, omitBy } from 'es-toolkit/object';
import { z } from 'zod';
import { createNumberSchema } from '../validation';
import {
  amountGSchema,
  foodNameSchema,
  macroPer100gSchema,
  MANUAL_KCAL_PER_100G,
  type FoodFacts,
} from './food';

const STORED_DECIMALS = 4;

/** Null is a blank field, and NaN is text that is not a number. */
const typedNumberSchema = z.union([z.number(), z.nan(), z.null()]);

const entrySchema = z.object({
  name: z.string(),
  basis: z.enum(['per100g', 'perServing']),
  servingG: typedNumberSchema,
  kcal: typedNumberSchema,
  carbsG: typedNumberSchema,
  proteinG: typedNumberSchema,
  fatG: typedNumberSchema,
});

export type ManualFoodEntry = z.infer<typeof entrySchema>;

const per100gSchema = z.object({
  name: foodNameSchema,
  servingG: amountGSchema.nullable(),
  kcal: createNumberSchema(MANUAL_KCAL_PER_100G),
  carbsG: macroPer100gSchema,
  proteinG: macroPer100gSchema.nullable(),
  fatG: macroPer100gSchema.nullable(),
});

function convertToPer100g({ name, basis, servingG, ...nutrients }: ManualFoodEntry): unknown {
  if (basis === 'per100g') return { name, servingG, ...nutrients };
  const validServingG = amountGSchema.safeParse(servingG).data;
  // Without a valid serving the limits cannot be checked, so only the serving is reported.
  const factor = validServingG === undefined ? 0 : 100 / validServingG;
  return {
    name,
    servingG: validServingG ?? NaN,
    ...mapValues(nutrients, (value) => value && round(value * factor, STORED_DECIMALS)),
  };
}

/** Converts an entry to values per 100 g, and then applies the limits. */
export const manualFoodSchema = entrySchema
  .transform(convertToPer100g)
  .pipe(per100gSchema)
  .transform(({ name, servingG, kcal, carbsG, proteinG, fatG }): FoodFacts => ({
    name,
    kcalPer100g: kcal,
    carbsPer100g: carbsG,
    proteinPer100g: proteinG ?? undefined,
    fatPer100g: fatG ?? undefined,
    servingG: servingG ?? undefined,
  }));

export function toManualFoodEntry(facts: Partial<FoodFacts>): ManualFoodEntry {
  return {
    name: facts.name ?? '',
    basis: 'per100g',
    servingG: facts.servingG ?? null,
    kcal: facts.kcalPer100g ?? null,
    carbsG: facts.carbsPer100g ?? null,
    proteinG: facts.proteinPer100g ?? null,
    fatG: facts.fatPer100g ?? null,
  };
}

/** Fills `entry` with the known `facts`. Typed nutrients are kept only if they are per 100 g too. */
export function applyFoodFacts(entry: ManualFoodEntry, facts: Partial<FoodFacts>): ManualFoodEntry {
  const { name, servingG, basis } = entry;
  const kept = basis === 'per100g' ? entry : { ...toManualFoodEntry({ name }), servingG };
  return {
    ...kept,
    ...omitBy(toManualFoodEntry(facts), (value) => value === null || value === ''),
  };
}
