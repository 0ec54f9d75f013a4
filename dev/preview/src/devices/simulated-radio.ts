import type { Advertisement } from '@bht/domain/devices';
import type { Radio, RadioConnection, RadioFailure } from '@bht/mobile/src/ports/radio';

const ADVERTISING_INTERVAL_MS = 300;

export type PeripheralBehavior = 'normal' | 'off' | 'dropping';

/** The device's side of a connection. */
export interface PeripheralLink {
  notify(characteristic: string, bytes: Uint8Array): void;
  drop(): void;
}

export interface PeripheralSession {
  onWrite?(characteristic: string, bytes: Uint8Array): void;
  close(): void;
}

export interface SimulatedPeripheral {
  bleId: string;
  characteristics: string[];
  /** Undefined while the device is switched off. `reportIndex` counts from the start of the scan. */
  getAdvertisement(reportIndex: number): Advertisement | undefined;
  /** Absent if the device accepts no connection. */
  onConnect?(link: PeripheralLink): PeripheralSession;
}

function openConnection(
  peripheral: SimulatedPeripheral,
  onDisconnect: () => void,
): RadioConnection {
  const listeners = new Map<string, (bytes: Uint8Array) => void>();
  const session = peripheral.onConnect?.({
    notify: (characteristic, bytes) => listeners.get(characteristic)?.(bytes),
    drop() {
      disconnect();
      onDisconnect();
    },
  });

  function disconnect(): void {
    listeners.clear();
    session?.close();
  }

  return {
    characteristics: peripheral.characteristics,
    subscribe: (characteristic, listener) => void listeners.set(characteristic, listener),
    write: (characteristic, bytes) => Promise.resolve(session?.onWrite?.(characteristic, bytes)),
    disconnect,
  };
}

export function createSimulatedRadio(
  peripherals: SimulatedPeripheral[],
  getAccess: () => 'ready' | RadioFailure,
): Radio {
  return {
    requestAccess: () => Promise.resolve(getAccess()),

    startScan(listener) {
      let reportIndex = 0;
      const timer = setInterval(() => {
        for (const peripheral of peripherals) {
          const advertisement = peripheral.getAdvertisement(reportIndex);
          if (advertisement) listener.onAdvertisement(peripheral.bleId, advertisement);
        }
        reportIndex += 1;
      }, ADVERTISING_INTERVAL_MS);
      return () => clearInterval(timer);
    },

    connect(bleId, onDisconnect) {
      const peripheral = peripherals.find((candidate) => candidate.bleId === bleId);
      return peripheral?.onConnect
        ? Promise.resolve(openConnection(peripheral, onDisconnect))
        : Promise.reject(new Error(`No connectable peripheral has bleId ${bleId}`));
    },
  };
}
