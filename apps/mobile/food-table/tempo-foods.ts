import { createRequire } from 'node:module';
import type { Serving } from '@bht/domain/diet';
import { z } from 'zod';
import { FOOD_TIERS } from '../src/adapters/food-table-schema';
import { DEFAULT_EMOJI, type SourceFood } from './source-food';

const rowSchema = z.object({
  name: z.string(),
  category: z.string(),
  kcal_per_100g: z.number(),
  carbs_g: z.number(),
  protein_g: z.number().nullable(),
  fat_g: z.number().nullable(),
});

/** By the package's Estonian category. It has no servings, so uniform categories get a typical one. */
const CATEGORIES: Record<string, { emoji: string; serving?: Serving }> = {
  Hommikusöögid: { emoji: '🥣' },
  Joogid: { emoji: '☕' },
  'Kala ja mereannid': { emoji: '🐟', serving: { name: '1 portion', grams: 120 } },
  'Kartulid ja mugulad': { emoji: '🥔', serving: { name: '1 side', grams: 150 } },
  'Kastmed ja maitsed': { emoji: '🥫', serving: { name: '1 tbsp', grams: 16 } },
  Kaunviljad: { emoji: '🫘' },
  Köögivili: { emoji: '🥬' },
  'Leivad ja pagarittooted': { emoji: '🍞' },
  'Liha ja linnuliha': { emoji: '🍖', serving: { name: '1 portion', grams: 120 } },
  'Magustoidud ja küpsetised': { emoji: '🍰', serving: { name: '1 slice', grams: 100 } },
  Munad: { emoji: '🥚' },
  Piimatooted: { emoji: '🥛' },
  'Puuviljad ja marjad': { emoji: '🍏' },
  'Pähklid ja seemned': { emoji: '🌰', serving: { name: '1 portion', grams: 28 } },
  'Rasvad ja õlid': { emoji: '🫒', serving: { name: '1 tbsp', grams: 14 } },
  Salatid: { emoji: '🥗', serving: { name: '1 bowl', grams: 200 } },
  'Snäkid ja suupisted': { emoji: '🍿', serving: { name: '1 portion', grams: 28 } },
  Supid: { emoji: '🍲', serving: { name: '1 bowl', grams: 300 } },
  'Teravili ja pasta': { emoji: '🌾' },
  'Vürtsid ja maitseained': { emoji: '🌿', serving: { name: '1 tsp', grams: 2 } },
};

/** TempoLife's own rows. Its copies of USDA rows have ambiguous names and are left out. */
export function readTempoFoods(): SourceFood[] {
  const json: unknown = createRequire(import.meta.url)('tempo-food-db/data/tempolife-foods.json');
  const rows = z.array(z.looseObject({ source: z.string().nullable() })).parse(json);
  return rows
    .filter(({ source }) => source === null)
    .map((row) => rowSchema.parse(row))
    .map((row) => {
      const { emoji = DEFAULT_EMOJI, serving } = CATEGORIES[row.category] ?? {};
      return {
        sourceKey: row.name,
        tier: FOOD_TIERS.everyday,
        name: row.name,
        searchNames: [row.name],
        emoji,
        kcal: row.kcal_per_100g,
        carbsG: row.carbs_g,
        proteinG: row.protein_g,
        fatG: row.fat_g,
        servings: serving ? [serving] : [],
      };
    });
}
