import { foodSchema, getBundledFoodId, servingSchema } from '@bht/domain/diet';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { openFoodTableFile } from './food-table-file';

const table = openFoodTableFile();

async function listAllFoods() {
  return table.search([{ wholeWords: await table.listWords(), completions: [] }], -1);
}

test('all 9,351 foods can be found by a word', async () => {
  expect(await listAllFoods()).toHaveLength(9351);
});

test('every food can be stored as a favourite and logged by its servings', async () => {
  const schema = foodSchema.extend({ servings: z.array(servingSchema) });
  const invalidFoods = (await listAllFoods()).filter((food) => !schema.safeParse(food).success);
  expect(invalidFoods).toEqual([]);
});

test('a staple has a short name, an emoji and its usual serving before the USDA measures', async () => {
  expect(await table.findByIds([getBundledFoodId('09040')])).toMatchObject([
    {
      name: 'Banana',
      emoji: '🍌',
      kcalPer100g: 89,
      carbsPer100g: 22.84,
      servings: [
        { name: '1 medium', grams: 118 },
        { name: '1 cup, mashed', grams: 225 },
        { name: '1 cup, sliced', grams: 150 },
      ],
    },
  ]);
});
