import { expect, test } from 'vitest';
import { classifyValue, splitBandedValue } from '.';
import { WEIGHT_UNITS } from '../units';

function formatValue(value, limits, unit) {
  const band = { ...limits, level: classifyValue(value, limits) };
  return splitBandedValue({ value, band }, unit)[0].text;
}

test.each([
  [18.46, '18.46'],
  [18.5, '18.5'],
  [24.94, '24.9'],
  [24.96, '24.96'],
  [24.998, '24.99'],
  [25, '25.0'],
])('BMI %d reads %s', (bmi, expected) => {
  expect(formatValue(bmi, { low: 18.5, high: 25 }, { symbol: '', decimals: 1 })).toBe(expected);
});

test('a mass just under a limit of 81.7 lb reads below it', () => {
  expect(formatValue(37.04, { low: 37.046 }, WEIGHT_UNITS.lb)).toBe('81.66');
});
