import { expandUuid } from '@bht/domain/devices';
import { mapValues } from 'es-toolkit/object';
import { buildAdvertisement, toBytes } from './device-frames';

const BleErrorCode = {
  OperationCancelled: 2,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  DeviceConnectionFailed: 200,
  DeviceDisconnected: 201,
  DeviceNotConnected: 205,
  ServicesNotDiscovered: 303,
  CharacteristicWriteFailed: 401,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};
const SCAN_LIMIT = { startCount: 5, windowMs: 30_000 };

const toBase64 = (bytes) => Buffer.from(bytes).toString('base64');
const createError = (errorCode) => Object.assign(new Error('BleError'), { errorCode });

/** One device in range: the controls that a test uses, and `device`, which the library hands out. */
function createPeripheral({
  id = '02:A1:B2:C3:D4:E5',
  advertisement,
  characteristics = [],
  writesWithResponse = true,
  isConnectable = true,
}) {
  const monitors = new Map();
  const disconnectListeners = new Set();
  let mtu = 23;
  let isDiscovered = false;

  function createCharacteristic(uuid) {
    const createWriter = (isSupported) => async (base64) => {
      if (!peripheral.isConnected) throw createError(BleErrorCode.DeviceNotConnected);
      if (!isSupported) throw createError(BleErrorCode.CharacteristicWriteFailed);
      peripheral.writes.push(Buffer.from(base64, 'base64').toString('hex'));
    };
    return {
      uuid,
      isNotifiable: true,
      isWritableWithResponse: writesWithResponse,
      writeWithResponse: createWriter(writesWithResponse),
      writeWithoutResponse: createWriter(!writesWithResponse),
      monitor(listener) {
        monitors.set(uuid, listener);
        // Removal is asynchronous in the library, so the listener can still receive values.
        return { remove: () => listener(createError(BleErrorCode.OperationCancelled), null) };
      },
    };
  }

  const peripheral = {
    id,
    advertisement,
    isConnectable,
    isConnected: false,
    writes: [],
    notify: (hex, uuid = characteristics[0]) =>
      monitors.get(expandUuid(uuid))?.(null, { value: toBase64(toBytes(hex).slice(0, mtu - 3)) }),
    disconnect() {
      peripheral.isConnected = false;
      isDiscovered = false;
      for (const listener of monitors.values())
        listener(createError(BleErrorCode.DeviceDisconnected), null);
      for (const listener of [...disconnectListeners]) listener(null, peripheral.device);
    },
    device: {
      requestMTU: async (requestedMtu) => void (mtu = requestedMtu),
      discoverAllServicesAndCharacteristics: async () => void (isDiscovered = true),
      async services() {
        if (!isDiscovered) throw createError(BleErrorCode.ServicesNotDiscovered);
        return [
          {
            characteristics: async () => characteristics.map(expandUuid).map(createCharacteristic),
          },
        ];
      },
      onDisconnected(listener) {
        disconnectListeners.add(listener);
        return { remove: () => disconnectListeners.delete(listener) };
      },
    },
  };
  return peripheral;
}

function toScannedDevice(id, fields) {
  const { name, serviceUuids, serviceData, manufacturerData } = buildAdvertisement(fields);
  return {
    id,
    name: null,
    localName: name ?? null,
    serviceUUIDs: fields.services ? serviceUuids : null,
    serviceData: fields.serviceHex ? mapValues(serviceData, toBase64) : null,
    manufacturerData: manufacturerData ? toBase64(manufacturerData) : null,
  };
}

/** A stand-in for react-native-ble-plx 3.5, with the behaviours of its source that an adapter must handle. */
export function createBlePlxSubstitute({
  state: initialState = 'PoweredOn',
  isLocationOn = true,
} = {}) {
  const peripherals = new Map();
  const stateListeners = new Set();
  const scanStartTimesMs = [];
  let state = initialState;

  function getScanErrorCode() {
    if (state !== 'PoweredOn') return BleErrorCode.BluetoothPoweredOff;
    if (!isLocationOn) return BleErrorCode.LocationServicesDisabled;
    const recentStarts = scanStartTimesMs.filter(
      (timeMs) => Date.now() - timeMs < SCAN_LIMIT.windowMs,
    );
    return recentStarts.length > SCAN_LIMIT.startCount ? BleErrorCode.ScanStartFailed : undefined;
  }

  class BleManager {
    constructor() {
      substitute.managerCount += 1;
    }

    onStateChange(listener, emitCurrentState) {
      stateListeners.add(listener);
      if (emitCurrentState) queueMicrotask(() => listener(state));
      return { remove: () => stateListeners.delete(listener) };
    }

    async startDeviceScan(uuids, options, listener) {
      substitute.scans.push({ uuids, options, listener });
      scanStartTimesMs.push(Date.now());
      const errorCode = getScanErrorCode();
      if (errorCode) queueMicrotask(() => listener(createError(errorCode), null));
    }

    // Only the latest listener is removed, so a second start leaks the first.
    async stopDeviceScan() {
      substitute.scans.pop();
    }

    async connectToDevice(id, { timeout } = {}) {
      const peripheral = peripherals.get(id);
      if (!peripheral.isConnectable)
        await new Promise(
          (_, reject) =>
            timeout &&
            setTimeout(reject, timeout, createError(BleErrorCode.DeviceConnectionFailed)),
        );
      if (peripheral.isConnected) peripheral.disconnect();
      peripheral.isConnected = true;
      return peripheral.device;
    }

    async cancelDeviceConnection(id) {
      if (!peripherals.get(id).isConnected) throw createError(BleErrorCode.DeviceNotConnected);
      peripherals.get(id).disconnect();
    }
  }

  const substitute = {
    library: { BleManager, BleErrorCode, ScanMode: { LowPower: 0, LowLatency: 2 } },
    managerCount: 0,
    scans: [],
    setState(nextState) {
      state = nextState;
      for (const listener of [...stateListeners]) listener(state);
    },
    addPeripheral(options) {
      const peripheral = createPeripheral(options);
      peripheral.advertise = (fields = peripheral.advertisement) =>
        substitute.scans.forEach(({ listener }) =>
          listener(null, toScannedDevice(peripheral.id, fields)),
        );
      peripherals.set(peripheral.id, peripheral);
      return peripheral;
    },
  };
  return substitute;
}
