import { expect, test } from 'vitest';
import { applyFoodFacts, manualFoodSchema, toManualFoodEntry } from '.';

const ENTRY = toManualFoodEntry({ name: 'Flapjack', kcalPer100g: 250, carbsPer100g: 30 });

function listInvalidFields(overrides) {
  const { error } = manualFoodSchema.safeParse({ ...ENTRY, ...overrides });
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each([
  { kcal: 0 },
  { kcal: 900 },
  { carbsG: 0 },
  { carbsG: 100 },
  { basis: 'perServing', servingG: 7, kcal: 63, carbsG: 7 },
])('accepts %o', (overrides) => {
  expect(listInvalidFields(overrides)).toEqual([]);
});

test.each([
  [{ kcal: 901 }, 'kcal'],
  [{ kcal: -1 }, 'kcal'],
  [{ kcal: null }, 'kcal'],
  [{ carbsG: 100.1 }, 'carbsG'],
  [{ carbsG: null }, 'carbsG'],
  [{ fatG: NaN }, 'fatG'],
  [{ name: '  ' }, 'name'],
  [{ basis: 'perServing', servingG: null }, 'servingG'],
  [{ basis: 'perServing', servingG: 30, kcal: 271 }, 'kcal'],
])('refuses %o', (overrides, expectedField) => {
  expect(listInvalidFields(overrides)).toEqual([expectedField]);
});

test('values per serving are converted before the limits apply', () => {
  const entry = { ...ENTRY, basis: 'perServing', servingG: 400, kcal: 1000, carbsG: 120 };
  expect(manualFoodSchema.parse(entry)).toEqual({
    name: 'Flapjack',
    kcalPer100g: 250,
    carbsPer100g: 30,
    servingG: 400,
  });
});

test('reopening and saving a food changes no value', () => {
  const facts = {
    name: 'Flapjack',
    kcalPer100g: 433.3333,
    carbsPer100g: 56.6667,
    fatPer100g: 0,
    servingG: 30,
  };
  expect(manualFoodSchema.parse(toManualFoodEntry(facts))).toEqual(facts);
});

test('partial facts keep the typed values that they lack', () => {
  expect(applyFoodFacts(ENTRY, { carbsPer100g: 38 })).toEqual({ ...ENTRY, carbsG: 38 });
});

test('partial facts never mix with values typed per serving', () => {
  const entry = applyFoodFacts({ ...ENTRY, basis: 'perServing' }, { carbsPer100g: 38 });
  expect(entry).toMatchObject({ basis: 'per100g', kcal: null, carbsG: 38 });
});
