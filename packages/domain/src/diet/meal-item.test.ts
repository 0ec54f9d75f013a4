import { expect, test } from 'vitest';
import { averageNutrients, listInvalidFields, scaleItem, stepAmount, sumItems, sumMeals } from '.';
import {
  buildFood,
  buildItem,
  buildMeal,
  buildQuickItem,
} from '../../../../test/support/diet-entities';
import { FOOD_UNITS } from '../units';

test('150 g of a food with 250 kcal and 30 g carbs per 100 g is 375 kcal and 45 g', () => {
  expect(sumItems([buildItem(buildFood(), 150)])).toEqual({ kcal: 375, carbsG: 45 });
});

test('an item without grams counts as its totals', () => {
  expect(sumItems([buildItem(buildFood(), 100), buildQuickItem({ kcal: 300 })])).toEqual({
    kcal: 550,
    carbsG: 30,
  });
});

test('a macronutrient of zero stays known', () => {
  expect(sumItems([buildItem(buildFood({ carbsPer100g: 0 }), 100)]).carbsG).toBe(0);
});

test('a meal that is a photo alone has unknown totals', () => {
  expect(sumMeals([buildMeal({ items: [] })])).toBeUndefined();
});

test('a mean skips unknown values', () => {
  expect(averageNutrients([{ kcal: 1000, carbsG: 120 }, { kcal: 2000 }])).toEqual({
    kcal: 1500,
    carbsG: 120,
  });
});

test('half a portion halves weighed items and totals-only items', () => {
  const items = [buildItem(buildFood(), 200), buildQuickItem({ kcal: 300, carbsG: 10 })];
  expect(sumItems(items.map((item) => scaleItem(item, 0.5)))).toEqual({ kcal: 400, carbsG: 35 });
});

test.each([
  [buildItem(buildFood(), 5000), []],
  [buildItem(buildFood(), 5001), ['grams']],
  [buildItem(buildFood(), 0), ['grams']],
  [buildItem(buildFood(), NaN), ['grams']],
  [buildQuickItem({ kcal: -5 }), ['kcal']],
  [buildQuickItem({ kcal: 300, carbsG: NaN }), ['carbsG']],
])('item limits, case %#', (item, expectedFields) => {
  expect(listInvalidFields(item)).toEqual(expectedFields);
});

test.each([
  { amount: { grams: 150 }, direction: 1, expectedGrams: 160 },
  { amount: { grams: 155 }, direction: -1, expectedGrams: 150 },
  { amount: { grams: 10 }, direction: -1, expectedGrams: 10 },
  { amount: { grams: NaN }, direction: 1, expectedGrams: 10 },
  { amount: { grams: 118, serving: { grams: 118 } }, direction: -1, expectedGrams: 59 },
])(
  'a step of $direction from $amount.grams g gives $expectedGrams g',
  ({ amount, direction, expectedGrams }) => {
    expect(stepAmount(amount, direction, FOOD_UNITS.g).grams).toBe(expectedGrams);
  },
);

test.each([
  [1, 4],
  [-1, 3],
])('in ounces, a step of %i from 3.5 oz gives %i oz', (direction, expectedOz) => {
  const { grams } = stepAmount({ grams: 100 }, direction, FOOD_UNITS.oz);
  expect(grams / FOOD_UNITS.oz.factor).toBeCloseTo(expectedOz);
});
