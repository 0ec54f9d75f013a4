import { expect, test } from 'vitest';
import { computeHeldWeightKg, getTypedMetricRange, isLargeJump, relabelSkeletalMuscle } from '.';

test.each([
  { togetherKg: 74.9, expected: 4.7 },
  { togetherKg: 70.4, expected: undefined },
  { togetherKg: 65, expected: undefined },
])('$togetherKg kg together and 70.2 kg alone leave $expected', ({ togetherKg, expected }) => {
  expect(computeHeldWeightKg({ togetherKg, aloneKg: 70.2 })).toBe(expected);
});

test.each([
  { day: '2026-01-02', value: 72, expected: false },
  { day: '2026-01-02', value: 79, expected: true },
  { day: '2026-06-01', value: 79, expected: false },
  { day: '2029-01-01', value: 154, expected: true },
])(
  'after 70 kg on 2026-01-01, $value kg on $day is a large jump: $expected',
  ({ expected, ...current }) => {
    expect(isLargeJump('weightKg', { day: '2026-01-01', value: 70 }, current)).toBe(expected);
  },
);

test('a typed mass is limited by the weight', () => {
  expect(getTypedMetricRange('muscleKg', 64.2).max).toBe(64.2);
});

test.each([
  { reported: { muscleKg: 45.3 }, expected: { muscleKg: 45.3 } },
  { reported: { muscleKg: 25 }, expected: { skeletalMuscleKg: 25 } },
  { reported: { musclePct: 38 }, expected: { skeletalMusclePct: 38 } },
])('a scale’s $reported is stored as $expected', ({ reported, expected }) => {
  expect(
    relabelSkeletalMuscle({ weightKg: 64.2, metrics: { bodyFatPct: 24.1, ...reported } }),
  ).toEqual({ bodyFatPct: 24.1, ...expected });
});
