import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  FOOD_UNITS,
  formatQuantity,
  formatRangeLimits,
  LENGTH_UNITS,
  parseQuantity,
  splitQuantity,
  WEIGHT_UNITS,
} from '.';

test.each(['72,5', '72.5', ' 72,50 ', '７２．５'])('"%s" is 72.5 kg', (text) => {
  expect(parseQuantity([text], WEIGHT_UNITS.kg)).toBe(72.5);
});

test.each(['abc', '7 2', '1e3', '0x10', '72,5,1', '.'])('"%s" is not a number', (text) => {
  expect(parseQuantity([text], WEIGHT_UNITS.kg)).toBeNaN();
});

test('a blank field is missing, not zero', () => {
  expect(parseQuantity(['', ' '], WEIGHT_UNITS.st)).toBeNull();
});

test.each(['1,200', '1.200', '1 200'])('"%s" is 1200 in a unit without decimals', (text) => {
  expect(parseQuantity([text], FOOD_UNITS.g)).toBe(1200);
});

test('150 lb is stored as kilograms', () => {
  expect(parseQuantity(['150'], WEIGHT_UNITS.lb)).toBeCloseTo(68.04, 2);
});

test('5 ft 6 in is stored as centimetres', () => {
  expect(parseQuantity(['5', '6'], LENGTH_UNITS.in)).toBe(167.64);
});

test('rounding carries from pounds into stones', () => {
  expect(formatQuantity(69.85, WEIGHT_UNITS.st)).toBe('11 st 0.0 lb');
});

test('a weight that ends in 5 rounds up', () => {
  expect(formatQuantity(70.85, WEIGHT_UNITS.kg)).toBe('70.9 kg');
});

test('every weight typed in pounds is displayed as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 12, max: 6600 }), (tenths) => {
      const text = (tenths / 10).toFixed(1);
      const weightKg = parseQuantity([text], WEIGHT_UNITS.lb);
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
