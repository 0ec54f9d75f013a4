import type { Advertisement } from '@bht/domain/devices';
import type { Unsubscribe } from './system';

export type RadioFailure = 'denied' | 'off' | 'locationOff' | 'unsupported' | 'scanFailed';

export interface ScanListener {
  /** `bleId` identifies the device on this phone only. */
  onAdvertisement(bleId: string, advertisement: Advertisement): void;
  onFailure(failure: RadioFailure): void;
}

export interface RadioConnection {
  characteristics: string[];
  subscribe(characteristic: string, listener: (bytes: Uint8Array) => void): void;
  write(characteristic: string, bytes: Uint8Array): Promise<void>;
  /** No listener is called after this. */
  disconnect(): void;
}

export interface Radio {
  /** Prompts for the Bluetooth permission if necessary. */
  requestAccess(): Promise<'ready' | RadioFailure>;
  startScan(listener: ScanListener): Unsubscribe;
  connect(bleId: string, onDisconnect: () => void): Promise<RadioConnection>;
}
