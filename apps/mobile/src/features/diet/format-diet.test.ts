import { FOOD_UNITS } from '@bht/domain/units';
import { expect, test } from 'vitest';
import { formatAmount } from './format-diet';

test.each([
  [{ grams: 170, serving: { name: '3 oz', grams: 85 } }, 'g', '2 × 3 oz · 170 g'],
  [{ grams: 170, serving: { name: '3 oz', grams: 85 } }, 'oz', '6.0 oz'],
  [{ grams: 0.4 }, 'g', '0.4 g'],
  [{ grams: 0.6 }, 'oz', '0.02 oz'],
])('%j in %s reads "%s"', (amount, unitName, expected) => {
  expect(formatAmount(amount, FOOD_UNITS[unitName])).toBe(expected);
});
