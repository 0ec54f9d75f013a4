import { expect, test } from 'vitest';
import { appendSum } from '../../../../../../test/support/device-frames';
import {
  connectDriver,
  effect,
  NOW_HEX,
  NOW_MS,
} from '../../../../../../test/support/driver-conversation';

const connectScale = (model, options) =>
  connectDriver('renpho-55aa', {
    characteristics: ['2a10', '2a11'],
    advertisement: { manufacturerHex: `101a 0004 ${model} 02a1b2c3d4e5` },
    ...options,
  });

const FINAL_FRAME = appendSum('55aa 14 0007 01 00001b58 01c2');

test('a basic scale: unit, whole history, one acknowledgement and weigh-in', () => {
  const scale = connectScale('0003');
  const record = appendSum('55aa 15 000c 00001b8a 01c2 00000e10 0000');
  const stored = effect.stored({ weightKg: 70.5, deviceTimeMs: NOW_MS - 3_600_000 });
  expect(scale.handshake).toEqual([
    effect.subscribe('2a10'),
    effect.write('2a11', '55aa 90 0004 01000000 94'),
  ]);
  expect(scale.notify(appendSum('55aa 11 0005 01 01 01 02 00'))).toEqual([]);
  expect(scale.notify(record)).toMatchObject([stored]);
  expect(scale.notify(record)).toMatchObject([stored, effect.write('2a11', '55aa 95 0001 01 96')]);
  expect(scale.notify(FINAL_FRAME)).toMatchObject([
    effect.reading({ stable: true, weightKg: 70, impedanceOhm: 450, awaitsComposition: false }),
  ]);
});

test('an extended scale: clock, guest profile, unit, fragmented history and weigh-in', () => {
  const scale = connectScale('0030', { weightUnit: 'st' });
  const record = appendSum(
    '55aa 19 0014 110201 02 00001b8a 01c2 0101 00f0 0000 00000e10',
  ).replaceAll(' ', '');
  expect(scale.handshake).toEqual([
    effect.subscribe('2a10'),
    effect.write('2a11', appendSum(`55aa 97 0009 010000 ${NOW_HEX.unixBe} 01 05`)),
    effect.write('2a11', appendSum('55aa 96 000e 29 07cc 03 0e 0672 00001914 a9 ff 05')),
    effect.write('2a11', appendSum('55aa 90 0004 03000000')),
  ]);
  expect(scale.notify(`ad0001 ${record.slice(0, 34)}`)).toEqual([]);
  expect(scale.notify(FINAL_FRAME)).toMatchObject([effect.reading({ awaitsComposition: true })]);
  expect(scale.notify(`af0000 ${record.slice(34)}`)).toMatchObject([
    effect.stored({ weightKg: 70.5, userId: '2', metrics: { bodyFatPct: 24 } }),
    effect.write('2a11', '55aa 99 0001 01 9a'),
  ]);
  expect(scale.notify(appendSum('55aa 18 000d 01 01 09 00001b58 01c2 0101 00fa'))).toMatchObject([
    effect.reading({ stable: true, metrics: { bodyFatPct: 25 } }),
  ]);
});

test('a pet is weighed in the guest slot without current', () => {
  const { handshake } = connectScale('0030', { person: undefined, lastWeightKg: undefined });
  expect(handshake[2]).toEqual(
    effect.write('2a11', appendSum('55aa 96 000e 19 07c6 01 01 06a4 00001b58 a9 ff 06')),
  );
});

test('the weight that a scale repeats as it switches off is ignored', () => {
  const scale = connectScale('0003');
  scale.notify(appendSum('55aa 11 0005 00 01 01 00 00'));
  expect(scale.notify(appendSum('55aa 14 0007 00 00001b58 0000'))).toEqual([]);
});
