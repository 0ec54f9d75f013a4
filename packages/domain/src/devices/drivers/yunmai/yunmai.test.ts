import { expect, test } from 'vitest';
import { appendXor } from '../../../../../../test/support/device-frames';
import { connectDriver, effect, NOW_HEX } from '../../../../../../test/support/driver-conversation';

const encodeFrame = (hex) => `0d ${appendXor(hex)}`;
const encodeFinal = (userId) => encodeFrame(`1f 14 02 00 00000000 ${userId} 1b58 00c8 09c4`);
const connectScale = (options) =>
  connectDriver('yunmai', { characteristics: ['ffe4', 'ffe9'], ...options });

test('profile, clock, live weight and a final whose resistance is not impedance', () => {
  const scale = connectScale({ weightUnit: 'lb' });
  expect(scale.handshake).toEqual([
    effect.write('ffe9', encodeFrame('12 10 01 00 00 abcd a5 02 1e 55 5a 00 00 02 00')),
    effect.write('ffe9', encodeFrame(`0d 11 ${NOW_HEX.unixBe} 0000000000`)),
    effect.subscribe('ffe4'),
    effect.write('ffe9', '0d 05 13 00 16'),
  ]);
  expect(scale.notify(encodeFrame('1f 0b 01 00000000 1b58'))).toMatchObject([
    effect.reading({ stable: false, weightKg: 70 }),
  ]);
  expect(scale.notify(encodeFinal('0000abcd'))).toEqual([
    effect.reading({
      kind: 'scale',
      stable: true,
      weightKg: 70,
      sentProfileId: expect.stringMatching(/abcd$/),
      metrics: { bodyFatPct: 25 },
    }),
  ]);
});

test.each([
  { reason: 'it was computed for another user', options: {}, userId: '00001111' },
  {
    reason: 'it was computed for a placeholder',
    options: { person: undefined },
    userId: '00000000',
  },
  {
    reason: 'the scale is an SE',
    options: { advertisement: { name: 'YUNMAI-ISSE-US' } },
    userId: '0000abcd',
  },
])('body fat is dropped if $reason', ({ options, userId }) => {
  expect(connectScale(options).notify(encodeFinal(userId))[0].reading.metrics).toEqual({});
});
