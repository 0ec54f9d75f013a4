import { expect, test } from 'vitest';
import { expandUuid } from '../bluetooth-uuid';
import { xiaomiMiV2Driver } from './xiaomi-mi-v2';

test.each([
  {
    name: 'settling',
    hex: '0204eb0701080700000000b036',
    expected: { stable: false, weightKg: 70 },
  },
  {
    name: 'impedance',
    hex: '0226eb070108070000f401b036',
    expected: { stable: true, impedanceOhm: 500 },
  },
  {
    name: 'failed impedance',
    hex: '0226eb070108070000fdffb036',
    expected: { impedanceOhm: undefined },
  },
  {
    name: 'pounds',
    hex: '0324eb0701080700000000983a',
    expected: { weightKg: expect.closeTo(68.04) },
  },
])('decodes a frame: $name', ({ hex, expected }) => {
  const serviceData = { [expandUuid('181B')]: Buffer.from(hex, 'hex') };
  const [effect] = xiaomiMiV2Driver.createSession({}).onAdvertisement({ serviceData });
  expect(effect.reading).toMatchObject(expected);
});
