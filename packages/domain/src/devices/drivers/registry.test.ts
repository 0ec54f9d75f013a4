import { describe, expect, test } from 'vitest';
import { DRIVERS, findDriverByAdvertisement, replayCapture } from '.';
import { buildAdvertisement } from '../../../../../test/support/device-frames';
import { DEVICE_SAMPLES, SAMPLE_ADDRESS } from '../../../../../test/support/device-samples';

describe.each(DRIVERS)('$protocol', (driver) => {
  const { protocol, kind } = driver;
  const { frames, advertisement: fields } = DEVICE_SAMPLES[protocol];
  const advertisement = buildAdvertisement(fields);

  test('is chosen for its own device', () => {
    expect(findDriverByAdvertisement(advertisement)).toBe(driver);
  });

  test('shares its device with no driver but the standard fallback', () => {
    const others = DRIVERS.filter((other) => other !== driver && other.protocol !== 'sig-weight');
    expect(others.filter((other) => other.matchesAdvertisement(advertisement))).toEqual([]);
  });

  if (driver.readAddress)
    test('reads the advertised address', () => {
      expect(driver.readAddress(advertisement)).toBe(SAMPLE_ADDRESS);
    });

  if (driver.createBroadcastDecoder)
    test('decodes a repeated advertisement as a final weight', () => {
      const decodeReport = driver.createBroadcastDecoder();
      decodeReport(advertisement, 0);
      expect(decodeReport(advertisement, 2000)).toMatchObject({ stable: true, weightKg: 70 });
    });

  if (frames)
    test('decodes its sample notifications', () => {
      const capture = {
        protocol,
        via: 'notification',
        uuid: frames.map(([uuid]) => uuid),
        hex: frames.map(([, hex]) => hex.replaceAll(' ', '')),
      };
      expect(replayCapture(capture).reading).toMatchObject(
        kind === 'scale' ? { stable: true, weightKg: 70 } : { kind },
      );
    });
});

test.each([
  ['a silent device', {}],
  ['a beacon', { manufacturerHex: `4c00 0215 ${'ab'.repeat(21)}` }],
  ['a heart-rate strap', { name: 'Polar H10 1A2B3C', services: ['180d'] }],
  ['a serial module', { name: 'HMSoft', services: ['ffe0'] }],
  ['a light strip', { name: 'ELK-BLEDOM', services: ['fff0', 'ffb0'] }],
  ['a speaker whose name starts like a scale', { name: 'YG300 Speaker' }],
  ['a sensor whose hex suffix spells a model', { name: 'Sensor_3ABF7201' }],
  ['another sensor whose hex suffix spells a model', { name: 'Tag-0CBF7004' }],
  [
    "a product with the rope's service",
    { name: 'Lamp', services: ['00005301-0000-0041-4c50-574953450000'] },
  ],
  [
    'a Xiaomi thermometer',
    { name: 'LYWSD03MMC', serviceHex: { fe95: '30585b0501e5d4c3b2a10208' } },
  ],
  ['a Xiaomi band', { name: 'Mi Smart Band 6', manufacturerHex: `5701 ${SAMPLE_ADDRESS}` }],
  [
    'an encrypted Etekcity scale',
    { name: 'Etekcity Smart Fitness Scale', manufacturerHex: 'd006 01 e5d4c3b2a102 0086' },
  ],
  [
    "OKOK-shaped data with another sender's address",
    { address: '02ffffffffff', manufacturerHex: `c007 1b58 1770 0000 25 ${SAMPLE_ADDRESS}` },
  ],
])('no driver claims %s', (_description, fields) => {
  expect(findDriverByAdvertisement(buildAdvertisement(fields))?.protocol).toBeUndefined();
});
