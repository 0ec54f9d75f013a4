import { mergeAdvertisements, type Advertisement } from '@bht/domain/devices';
import { noop } from 'es-toolkit/function';
import type { Radio, RadioFailure } from '../../../ports/radio';

const SCAN_TIMEOUT_MS = 20_000;

export type ScanFailure = RadioFailure | 'notFound';

export interface NearbyDevice {
  bleId: string;
  /** Every report so far, merged. */
  advertisement: Advertisement;
}

interface NearbyListener {
  onReport(device: NearbyDevice, report: Advertisement): void;
  /** The scan has stopped. `notFound` is the timeout. */
  onEnd(failure: ScanFailure): void;
}

export interface Scan {
  /** Lets the scan run on, for a device whose readings are advertised. */
  cancelTimeout: () => void;
  stop: () => void;
}

export function scanNearby(radio: Radio, listener: NearbyListener): Scan {
  const advertisements = new Map<string, Advertisement>();
  let isStopped = false;
  let stopRadioScan = noop;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    if (isStopped) return;
    isStopped = true;
    clearTimeout(timer);
    stopRadioScan();
  }

  function endScan(failure: ScanFailure): void {
    if (isStopped) return;
    stop();
    listener.onEnd(failure);
  }

  function handleReport(bleId: string, report: Advertisement): void {
    if (isStopped) return;
    const advertisement = mergeAdvertisements(advertisements.get(bleId), report);
    advertisements.set(bleId, advertisement);
    listener.onReport({ bleId, advertisement }, report);
  }

  async function startScan(): Promise<void> {
    const access = await radio.requestAccess();
    if (access !== 'ready') return endScan(access);
    if (isStopped) return;
    timer = setTimeout(() => endScan('notFound'), SCAN_TIMEOUT_MS);
    stopRadioScan = radio.startScan({ onAdvertisement: handleReport, onFailure: endScan });
  }

  startScan().catch(() => endScan('scanFailed'));
  return { stop, cancelTimeout: () => clearTimeout(timer) };
}
