import { describe, expect, test } from 'vitest';
import { compareWeeks, computeOwnPace, estimateEnergyExpenditure } from '.';
import { getTrailingRange, listDays } from '../time';

const LAST_DAY = '2026-12-31';
const createSeries = (dayCount, getValue) =>
  new Map(
    listDays(getTrailingRange(LAST_DAY, dayCount)).map((day, index) => [day, getValue(index)]),
  );
const createWeights = (kgPerWeek, dayCount = 28) =>
  createSeries(dayCount, (index) => 72 + (kgPerWeek * index) / 7);

describe('estimateEnergyExpenditure', () => {
  const inputs = {
    intakeKcal: createSeries(28, () => 1800),
    weightKg: createWeights(-0.5),
    bmrKcal: 1400,
  };

  test('adds the energy of the lost weight to the intake', () => {
    const { lowKcal, highKcal } = estimateEnergyExpenditure(inputs);
    expect([lowKcal, highKcal]).toEqual([
      expect.closeTo(2350 - 285, -1.1),
      expect.closeTo(2350 + 285, -1.1),
    ]);
  });

  test.each([
    {
      name: '20 diet days',
      change: { intakeKcal: createSeries(20, () => 1800) },
      status: 'incomplete',
    },
    {
      name: '21 diet days',
      change: { intakeKcal: createSeries(21, () => 1800) },
      status: 'estimated',
    },
    {
      name: 'weights that span 20 days',
      change: { weightKg: createWeights(-0.5, 20) },
      status: 'incomplete',
    },
    {
      name: 'a result below resting energy',
      change: { intakeKcal: createSeries(28, () => 700) },
      status: 'implausible',
    },
  ])('is $status with $name', ({ change, status }) => {
    expect(estimateEnergyExpenditure({ ...inputs, ...change }).status).toBe(status);
  });
});

test.each([
  { kgPerWeek: -0.25, pace: { status: 'toward', days: 112, exceedsSafePace: false } },
  { kgPerWeek: -1, pace: { status: 'toward', days: 28, exceedsSafePace: true } },
  { kgPerWeek: 0, pace: { status: 'steady' } },
  { kgPerWeek: 0.2, pace: { status: 'away' } },
])('at $kgPerWeek kg a week, the pace of losing 4 kg is $pace.status', ({ kgPerWeek, pace }) => {
  expect(computeOwnPace(createWeights(kgPerWeek), { status: 'lose', gapKg: 4 })).toMatchObject(
    pace,
  );
});

test('a week is compared only with a week that has records', () => {
  const empty = new Map();
  const records = {
    weightKg: createWeights(-0.5),
    exerciseMin: createSeries(3, () => 20),
    kcal: empty,
    moodScore: empty,
    habitCount: empty,
  };
  expect(compareWeeks(records, LAST_DAY)).toMatchObject([
    { series: 'weightKg', difference: expect.closeTo(-0.5) },
    { series: 'exerciseMin', value: 60, difference: undefined },
  ]);
});
