import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { fillRestDays, findLinks, getLinkSchedule } from '.';
import { createRandom } from '../../../../dev/sample-family/random';
import { getTrailingRange, listDays } from '../time';
import { computeCorrelation } from './correlation';

const PERSON_COUNT = 500;
const DAYS = listDays(getTrailingRange('2026-12-31', 90));

test('the worked example', () => {
  const epochDays = range(42);
  const xs = epochDays.map((day) => day ** 2 % 11);
  const ys = epochDays.map((day) => xs[day] + ((5 * day) % 13));
  expect(computeCorrelation({ epochDays, xs, ys })).toEqual({
    r: expect.closeTo(0.5967, 4),
    effectiveDayCount: expect.closeTo(33.2, 1),
    pValue: expect.closeTo(0.000156, 6),
  });
});

function simulateSeries(
  random,
  { autocorrelation = 0, weekendShift = 0, drift = 0, missingShare = 0 },
) {
  let noise = 0;
  const entries = DAYS.map((day, index) => {
    noise = autocorrelation * noise + random.nextNormal(0, Math.sqrt(1 - autocorrelation ** 2));
    return [day, noise + (index % 7 < 2 ? weekendShift : 0) + (drift * index) / DAYS.length];
  });
  return new Map(entries.filter(() => !random.nextBoolean(missingShare)));
}

function simulateRecords(random, traits) {
  const names = ['weightKg', 'kcal', 'carbsG', 'exerciseMin', 'moodScore', 'habitCount'];
  return Object.fromEntries(names.map((name) => [name, simulateSeries(random, traits)]));
}

test.for([
  { name: 'independent noise', traits: {} },
  {
    name: 'shared weekends and drift',
    traits: { autocorrelation: 0.5, weekendShift: 1, drift: 2, missingShare: 0.15 },
  },
])('at most 2 % of people with $name see a finding', async ({ traits }, { annotate }) => {
  const random = createRandom(1);
  const count = range(PERSON_COUNT).filter(
    () => findLinks(simulateRecords(random, traits)).findings.length > 0,
  ).length;
  await annotate(`${count} of ${PERSON_COUNT}`);
  expect(count / PERSON_COUNT).toBeLessThanOrEqual(0.02);
});

test('at least 90 % of people with a correlation of 0.7 over 90 days see it', async ({
  annotate,
}) => {
  const random = createRandom(2);
  const count = range(PERSON_COUNT).filter(() => {
    const records = simulateRecords(random, {});
    for (const [day, noise] of records.moodScore)
      records.moodScore.set(day, 0.7 * records.exerciseMin.get(day) + Math.sqrt(0.51) * noise);
    return findLinks(records).findings.some(
      ({ factor, outcome }) => factor === 'exerciseMin' && outcome === 'moodScore',
    );
  }).length;
  await annotate(`${count} of ${PERSON_COUNT}`);
  expect(count / PERSON_COUNT).toBeGreaterThanOrEqual(0.9);
});

test('a day without any record is not a rest day', () => {
  const exerciseMin = new Map([['2026-05-01', 30]]);
  const filled = fillRestDays(exerciseMin, { exerciseMin, kcal: new Map([['2026-05-03', 1800]]) });
  expect(Object.fromEntries(filled)).toEqual({ '2026-05-01': 30, '2026-05-03': 0 });
});

test.each([
  { day: '2026-01-28', analyzedTo: undefined, nextAnalysisOn: '2026-01-29' },
  { day: '2026-01-29', analyzedTo: '2026-01-28', nextAnalysisOn: '2026-02-26' },
  { day: '2026-02-25', analyzedTo: '2026-01-28', nextAnalysisOn: '2026-02-26' },
])(
  'with a first record on 2026-01-01, the analysis on $day ends on $analyzedTo',
  ({ day, ...expected }) => {
    expect(getLinkSchedule('2026-01-01', day)).toEqual(expected);
  },
);
