import { expect, test } from 'vitest';
import { connectDriver, effect, NOW_HEX } from '../../../../../../test/support/driver-conversation';

test('vendor handshake, consent, profile, and a weight in steps of 0.05 kg', () => {
  const scale = connectDriver('sig-renpho-wbe28', {
    characteristics: [
      '2a9d',
      '2a9c',
      '2a9f',
      'ffe1',
      'ffe2',
      '2a8c',
      '2a8e',
      '2a85',
      '2a80',
      '2aff',
    ],
  });
  expect(scale.handshake).toEqual([
    effect.subscribe('ffe1'),
    effect.subscribe('2a9f'),
    effect.write('ffe2', '10 01 00 11'),
    effect.write('ffe2', '03 00 01 04'),
    effect.write('ffe2', '19 00 19'),
    effect.write('2a9f', '02 aa 0f27'),
    effect.write('2a8c', '01'),
    effect.write('2a8e', 'a500'),
    effect.write('2a85', 'cc07 03 0e'),
    effect.write('2a80', '1e'),
    effect.write('2aff', '04 00'),
    effect.subscribe('2a9d'),
    effect.subscribe('2a9c'),
  ]);
  expect(scale.notify(`06 7805 ${NOW_HEX.dateTime} aa`)).toMatchObject([
    effect.reading({ weightKg: 70, awaitsComposition: false }),
  ]);
  expect(scale.notify('0002 fa00 9411', '2a9c')).toEqual([]);
});
