import { expect, test } from 'vitest';
import { assessMeasurement, METRIC_KEYS } from '.';

const woman = { category: 'adult', sex: 'female', ageYears: 30, heightCm: 165 };
const man = { category: 'adult', sex: 'male', ageYears: 40, heightCm: 180 };
const impedanceOnly = { weightKg: 64.2, impedanceOhm: 512 };
const sample = { ...impedanceOnly, metrics: { bodyFatPct: 24.1, muscleKg: 45.3 } };

function assessByKey(measurement, subject, bmiStandard = 'who') {
  const metrics = assessMeasurement({ metrics: {}, ...measurement }, subject, bmiStandard);
  return Object.fromEntries(metrics.map((metric) => [metric.key, metric]));
}

test('there are 28 values', () => {
  expect(METRIC_KEYS).toHaveLength(28);
});

test.each([
  {
    name: 'a woman',
    subject: woman,
    measurement: impedanceOnly,
    expected: [27.78, 46.37, 43.21, 24.29, 34.22, 9, 3.15, 1362.25, 17.03, 6.55],
  },
  {
    name: 'a man',
    subject: man,
    measurement: { weightKg: 85, impedanceOhm: 450 },
    expected: [21.14, 67.03, 62.47, 34.96, 49.47, 13, 4.56, 1780, 20.69, 5.55],
  },
  {
    name: 'reported fat and muscle',
    subject: woman,
    measurement: sample,
    expected: [24.1, 48.73, 45.3, 24.29, 35.96, 9.34, 3.43, 1362.25, 17.9, 5.68],
  },
])('worked example: $name', ({ subject, measurement, expected }) => {
  const metrics = assessByKey(measurement, subject);
  const keys = [
    'bodyFatPct',
    'fatFreeKg',
    'muscleKg',
    'skeletalMuscleKg',
    'waterKg',
    'proteinKg',
    'boneKg',
    'bmrKcal',
    'ffmi',
    'fmi',
  ];
  expect(keys.map((key) => metrics[key].value)).toEqual(
    expected.map((value) => expect.closeTo(value, 1.7)),
  );
});

test('24.1 % fat is normal for a woman of 30', () => {
  expect(assessByKey(sample, woman).bodyFatPct.band).toEqual({
    level: 'normal',
    low: 21,
    high: 33,
  });
});

test('the muscle band scales with height', () => {
  expect(assessByKey(sample, woman).muscleKg.band).toEqual({
    level: 'high',
    low: expect.closeTo(37, 1),
    high: expect.closeTo(42.6, 1),
  });
});

test('a weight alone gives only BMI and resting energy', () => {
  expect(Object.keys(assessByKey({ weightKg: 64.2 }, woman))).toEqual(['bmi', 'bmrKcal']);
});

test('impedance gives 15 values', () => {
  expect(Object.keys(assessByKey(impedanceOnly, woman))).toHaveLength(15);
});

test('a value computed from an estimate is marked as estimated', () => {
  expect(assessByKey(impedanceOnly, woman).fatKg.origin).toBe('estimated');
});

test.each([199, 1201])('%i ohm gives no composition', (impedanceOhm) => {
  expect(assessByKey({ weightKg: 64.2, impedanceOhm }, woman).bodyFatPct).toBeUndefined();
});

test.each(['sex', 'ageYears'])('there is no band without %s', (field) => {
  const metrics = Object.values(assessByKey(sample, { ...woman, [field]: undefined }));
  expect(metrics.filter(({ band }) => band)).toEqual([]);
});

test('BMI exactly 25 is high', () => {
  expect(assessByKey({ weightKg: 64 }, { ...woman, heightCm: 160 }).bmi.band.level).toBe('high');
});

test('BMI 23.6 is high by the Asia-Pacific limits', () => {
  expect(assessByKey(sample, woman, 'asiaPacific').bmi.band.level).toBe('high');
});

test('a child gets no estimated composition', () => {
  const child = { category: 'child', sex: 'male', ageYears: 12, heightCm: 150 };
  expect(Object.keys(assessByKey({ weightKg: 42, impedanceOhm: 600 }, child))).toEqual([
    'bmi',
    'bmrKcal',
  ]);
});

test('a pet gets no values', () => {
  expect(assessByKey(sample, { category: 'pet', heightCm: 25 })).toEqual({});
});

test('a typed muscle share of 32 % counts as skeletal muscle, and leaves 3 kg of bone', () => {
  const measurement = { weightKg: 64, metrics: { bodyFatPct: 25, musclePct: 32 } };
  expect(assessByKey(measurement, woman)).toMatchObject({
    skeletalMusclePct: { value: 32, origin: 'reported' },
    boneKg: { value: expect.closeTo(3.26, 2) },
  });
});

test('an estimate of more skeletal muscle than soft lean mass is dropped', () => {
  const { muscleKg, skeletalMuscleKg } = assessByKey({ weightKg: 55, impedanceOhm: 200 }, woman);
  expect([muscleKg.origin, skeletalMuscleKg]).toEqual(['estimated', undefined]);
});
