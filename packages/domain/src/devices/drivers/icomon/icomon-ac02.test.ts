import { expect, test } from 'vitest';
import { appendSum } from '../../../../../../test/support/device-frames';
import { connectDriver, effect } from '../../../../../../test/support/driver-conversation';

const encodeFrame = (hex) => `ac02 ${appendSum(hex)}`;
const connectScale = (options) =>
  connectDriver('icomon-ac02', { characteristics: ['ffb2', 'ffb1'], ...options });

const FINAL_FRAME = encodeFrame('02bc 0000 ca');

test('handshake, weight, late impedance and results', () => {
  const scale = connectScale({ weightUnit: 'lb' });
  const commands = [
    'f7000000',
    'fa000000',
    'fb 02 1e a5',
    'fd 1b 01 08',
    'fc 07 1e 2d',
    'fe 06 01 00',
  ];
  expect(scale.handshake).toMatchObject([effect.subscribe('ffb2'), effect.timer()]);
  expect(scale.fireTimer()).toEqual(
    commands.map((hex) => effect.write('ffb1', encodeFrame(`${hex} cc`))),
  );
  expect(scale.notify(encodeFrame('02b0 0000 ce'))).toMatchObject([
    effect.reading({ stable: false, weightKg: 68.8 }),
  ]);
  expect(scale.notify(FINAL_FRAME)).toMatchObject([
    effect.reading({ weightKg: 70, awaitsComposition: true, isDivisorAssumed: true }),
  ]);
  expect(scale.notify(encodeFrame('fd 01 0108 cc'))).toEqual([]);
  expect(scale.notify(encodeFrame('fd 01 01c2 cb'))).toMatchObject([
    effect.reading({ impedanceOhm: 450 }),
    effect.timer(),
  ]);
  scale.notify(encodeFrame('fe 02 00fa cb'));
  expect(scale.notify(encodeFrame('fe fc 0000 cb'))).toMatchObject([
    effect.reading({ impedanceOhm: 450, metrics: { bodyFatPct: 25 }, awaitsComposition: false }),
  ]);
});

test('the weigh-in ends when no results follow the impedance', () => {
  const scale = connectScale();
  scale.notify(FINAL_FRAME + encodeFrame('fd 01 01c2 cb'));
  expect(scale.fireTimer()).toMatchObject([
    effect.reading({ impedanceOhm: 450, awaitsComposition: false }),
  ]);
});

test('a weight above 300 kg proves a divisor of 100', () => {
  expect(connectScale().notify(encodeFrame('1b58 0000 ca')).slice(0, 2)).toMatchObject([
    { type: 'learned', settings: { weightDivisor: 100 } },
    effect.reading({ weightKg: 70, isDivisorAssumed: false }),
  ]);
});

test('a remembered divisor applies to a light pet', () => {
  expect(connectScale({ weightDivisor: 100 }).notify(FINAL_FRAME)[0].reading.weightKg).toBe(7);
});

test('a FitTrack set to pounds sends pounds', () => {
  const scale = connectScale({ advertisement: { name: 'FitTrack Dara' }, weightUnit: 'lb' });
  expect(scale.notify(encodeFrame('05dc 0000 ca'))[0].reading.weightKg).toBeCloseTo(68.04);
});

test("a Hutbit's own fat figure is dropped", () => {
  const scale = connectScale({ advertisement: { name: 'Hutbit Scale' } });
  scale.notify(FINAL_FRAME);
  expect(scale.notify(encodeFrame('fe 02 00fa cb'))[0].reading.metrics).toEqual({});
});
