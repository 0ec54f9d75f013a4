import { expect, test } from 'vitest';
import { connectDriver, effect } from '../../../../../../test/support/driver-conversation';

const connectScale = (weightUnit) =>
  connectDriver('etekcity-esf551', { characteristics: ['fff1', 'fff2'], weightUnit });

test.each([
  { weightUnit: 'kg', command: 'a5 22 03 05 00 2b 01 63 a1 00 00' },
  { weightUnit: 'lb', command: 'a5 22 03 05 00 2a 01 63 a1 00 01' },
  { weightUnit: 'st', command: 'a5 22 03 05 00 29 01 63 a1 00 02' },
])(
  'the display is set to $weightUnit and the weight stays in kilograms',
  ({ weightUnit, command }) => {
    const scale = connectScale(weightUnit);
    expect(scale.handshake).toEqual([effect.subscribe('fff1'), effect.write('fff2', command)]);
    expect(scale.notify('a502 00 1000 fd 0161a100 701101 c201 00000000 01 01 01')).toMatchObject([
      effect.reading({ stable: true, weightKg: 70, impedanceOhm: 450 }),
    ]);
  },
);

test('a frame with a wrong checksum is ignored', () => {
  expect(
    connectScale('kg').notify('a502 00 1000 fc 0161a100 701101 c201 00000000 01 01 01'),
  ).toEqual([]);
});
