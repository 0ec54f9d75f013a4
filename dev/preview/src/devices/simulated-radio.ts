import type { Advertisement } from '@bht/domain/devices';
import type { Radio, RadioFailure } from '@bht/mobile/src/ports/radio';

const ADVERTISING_INTERVAL_MS = 300;

/** The device's side of a connection. */
export interface PeripheralLink {
  notify(bytes: Uint8Array): void;
  drop(): void;
}

export interface SimulatedPeripheral {
  bleId: string;
  characteristics: string[];
  /** Undefined while the device is switched off. */
  getAdvertisement(): Advertisement | undefined;
  /** Returns the function that stops its notifications. */
  onSubscribe(link: PeripheralLink): () => void;
}

export function createSimulatedRadio(
  peripherals: SimulatedPeripheral[],
  getAccess: () => 'ready' | RadioFailure,
): Radio {
  return {
    requestAccess: () => Promise.resolve(getAccess()),

    startScan(listener) {
      const timer = setInterval(() => {
        for (const peripheral of peripherals) {
          const advertisement = peripheral.getAdvertisement();
          if (advertisement) listener.onAdvertisement(peripheral.bleId, advertisement);
        }
      }, ADVERTISING_INTERVAL_MS);
      return () => clearInterval(timer);
    },

    connect(bleId, onDisconnect) {
      const peripheral = peripherals.find((candidate) => candidate.bleId === bleId);
      if (!peripheral)
        return Promise.reject(new Error(`No simulated peripheral has bleId ${bleId}`));
      const stopFunctions: (() => void)[] = [];
      return Promise.resolve({
        characteristics: peripheral.characteristics,
        subscribe: (_characteristic, notify) =>
          void stopFunctions.push(peripheral.onSubscribe({ notify, drop: onDisconnect })),
        write: () => Promise.resolve(),
        disconnect: () => stopFunctions.forEach((stop) => stop()),
      });
    },
  };
}
