import { once } from 'es-toolkit/function';
import { Mutex } from 'es-toolkit/promise';
import type * as BlePlx from 'react-native-ble-plx';
import type { Radio, RadioFailure } from '../ports/radio';
import { openBleConnection } from './ble-connection';
import { createBleScanner } from './ble-scanner';

// `Unknown` and `Resetting` are transient, so they have no entry.
const ACCESS_BY_STATE: Partial<Record<`${BlePlx.State}`, 'ready' | RadioFailure>> = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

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
  // The library cancels by device id, so a closing connection would end its own successor.
  const locksByBleId = new Map<string, Mutex>();

  return {
    requestAccess: async () =>
      (await requestPermission()) ? waitForSettledState(getManager()) : 'denied',
    startScan: createBleScanner(library, getManager),
    async connect(bleId, onDisconnect) {
      const lock = locksByBleId.get(bleId) ?? new Mutex();
      locksByBleId.set(bleId, lock);
      await lock.acquire();
      return openBleConnection(getManager(), bleId, {
        onDisconnect,
        onReleased: () => lock.release(),
      });
    },
  };
}
