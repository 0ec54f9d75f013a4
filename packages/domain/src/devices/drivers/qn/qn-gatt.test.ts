import { expect, test } from 'vitest';
import { appendSum } from '../../../../../../test/support/device-frames';
import { connectDriver, effect, NOW_MS } from '../../../../../../test/support/driver-conversation';

const SCALE_NOW = 'f503d432';
const SCALE_YESTERDAY = '75b2d232';

const buildWrite = (uuid, hex) => effect.write(uuid, appendSum(hex));

function connectScale(options) {
  const scale = connectDriver('qn-gatt', { characteristics: ['fff1', 'fff2'], ...options });
  return { ...scale, notify: (hex) => scale.notify(appendSum(hex)) };
}

test('a basic scale: unit, clock, history and weigh-in', () => {
  const scale = connectScale({
    characteristics: ['ffe1', 'ffe2', 'ffe3', 'ffe4'],
    weightUnit: 'lb',
  });
  expect(scale.handshake).toMatchObject([
    effect.subscribe('ffe1'),
    effect.subscribe('ffe2'),
    effect.timer(),
  ]);
  expect(scale.notify('12 0f 15 e5d4c3b2a102 3f 03 3f0105')).toEqual([
    buildWrite('ffe3', '13 09 15 02 10 00 00 00'),
  ]);
  expect(scale.notify('14 0b 15 00000100000000')).toEqual([
    buildWrite('ffe4', `20 08 15 ${SCALE_NOW}`),
  ]);
  expect(scale.notify('21 05 15 01')).toMatchObject([
    buildWrite('ffe4', '22 04 15'),
    effect.timer(),
  ]);
  expect(scale.notify(`23 13 15 01 01 ${SCALE_YESTERDAY} 1b8a 01c2 0186 000000`)).toMatchObject([
    effect.stored({ weightKg: 70.5, deviceTimeMs: NOW_MS - 86_400_000 }),
  ]);
  expect(scale.notify('10 0b 15 1b58 11 0000 0000')).toMatchObject([
    effect.reading({ stable: false }),
  ]);
  expect(scale.notify('10 0b 15 1b58 01 01c2 0186')).toMatchObject([
    effect.reading({ stable: true, weightKg: 70, impedanceOhm: 450 }),
    buildWrite('ffe3', '1f 05 15 10'),
  ]);
});

test('an extended scale: guest profile, history and weigh-in', () => {
  const scale = connectScale();
  expect(scale.notify('21 05 ff 01')).toEqual([
    buildWrite('fff2', 'a0 0d 02 fe ff ee 01 1e 0672 04 02'),
  ]);
  expect(scale.notify('a1 06 02 fe 01')).toMatchObject([
    buildWrite('fff2', '22 06 ff 00 01'),
    effect.timer(),
  ]);
  scale.notify(`23 13 ff 01 01 02 ${SCALE_YESTERDAY} 1b8a 01c2 0186 00f0`);
  expect(scale.notify('10 0e ff fe 02 1b58 01c2 0186 00fa')).toMatchObject([
    effect.reading({ weightKg: 70, metrics: { bodyFatPct: 25 } }),
    buildWrite('fff2', '1f 05 ff 10'),
  ]);
  expect(scale.close()).toMatchObject([
    effect.stored({ weightKg: 70.5, userId: '2', metrics: { bodyFatPct: 24 } }),
  ]);
});

test('a pet gets a profile of zeros', () => {
  expect(connectScale({ person: undefined }).notify('21 05 ff 01')).toEqual([
    buildWrite('fff2', 'a0 0d 02 fe ff ee 00 00 0000 00 02'),
  ]);
});

test('an R-MSB01 is acknowledged only after its metric frames', () => {
  const scale = connectScale();
  expect(scale.notify('10 0f ff fe 02 1b58 1111 2222 00fa 00')).toMatchObject([
    effect.reading({ awaitsComposition: true }),
  ]);
  scale.notify('15 10 ff 0101 0208 02bc 06 1e 0578 00a0');
  expect(scale.notify('16 10 ff 00 0028 02ee 00dc 01a4 0320 04')).toMatchObject([
    effect.reading({
      awaitsComposition: false,
      metrics: {
        bodyFatPct: 25,
        waterPct: 52,
        muscleKg: 49,
        visceralFatLevel: 6,
        bmrKcal: 1400,
        proteinKg: 11.2,
        boneKg: 2.8,
        fatFreeKg: 52.5,
        subcutaneousFatPct: 22,
        skeletalMusclePct: 42,
      },
    }),
    buildWrite('fff2', '1f 05 ff 10'),
  ]);
});

test('each prompt is answered once', () => {
  const scale = connectScale();
  scale.notify('14 0b 15 00000100000000');
  expect(scale.notify('14 0b 15 00000100000000')).toEqual([]);
});

test('the handshake starts with variant FF when no hello comes', () => {
  expect(connectScale().fireTimer()).toEqual([buildWrite('fff2', '13 09 ff 01 10 00 00 00')]);
});

test('history is polled, and a record from this connection is the live weigh-in', () => {
  const scale = connectScale();
  scale.notify('21 05 15 01');
  expect(scale.fireTimer()).toMatchObject([buildWrite('fff2', '22 04 15'), effect.timer()]);
  expect(scale.notify('23 13 15 01 01 fa03d432 1b58 01c2 0186 000000')).toMatchObject([
    effect.reading({ stable: true, weightKg: 70 }),
  ]);
});

test('a Renpho-Scale with the standard weight characteristic is an ES-WBE28', () => {
  const { handshake } = connectScale({
    advertisement: { name: 'Renpho-Scale' },
    characteristics: ['ffe1', 'ffe2', '2a9d'],
  });
  expect(handshake[0]).toEqual({ type: 'learned', settings: { protocol: 'sig-renpho-wbe28' } });
});
