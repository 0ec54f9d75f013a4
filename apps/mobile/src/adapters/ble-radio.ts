import type { Advertisement } from '@bht/domain/devices';
import { toByteArray } from 'base64-js';
import { noop, once } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import type * as BlePlx from 'react-native-ble-plx';
import type { Radio, RadioFailure } from '../ports/radio';
import { openBleConnection } from './ble-connection';

// `Unknown` and `Resetting` are transient, so they have no entry.
const ACCESS_BY_STATE: Partial<Record<`${BlePlx.State}`, 'ready' | RadioFailure>> = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

function toAdvertisement(device: BlePlx.Device): Advertisement {
  return {
    name: device.localName ?? device.name ?? undefined,
    serviceUuids: device.serviceUUIDs ?? [],
    serviceData: mapValues(device.serviceData ?? {}, (base64) => toByteArray(base64)),
    manufacturerData: device.manufacturerData ? toByteArray(device.manufacturerData) : undefined,
  };
}

function waitForSettledState(manager: BlePlx.BleManager): Promise<'ready' | RadioFailure> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      const access = ACCESS_BY_STATE[state];
      if (!access) return;
      subscription.remove();
      resolve(access);
    }, true);
  });
}

/** `requestPermission` covers Android; iOS prompts when the manager is constructed. */
export function createBleRadio(
  library: typeof BlePlx,
  requestPermission: () => Promise<boolean>,
): Radio {
  const getManager = once(() => new library.BleManager());
  const failuresByCode: Partial<Record<number, RadioFailure>> = {
    [library.BleErrorCode.BluetoothUnauthorized]: 'denied',
    [library.BleErrorCode.BluetoothPoweredOff]: 'off',
    [library.BleErrorCode.LocationServicesDisabled]: 'locationOff',
  };

  return {
    requestAccess: async () =>
      (await requestPermission()) ? waitForSettledState(getManager()) : 'denied',

    startScan(listener) {
      // Unfiltered and with duplicates: a broadcast scale lists no service and repeats its frames.
      const options = { allowDuplicates: true, scanMode: library.ScanMode.LowLatency };
      getManager()
        .startDeviceScan(null, options, (error, device) => {
          if (error) listener.onFailure(failuresByCode[error.errorCode] ?? 'scanFailed');
          else if (device) listener.onAdvertisement(device.id, toAdvertisement(device));
        })
        .catch(() => listener.onFailure('scanFailed'));
      // Stopping rejects only if the radio is already off.
      return () => void getManager().stopDeviceScan().catch(noop);
    },

    connect: (bleId, onDisconnect) => openBleConnection(getManager(), bleId, onDisconnect),
  };
}
