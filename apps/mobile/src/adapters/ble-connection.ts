import { fromByteArray, toByteArray } from 'base64-js';
import { noop } from 'es-toolkit/function';
import type { BleManager, Characteristic, Device } from 'react-native-ble-plx';
import type { RadioConnection } from '../ports/radio';

const CONNECT_TIMEOUT_MS = 10_000;

async function discoverCharacteristics(device: Device): Promise<Map<string, Characteristic>> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));
  return new Map(
    characteristics.flat().map((characteristic) => [characteristic.uuid, characteristic]),
  );
}

export async function openBleConnection(
  manager: BleManager,
  bleId: string,
  onDisconnect: () => void,
): Promise<RadioConnection> {
  const device = await manager.connectToDevice(bleId, { timeout: CONNECT_TIMEOUT_MS });
  const subscriptions = [device.onDisconnected(onDisconnect)];
  let isOpen = true;

  function disconnect(): void {
    isOpen = false;
    for (const subscription of subscriptions) subscription.remove();
    // Cancelling rejects if the device has already disconnected.
    device.cancelConnection().catch(noop);
  }

  const characteristics = await discoverCharacteristics(device).catch((error: unknown) => {
    disconnect();
    throw error;
  });

  function getCharacteristic(uuid: string): Characteristic {
    const characteristic = characteristics.get(uuid);
    if (!characteristic) throw new Error(`The device has no characteristic ${uuid}`);
    return characteristic;
  }

  return {
    characteristics: [...characteristics.keys()],
    subscribe(uuid, listener) {
      // A monitor ends with an error on every disconnect, which `onDisconnect` already reports.
      const subscription = getCharacteristic(uuid).monitor((_error, update) => {
        if (isOpen && update?.value) listener(toByteArray(update.value));
      });
      subscriptions.push(subscription);
    },
    async write(uuid, bytes) {
      const characteristic = getCharacteristic(uuid);
      if (characteristic.isWritableWithResponse)
        await characteristic.writeWithResponse(fromByteArray(bytes));
      else await characteristic.writeWithoutResponse(fromByteArray(bytes));
    },
    disconnect,
  };
}
