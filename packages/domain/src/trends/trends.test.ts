import { expect, test } from 'vitest';
import {
  averageSamples,
  computePeriodFigures,
  createValueAxis,
  createViewport,
  listTimeTicks,
  shiftRange,
  smoothSamples,
  toAxisRange,
  toTrendPoint,
  widenViewport,
} from '.';
import { addDays, fromEpochDay, listDays } from '../time';

const buildDailySamples = (from, values) =>
  values.map((value, index) => ({ day: addDays(from, index), value }));
const listValues = (points) => points.map(({ value }) => value);
const averageBy = (period, samples) =>
  averageSamples(samples, period, { from: samples[0].day, to: samples.at(-1).day });

test.each(listDays({ from: '2026-05-04', to: '2026-05-10' }))(
  '14 days from %s give two weekly points',
  (from) => {
    expect(averageBy('week', buildDailySamples(from, Array(14).fill(70)))).toMatchObject([
      { sampleCount: 7 },
      { sampleCount: 7 },
    ]);
  },
);

test('a week across New Year is one point', () => {
  expect(averageBy('week', buildDailySamples('2025-12-29', Array(7).fill(70)))).toMatchObject([
    { range: { from: '2025-12-29', to: '2026-01-04' } },
  ]);
});

test('six weights of 70 and one of 77 average 71', () => {
  expect(
    listValues(averageBy('week', buildDailySamples('2026-05-01', [70, 70, 70, 70, 70, 70, 77]))),
  ).toEqual([71]);
});

test('loading an earlier part of the history does not move the weeks', () => {
  const [point] = averageSamples([{ day: '2026-05-03', value: 70 }], 'week', {
    from: '2026-01-01',
    to: '2026-05-28',
  });
  expect(point.range).toEqual({ from: '2026-05-01', to: '2026-05-07' });
});

test('an incomplete first week is drawn within the history', () => {
  const [point] = averageBy('week', buildDailySamples('2026-05-01', Array(8).fill(70)));
  expect(fromEpochDay(point.x)).toBe('2026-05-01');
});

test('a calendar month without records is a gap', () => {
  const samples = [
    { day: '2026-01-31', value: 70 },
    { day: '2026-03-01', value: 72 },
  ];
  expect(listValues(averageBy('month', samples))).toEqual([70, null, 72]);
});

test('records on days 1, 2 and 10 are spaced by time', () => {
  const [first, second, third] = ['01', '02', '10'].map(
    (date) => toTrendPoint({ day: `2026-05-${date}` }).x,
  );
  expect((third - second) / (second - first)).toBe(8);
});

test('an evening record in New York is drawn on its own day', () => {
  const { x } = toTrendPoint({ day: '2027-01-14', timestamp: '2027-01-14T19:30:00.000-05:00' });
  expect(fromEpochDay(Math.floor(x))).toBe('2027-01-14');
});

test('smoothing weights a reading by the days since the last', () => {
  const samples = [...buildDailySamples('2026-05-01', [70, 71]), { day: '2026-05-09', value: 69 }];
  expect(listValues(smoothSamples(samples))).toEqual([
    70,
    expect.closeTo(70.1, 3),
    expect.closeTo(69.526, 3),
  ]);
});

test('smoothing uses only the first reading of a day', () => {
  expect(
    listValues(smoothSamples([70, 72].map((value) => ({ day: '2026-05-01', value })))),
  ).toEqual([70]);
});

test('period figures summarize the records', () => {
  expect(computePeriodFigures(buildDailySamples('2026-05-01', [72, 74, 70]))).toEqual({
    change: -2,
    average: 72,
    lowest: 70,
    highest: 74,
  });
});

test.each([
  { span: 'day', periodDayCount: 1, expected: 'week' },
  { span: 'week', periodDayCount: 7, expected: 'month' },
  { span: 'month', periodDayCount: 30, expected: 'year' },
  { span: 'year', periodDayCount: 7, expected: 'year' },
])(
  'a $span view of $periodDayCount-day averages becomes a $expected view',
  ({ span, periodDayCount, expected }) => {
    const viewport = createViewport(span, { from: '2020-01-01', to: '2026-05-02' });
    expect(widenViewport(viewport, periodDayCount).span).toBe(expected);
  },
);

test('panning stops at the earliest record', () => {
  const bounds = { from: '2026-05-01', to: '2026-05-31' };
  expect(shiftRange({ from: '2026-05-04', to: '2026-05-10' }, -7, bounds)).toEqual({
    from: '2026-05-01',
    to: '2026-05-07',
  });
});

test.each([
  { values: [69.7, 71.9], ticks: [69.5, 70, 70.5, 71, 71.5, 72] },
  { values: [-3, 4], ticks: [-4, -2, 0, 2, 4] },
  { values: [70], ticks: [69.9, 70, 70.1] },
])('the axis for $values has round ticks', ({ values, ticks }) => {
  expect(createValueAxis(values, 1).ticks).toEqual(ticks);
});

test('a year has a tick at the start of each quarter', () => {
  const { positions } = listTimeTicks(toAxisRange({ from: '2026-01-01', to: '2026-12-30' }), 364);
  expect(positions.map(fromEpochDay)).toEqual([
    '2026-01-01',
    '2026-04-01',
    '2026-07-01',
    '2026-10-01',
  ]);
});
