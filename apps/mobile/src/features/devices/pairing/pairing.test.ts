import * as drivers from '@bht/domain/devices/drivers';
import { describe, expect, test } from 'vitest';
import {
  advanceTime,
  createBluetoothPhone,
  encodeRenphoFinal,
  playDevice,
  RENPHO_SCALE,
} from '../../../../../../test/support/bluetooth-phone';
import { appendSum, buildAdvertisement } from '../../../../../../test/support/device-frames';
import { forgetDevice } from './commands';
import { identifyDevice } from './identify-device';
import { probeDevice } from './probe-device';

const NEIGHBOR_ADVERTISEMENT = {
  name: 'ES-26BB-B',
  manufacturerHex: '101a 0004 0003 02ffffffffff',
};

const identifyNearby = (pairings, bleId, fields) =>
  identifyDevice(drivers, pairings, { bleId, advertisement: buildAdvertisement(fields) });

describe('a second phone, which has the device record but no Bluetooth id', () => {
  test.each([
    {
      sign: 'the same address',
      paired: RENPHO_SCALE.advertisement,
      heard: RENPHO_SCALE.advertisement,
      isPaired: true,
    },
    {
      sign: 'another address',
      paired: RENPHO_SCALE.advertisement,
      heard: NEIGHBOR_ADVERTISEMENT,
      isPaired: false,
    },
    { sign: 'the same name', paired: { name: 'BF720' }, heard: { name: 'BF720' }, isPaired: true },
    { sign: 'another name', paired: { name: 'BF720' }, heard: { name: 'BF500' }, isPaired: false },
  ])('hears $sign: paired is $isPaired', ({ paired, heard, isPaired }) => {
    const { record } = identifyNearby({ devices: [], bleIds: {} }, 'first-phone-id', paired);
    expect(
      identifyNearby({ devices: [record], bleIds: {} }, 'second-phone-id', heard),
    ).toMatchObject({ isPaired });
  });
});

describe('with a paired scale', () => {
  async function createPhoneWithScale() {
    const phone = await createBluetoothPhone();
    const profileId = await phone.addProfile('Maya', 70);
    const scale = phone.addPeripheral(RENPHO_SCALE);
    const runWeighIn = () => phone.runWeighIn(profileId, scale, [encodeRenphoFinal(70)]);
    await runWeighIn();
    return { phone, runWeighIn };
  }

  test("a neighbour's scale of the same model is not used", async () => {
    const { phone } = await createPhoneWithScale();
    const neighbor = phone.addPeripheral({
      ...RENPHO_SCALE,
      id: 'neighbor',
      advertisement: NEIGHBOR_ADVERTISEMENT,
    });
    const session = phone.startWeighIn();
    await playDevice(neighbor);
    await advanceTime(20_000);
    expect(session.state.failure).toBe('unpaired');
  });

  test('forgetting it and pairing it again keeps the id that its readings refer to', async () => {
    const { phone, runWeighIn } = await createPhoneWithScale();
    const [device] = await phone.store.list('device');
    await forgetDevice(phone, device);
    await runWeighIn();
    expect(await phone.store.list('device')).toMatchObject([{ id: device.id }]);
  });
});

describe('a device whose advertisement no driver recognises', () => {
  async function probePeripheral(characteristics, frames) {
    const phone = await createBluetoothPhone();
    const peripheral = phone.addPeripheral({
      advertisement: { name: 'Acme', manufacturerHex: '3412 0102' },
      characteristics,
    });
    let probe;
    probeDevice(phone.radio, drivers, peripheral.id, (latest) => (probe = latest));
    await playDevice(peripheral, frames);
    return { probe, peripheral };
  }

  test.each([
    { protocol: 'sig-weight', characteristics: ['2a9d'] },
    { protocol: 'icomon-ac02', characteristics: ['ffb2', 'ffb1'] },
    { protocol: 'qn-gatt', characteristics: ['ffe1', 'ffe3'] },
    {
      protocol: 'qn-gatt',
      characteristics: ['fff1', 'fff2'],
      frames: [appendSum('12 0f 15 e5d4c3b2a102 3f 01 3f0105')],
    },
    { protocol: undefined, characteristics: ['fff1', 'fff2'], frames: ['7e1b58'] },
  ])(
    'is recognised as $protocol from $characteristics',
    async ({ protocol, characteristics, frames }) => {
      const { probe } = await probePeripheral(characteristics, frames);
      expect(probe.recognized?.driver.protocol).toBe(protocol);
    },
  );

  test('is never written to', async () => {
    const { peripheral } = await probePeripheral(['ffb2', 'ffb1'], ['7e1b58']);
    expect(peripheral).toMatchObject({ isConnected: true, writes: [] });
  });

  test('gives captures in the form that `inspect frames` reads', async () => {
    const { probe } = await probePeripheral(['a621'], ['7e1b00', '7e1b58']);
    const file = JSON.stringify(drivers.createCaptures(probe));
    expect(drivers.captureSchema.array().parse(JSON.parse(file))).toMatchObject([
      { via: 'advertisement', deviceName: 'Acme', manufacturerId: 0x1234, hex: ['0102'] },
      { via: 'notification', hex: ['7e1b00', '7e1b58'] },
    ]);
  });

  test('gives a capture that replays once a driver recognises it', async () => {
    const { probe } = await probePeripheral(['2a9d'], ['00b036']);
    expect(drivers.replayCapture(drivers.createCaptures(probe).at(-1)).reading.weightKg).toBe(70);
  });
});
