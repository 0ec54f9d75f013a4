import { expandUuid } from '@bht/domain/devices';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createBlePlxSubstitute } from '../../../../test/support/ble-plx-substitute';
import { createBleRadio } from './ble-radio';

const CHANNEL = expandUuid('fff1');

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createRadio(options) {
  const bluetooth = createBlePlxSubstitute(options);
  return { bluetooth, radio: createBleRadio(bluetooth.library, async () => true) };
}

const createScanListener = () => ({ onAdvertisement: vi.fn(), onFailure: vi.fn() });

async function connectPeripheral(options) {
  const { bluetooth, radio } = createRadio();
  const peripheral = bluetooth.addPeripheral({ characteristics: ['fff1'], ...options });
  const [onDisconnect, onValue] = [vi.fn(), vi.fn()];
  const connection = await radio.connect(peripheral.id, onDisconnect);
  connection.subscribe(CHANNEL, onValue);
  return { radio, peripheral, connection, onDisconnect, onValue };
}

test('the manager, which raises the iOS prompt, is constructed on first use', async () => {
  const { bluetooth, radio } = createRadio();
  expect(bluetooth.managerCount).toBe(0);
  await radio.requestAccess();
  expect(bluetooth.managerCount).toBe(1);
});

test.each([
  ['PoweredOn', 'ready'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'denied'],
  ['Unsupported', 'unsupported'],
])('access waits through Unknown and maps %s to %s', async (state, expected) => {
  const { bluetooth, radio } = createRadio({ state: 'Unknown' });
  const access = radio.requestAccess();
  await vi.advanceTimersByTimeAsync(5000);
  bluetooth.setState(state);
  expect(await access).toBe(expected);
});

test('a scan is unfiltered, low-latency and reports duplicates', () => {
  const { bluetooth, radio } = createRadio();
  radio.startScan(createScanListener());
  expect(bluetooth.scans).toMatchObject([
    { uuids: null, options: { allowDuplicates: true, scanMode: 2 } },
  ]);
});

test.each([
  { platform: 'Android', id: '02:A1:B2:C3:D4:E5', address: '02a1b2c3d4e5' },
  { platform: 'iOS', id: '6F1D2C0E-7B0A-4C53-9D55-3F6B8A41E2C7', address: undefined },
])('an advertisement is decoded with its company id on $platform', ({ id, address }) => {
  const { bluetooth, radio } = createRadio();
  const listener = createScanListener();
  radio.startScan(listener);
  bluetooth
    .addPeripheral({ id })
    .advertise({ name: 'MIBFS', serviceHex: { '181b': '0102' }, manufacturerHex: '5701 ff' });
  expect(listener.onAdvertisement).toHaveBeenCalledExactlyOnceWith(id, {
    name: 'MIBFS',
    address,
    serviceUuids: [],
    serviceData: { [expandUuid('181b')]: Uint8Array.of(1, 2) },
    manufacturerData: Uint8Array.of(0x57, 0x01, 0xff),
  });
});

test('stopping one of two listeners leaves the other scanning', async () => {
  const { bluetooth, radio } = createRadio();
  const [first, second] = [createScanListener(), createScanListener()];
  const stopFirst = radio.startScan(first);
  radio.startScan(second);
  stopFirst();
  await vi.runAllTimersAsync();
  bluetooth.addPeripheral({}).advertise({});
  expect(first.onAdvertisement).not.toHaveBeenCalled();
  expect(second.onAdvertisement).toHaveBeenCalledOnce();
});

test('the scan stops after its last listener', async () => {
  const { bluetooth, radio } = createRadio();
  radio.startScan(createScanListener())();
  await vi.runAllTimersAsync();
  expect(bluetooth.scans).toEqual([]);
});

test("ten quick scans stay within Android's limit of five starts in 30 seconds", async () => {
  const { radio } = createRadio();
  const listener = createScanListener();
  for (let index = 0; index < 10; index++) {
    const stopScan = radio.startScan(listener);
    await vi.advanceTimersByTimeAsync(500);
    stopScan();
    await vi.advanceTimersByTimeAsync(2000);
  }
  expect(listener.onFailure).not.toHaveBeenCalled();
});

test('connecting to a device that does not answer times out', async () => {
  const { bluetooth, radio } = createRadio();
  const result = radio
    .connect(bluetooth.addPeripheral({ isConnectable: false }).id, vi.fn())
    .catch((error) => error);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(await result).toBeInstanceOf(Error);
});

test.each([true, false])(
  'a write follows the characteristic (with response: %s)',
  async (writesWithResponse) => {
    const { peripheral, connection } = await connectPeripheral({ writesWithResponse });
    await connection.write(CHANNEL, Uint8Array.of(0xab, 0xcd));
    expect(peripheral.writes).toEqual(['abcd']);
  },
);

test('a notification longer than 20 bytes arrives whole', async () => {
  const { peripheral, onValue } = await connectPeripheral();
  peripheral.notify('a5'.repeat(22));
  expect(onValue).toHaveBeenCalledExactlyOnceWith(new Uint8Array(22).fill(0xa5));
});

test('a disconnect is reported once, and not as a value', async () => {
  const { peripheral, onDisconnect, onValue } = await connectPeripheral();
  peripheral.disconnect();
  expect(onDisconnect).toHaveBeenCalledOnce();
  expect(onValue).not.toHaveBeenCalled();
});

test('no listener is called after our own disconnect', async () => {
  const { peripheral, connection, onDisconnect, onValue } = await connectPeripheral();
  connection.disconnect();
  peripheral.notify('01');
  expect(onDisconnect).not.toHaveBeenCalled();
  expect(onValue).not.toHaveBeenCalled();
});

test('a second connection to one device waits until the first has closed', async () => {
  const { radio, peripheral, connection, onDisconnect } = await connectPeripheral();
  const second = radio.connect(peripheral.id, vi.fn());
  await vi.advanceTimersByTimeAsync(1000);
  expect(onDisconnect).not.toHaveBeenCalled();

  connection.disconnect();
  await second;
  expect(peripheral.isConnected).toBe(true);
});
