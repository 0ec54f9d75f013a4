import type { Advertisement } from '@bht/domain/devices';
import { toByteArray } from 'base64-js';
import { debounce, noop } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import type * as BlePlx from 'react-native-ble-plx';
import type { RadioFailure, ScanListener } from '../ports/radio';
import type { Unsubscribe } from '../ports/system';

// Android refuses a sixth scan start within 30 seconds, so a quick retry reuses the running scan.
const STOP_DELAY_MS = 6000;
const MAC_ADDRESS_PATTERN = /^([0-9A-F]{2}:){5}[0-9A-F]{2}$/i;

function toAdvertisement(device: BlePlx.Device): Advertisement {
  return {
    name: device.localName ?? device.name ?? undefined,
    address: MAC_ADDRESS_PATTERN.test(device.id)
      ? device.id.replaceAll(':', '').toLowerCase()
      : undefined,
    serviceUuids: device.serviceUUIDs ?? [],
    serviceData: mapValues(device.serviceData ?? {}, (base64) => toByteArray(base64)),
    manufacturerData: device.manufacturerData ? toByteArray(device.manufacturerData) : undefined,
  };
}

/** The library has one scan and leaks its listener on a second start, so all listeners share one. */
export function createBleScanner(
  library: typeof BlePlx,
  getManager: () => BlePlx.BleManager,
): (listener: ScanListener) => Unsubscribe {
  const listeners = new Set<ScanListener>();
  const failuresByCode: Partial<Record<number, RadioFailure>> = {
    [library.BleErrorCode.BluetoothUnauthorized]: 'denied',
    [library.BleErrorCode.BluetoothPoweredOff]: 'off',
    [library.BleErrorCode.LocationServicesDisabled]: 'locationOff',
  };
  let isScanning = false;

  function stopScan(): void {
    // Stopping rejects only if the radio is already off.
    if (isScanning) getManager().stopDeviceScan().catch(noop);
    isScanning = false;
  }
  const scheduleStop = debounce(stopScan, STOP_DELAY_MS);

  function reportFailure(failure: RadioFailure): void {
    stopScan();
    for (const listener of [...listeners]) listener.onFailure(failure);
  }

  function handleResult(error: BlePlx.BleError | null, device: BlePlx.Device | null): void {
    if (error) return reportFailure(failuresByCode[error.errorCode] ?? 'scanFailed');
    if (device)
      for (const listener of listeners)
        listener.onAdvertisement(device.id, toAdvertisement(device));
  }

  return (listener) => {
    listeners.add(listener);
    scheduleStop.cancel();
    if (!isScanning) {
      isScanning = true;
      // Unfiltered and with duplicates: a broadcast scale lists no service and repeats its frames.
      const options = { allowDuplicates: true, scanMode: library.ScanMode.LowLatency };
      getManager()
        .startDeviceScan(null, options, handleResult)
        .catch(() => reportFailure('scanFailed'));
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) scheduleStop();
    };
  };
}
