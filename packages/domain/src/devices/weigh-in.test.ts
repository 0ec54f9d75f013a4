import { expect, test } from 'vitest';
import { advanceWeighIn, applyDivisor, endWeighIn, INITIAL_WEIGH_IN } from '.';

const settling = { stable: false, weightKg: 69.1 };
const settled = { stable: true, weightKg: 70, awaitsComposition: true };
const replayReadings = (...readings) => readings.reduce(advanceWeighIn, INITIAL_WEIGH_IN);

test('a weigh-in that ends before the weight settles is dropped', () => {
  expect(endWeighIn(replayReadings(settling))).toEqual({ phase: 'dropped' });
});

test('the weight is kept when impedance never arrives', () => {
  expect(endWeighIn(replayReadings(settling, settled))).toEqual({
    phase: 'complete',
    measurement: { weightKg: 70, metrics: {} },
    reading: settled,
  });
});

test('late impedance completes the weigh-in', () => {
  expect(replayReadings(settled, { stable: true, weightKg: 70, impedanceOhm: 500 })).toMatchObject({
    phase: 'complete',
    measurement: { impedanceOhm: 500 },
  });
});

test('the rebroadcast result of the previous person is ignored', () => {
  expect(replayReadings({ stable: true, weightKg: 90, steppedOff: true })).toEqual(
    INITIAL_WEIGH_IN,
  );
});

test('out-of-range impedance and metrics are dropped and the weight is kept', () => {
  const reading = {
    stable: true,
    weightKg: 70,
    impedanceOhm: 65_000,
    metrics: { bodyFatPct: 400 },
  };
  expect(replayReadings(reading).measurement).toEqual({ weightKg: 70, metrics: {} });
});

test('a confirmed divisor corrects the weight and the protein mass derived from it', () => {
  const reading = { weightKg: 250, metrics: { proteinKg: 40, boneKg: 1.2 } };
  expect(applyDivisor(reading, 100)).toMatchObject({
    weightKg: 25,
    metrics: { proteinKg: 4, boneKg: 1.2 },
  });
});
