import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatQuantity,
  formatRangeLimits,
  LENGTH_UNITS,
  parseQuantity,
  splitQuantity,
  WEIGHT_UNITS,
} from '.';
import { WEIGHT_RANGE_KG } from '../validation';

test('rounding carries from pounds into stones', () => {
  expect(formatQuantity(69.85, WEIGHT_UNITS.st)).toBe('11 st 0.0 lb');
});

test('rounding carries from inches into feet', () => {
  expect(formatQuantity(182.8, LENGTH_UNITS.in)).toBe('6 ft 0.0 in');
});

test('a negative value rounds as its magnitude does', () => {
  expect(formatQuantity(-0.25, { symbol: '', decimals: 1 })).toBe('-0.3');
});

test('a weight that ends in 5 rounds up', () => {
  expect(formatQuantity(70.85, WEIGHT_UNITS.kg)).toBe('70.9 kg');
});

test('every weight typed in pounds is displayed as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 12, max: 6600 }), (tenths) => {
      const text = (tenths / 10).toFixed(1);
      const weightKg = parseQuantity([text], WEIGHT_UNITS.lb, WEIGHT_RANGE_KG).value;
      expect(splitQuantity(weightKg, WEIGHT_UNITS.lb)[0].text).toBe(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('range limits are rounded inwards', () => {
  expect(formatRangeLimits({ min: 0.5, max: 300 }, WEIGHT_UNITS.lb)).toEqual({
    min: '1.2 lb',
    max: '661.3 lb',
  });
});
