import { expect, test } from 'vitest';
import { findDriverByAdvertisement } from '.';
import { buildAdvertisement } from '../../../../../test/support/device-frames';
import { DEVICE_SAMPLES } from '../../../../../test/support/device-samples';

function decodeAdvertisement(fields) {
  const advertisement = buildAdvertisement(fields);
  return findDriverByAdvertisement(advertisement).createBroadcastDecoder()(advertisement, 5000);
}

const buildXiaomi = (flags, values) => ({
  serviceHex: { '181b': `${flags} eb070108070000 ${values}` },
});
const buildOkok = (weight, properties) => ({
  manufacturerHex: `c001 ${weight} 1770 0000 ${properties} 000000000000`,
});

test.each([
  ['a settling Xiaomi', buildXiaomi('0204', '0000 b036'), { stable: false }],
  [
    'a Xiaomi before impedance',
    buildXiaomi('0224', '0000 b036'),
    { stable: true, awaitsComposition: true },
  ],
  [
    'a Xiaomi with impedance',
    buildXiaomi('0226', 'f401 b036'),
    { impedanceOhm: 500, awaitsComposition: false },
  ],
  ['a Xiaomi with failed impedance', buildXiaomi('0226', 'fdff b036'), { impedanceOhm: undefined }],
  ['a Xiaomi in pounds', buildXiaomi('0324', '0000 983a'), { weightKg: expect.closeTo(68.04) }],
  ['an OKOK in jin', buildOkok('0578', '09'), { weightKg: 70 }],
  ['an OKOK in pounds', buildOkok('05dc', '11'), { weightKg: expect.closeTo(68.04) }],
  ['an OKOK in stones and pounds', buildOkok('0a64', '19'), { weightKg: expect.closeTo(68.04) }],
  [
    'the first frame of an OKOK without a final flag',
    DEVICE_SAMPLES['okok-f0ff'].advertisement,
    { stable: false },
  ],
  [
    'a provisional QN frame',
    { manufacturerHex: 'ffff aabb 02a1b2c3d4e5 00000000000000 64 00 581b 0000000000' },
    { stable: false },
  ],
])('decodes %s', (_description, fields, expected) => {
  expect(decodeAdvertisement(fields)).toMatchObject(expected);
});

test('a Xiaomi overload is no reading', () => {
  expect(decodeAdvertisement(buildXiaomi('0224', '0000 f0ff'))).toBeUndefined();
});

test("an OKOK's filler is not reported as impedance", () => {
  expect(decodeAdvertisement(buildOkok('1b58', '25'))).toEqual({
    kind: 'scale',
    stable: true,
    weightKg: 70,
  });
});
