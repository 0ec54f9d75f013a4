import { expect, test } from 'vitest';
import { appendSum } from '../../../../../../test/support/device-frames';
import {
  connectDriver,
  effect,
  NOW_HEX,
  NOW_MS,
} from '../../../../../../test/support/driver-conversation';

const encodeFrame = (body, type) =>
  `ab2a ${appendSum(body.replaceAll(' ', '').padEnd(32, '0') + type, { mask: 0x1f })}`;

test('opening write, history, weight and late impedance', () => {
  const scale = connectDriver('icomon-d5', {
    characteristics: ['ffb2', 'ffb1'],
    advertisement: { name: '1byone scale' },
    weightUnit: 'st',
  });
  expect(scale.handshake).toEqual([
    effect.subscribe('ffb2'),
    effect.write(
      'ffb1',
      `ab2a ${appendSum(`${NOW_HEX.unixBe} 00 02 01 a5 1914 1e 0000000000 d7`)}`,
    ),
  ]);
  expect(
    scale.notify(encodeFrame(`00 ${NOW_HEX.unixBe} 80 011364 00000000 01cc`, 'd8')),
  ).toMatchObject([effect.stored({ weightKg: 70.5, impedanceOhm: 460, deviceTimeMs: NOW_MS })]);
  expect(scale.notify(encodeFrame('00 8d1170', 'd5'))).toMatchObject([
    effect.reading({ stable: false, weightKg: 70 }),
  ]);
  expect(scale.notify(encodeFrame('80 8d1170', 'd5'))).toMatchObject([
    effect.reading({ stable: true, awaitsComposition: true }),
  ]);
  expect(scale.notify(encodeFrame('01 00 01c2', 'd6'))).toMatchObject([
    effect.reading({ weightKg: 70, impedanceOhm: 450, awaitsComposition: false }),
  ]);
});
