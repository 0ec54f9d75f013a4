import { fromByteArray, toByteArray } from 'base64-js';
import { noop } from 'es-toolkit/function';
import type { BleManager, Characteristic, Subscription } from 'react-native-ble-plx';
import type { RadioConnection } from '../ports/radio';

const CONNECT_TIMEOUT_MS = 10_000;
// Etekcity's frames exceed the 20 bytes of the default MTU. iOS negotiates a larger one by itself.
const PREFERRED_MTU = 185;

interface ConnectionCallbacks {
  onDisconnect: () => void;
  /** Called once, when the library holds no link to the device any more. */
  onReleased: () => void;
}

export async function openBleConnection(
  manager: BleManager,
  bleId: string,
  { onDisconnect, onReleased }: ConnectionCallbacks,
): Promise<RadioConnection> {
  const subscriptions: Subscription[] = [];
  const characteristics = new Map<string, Characteristic>();
  let isOpen = true;

  function disconnect(): void {
    if (!isOpen) return;
    isOpen = false;
    for (const subscription of subscriptions) subscription.remove();
    // Cancelling rejects if the device has already disconnected.
    manager.cancelDeviceConnection(bleId).then(onReleased, onReleased);
  }

  function handleDisconnected(): void {
    disconnect();
    onDisconnect();
  }

  function getCharacteristic(uuid: string): Characteristic {
    const characteristic = characteristics.get(uuid);
    if (!characteristic) throw new Error(`The device has no characteristic ${uuid}`);
    return characteristic;
  }

  try {
    const device = await manager.connectToDevice(bleId, { timeout: CONNECT_TIMEOUT_MS });
    subscriptions.push(device.onDisconnected(handleDisconnected));
    // A device that refuses keeps the default MTU, which suffices for its own frames.
    await device.requestMTU(PREFERRED_MTU).catch(noop);
    await device.discoverAllServicesAndCharacteristics();
    for (const service of await device.services())
      for (const characteristic of await service.characteristics())
        characteristics.set(characteristic.uuid, characteristic);
  } catch (error) {
    disconnect();
    throw error;
  }

  return {
    characteristics: [...characteristics.keys()],
    subscribe(uuid, listener) {
      const characteristic = getCharacteristic(uuid);
      if (!characteristic.isNotifiable && !characteristic.isIndicatable) return;
      // A monitor ends with an error on every disconnect, which `onDisconnect` already reports.
      const subscription = characteristic.monitor((_error, update) => {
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
