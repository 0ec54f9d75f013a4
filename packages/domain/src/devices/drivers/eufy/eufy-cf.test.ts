import { expect, test } from 'vitest';
import { appendXor } from '../../../../../../test/support/device-frames';
import { connectDriver, effect, NOW_MS } from '../../../../../../test/support/driver-conversation';

const connectScale = () =>
  connectDriver('eufy-cf', { characteristics: ['fff4', 'fff1'], weightUnit: 'lb' });

test('unit, clock, history, erase and weigh-in', () => {
  const scale = connectScale();
  expect(scale.handshake).toEqual([
    effect.subscribe('fff4'),
    effect.write('fff1', appendXor('fd 37 01 01 000000000000')),
    effect.write('fff1', 'f1 07eb 01 08 07 1e 2d'),
    effect.write('fff1', 'f2 00'),
  ]);
  expect(scale.notify('f1 00')).toEqual([]);
  expect(scale.notify('cf 9411 8a1b 000000 00 00 00 07eb 01 07 07 1e 2d')).toMatchObject([
    effect.stored({ weightKg: 70.5, deviceTimeMs: NOW_MS - 86_400_000 }),
  ]);
  expect(scale.notify('f2 00')).toEqual([effect.write('fff1', 'f2 01')]);
  expect(scale.notify(appendXor('cf 0000 581b 000000 00 01'))).toMatchObject([
    effect.reading({ stable: false }),
  ]);
  expect(scale.notify(appendXor('cf 9411 581b 000000 00 36'))).toMatchObject([
    effect.reading({ stable: true, weightKg: 70, impedanceOhm: 450 }),
  ]);
});

test('history is not erased when no record was received', () => {
  expect(connectScale().notify('f2 00')).toEqual([]);
});

test('an overload is no reading', () => {
  expect(connectScale().notify(appendXor('cf 0000 5046 000000 00 02'))).toEqual([]);
});
