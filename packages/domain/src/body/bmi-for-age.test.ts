import { probit } from 'simple-statistics';
import { expect, test } from 'vitest';
import { assessMeasurement, computeBmiPercentile, computeCentileBmi } from '.';

const boy = { category: 'child', sex: 'male', ageYears: 10, ageMonths: 120.5, heightCm: 140 };

function findBand(key, measurement, subject) {
  return assessMeasurement({ metrics: {}, ...measurement }, subject, 'who').find(
    (metric) => metric.key === key,
  ).band;
}

// The z-scores are from CDC's bmiagerev.csv and its cdcanthro program.
test.each([
  ['male', 24, 16.57503, 0],
  ['female', 60.5, 13.52091, -1.6449],
  ['male', 120.5, 19.39041, 1.0364],
  ['female', 144.5, 25.25564, 1.6449],
  ['male', 180.5, 16.20844, -1.8808],
  ['male', 24.2, 17.0432, 0.3447],
  ['female', 41.3, 13.31579, -2.3826],
  ['male', 77.8, 15.31094, -0.084],
  ['female', 100.1, 19.22965, 1.2318],
  ['male', 131.9, 24.73246, 1.7789],
  ['female', 158.4, 18.62682, -0.0747],
  ['male', 190.7, 38.97477, 2.7019],
  ['female', 214, 16.56065, -2.2576],
])('%s at %f months with BMI %f is within 0.03 of z = %f', (sex, ageMonths, bmi, expected) => {
  const percentile = computeBmiPercentile(bmi, { category: 'child', sex, ageMonths });
  expect(Math.abs(probit(percentile / 100) - expected)).toBeLessThan(0.03);
});

test('the 85th centile curve matches the published column', () => {
  expect(computeCentileBmi(boy, 85)).toBeCloseTo(19.39, 1);
});

test('BMI 20.4, which is normal for an adult, is high for a boy of 10', () => {
  expect(findBand('bmi', { weightKg: 40 }, boy).level).toBe('high');
});

test.each([
  { heightAgeDays: 90, level: 'high' },
  { heightAgeDays: 91, level: undefined },
])('a height of $heightAgeDays days ago gives the band $level', ({ heightAgeDays, level }) => {
  expect(findBand('bmi', { weightKg: 40 }, { ...boy, heightAgeDays })?.level).toBe(level);
});

test('a child under two has no BMI band', () => {
  expect(
    findBand('bmi', { weightKg: 11 }, { ...boy, ageYears: 1, ageMonths: 23, heightCm: 85 }),
  ).toBeUndefined();
});

test('reported body fat is judged by the table for children', () => {
  expect(findBand('bodyFatPct', { weightKg: 33, metrics: { bodyFatPct: 22 } }, boy)).toEqual({
    level: 'normal',
    low: 12.8,
    high: 22.8,
  });
});
