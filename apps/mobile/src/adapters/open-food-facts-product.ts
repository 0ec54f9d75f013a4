import { parseBarcode } from '@bht/domain/diet';
import { KJ_PER_KCAL } from '@bht/domain/units';
import { round } from 'es-toolkit/math';
import { z } from 'zod';
import type { OnlineProduct } from '../ports/food-lookup';

// The data is crowd-sourced: a number can arrive as a string, and a malformed value counts as missing.
const numericTextSchema = z.string().trim().min(1).transform(Number).pipe(z.number());
const numberSchema = z.union([z.number(), numericTextSchema]).optional().catch(undefined);
const textSchema = z.string().trim().min(1).optional().catch(undefined);

// Only the `_100g` keys are read, because the others can be per serving.
const nutrimentsSchema = z.object({
  'energy-kcal_100g': numberSchema,
  'energy-kj_100g': numberSchema,
  /** Always kJ, whatever `energy_unit` says. */
  energy_100g: numberSchema,
  carbohydrates_100g: numberSchema,
  'carbohydrates-total_100g': numberSchema,
  proteins_100g: numberSchema,
  fat_100g: numberSchema,
});

const rawProductSchema = z.object({
  code: textSchema,
  product_name: textSchema,
  brands: textSchema,
  serving_quantity: numberSchema,
  nutriments: nutrimentsSchema.catch({}),
});

export const PRODUCT_FIELDS = Object.keys(rawProductSchema.shape).join(',');

function getKcalPer100g(nutriments: z.infer<typeof nutrimentsSchema>): number | undefined {
  const kilojoules = nutriments['energy-kj_100g'] ?? nutriments.energy_100g;
  return nutriments['energy-kcal_100g'] ?? (kilojoules && round(kilojoules / KJ_PER_KCAL, 1));
}

function appendBrand(name: string, brands: string | undefined): string {
  const brand = brands?.split(',')[0]?.trim();
  return brand && !name.toLowerCase().includes(brand.toLowerCase()) ? `${name} (${brand})` : name;
}

export const productSchema = rawProductSchema.transform(
  ({
    code,
    product_name: name,
    brands,
    serving_quantity: servingG,
    nutriments,
  }): OnlineProduct => ({
    name: name && appendBrand(name, brands),
    barcode: code && parseBarcode(code),
    kcalPer100g: getKcalPer100g(nutriments),
    carbsPer100g: nutriments.carbohydrates_100g ?? nutriments['carbohydrates-total_100g'],
    proteinPer100g: nutriments.proteins_100g,
    fatPer100g: nutriments.fat_100g,
    servingG: servingG === 0 ? undefined : servingG,
  }),
);
