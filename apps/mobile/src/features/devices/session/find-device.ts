import type { BroadcastDecoder, DeviceKind, ScaleReading } from '@bht/domain/devices';
import type { Services } from '../../../data';
import { identifyDevice, type FoundDevice, type Pairings } from '../pairing/identify-device';
import type { Drivers } from './load-drivers';
import { scanNearby, type Scan, type ScanFailure } from './scan';

export interface DeviceFilter {
  kind: DeviceKind;
  /** Accepts only this paired device. */
  deviceId?: string;
}

interface CandidateListener {
  /** Called for each report, with the reading that the report advertises, if any. */
  onCandidate(device: FoundDevice, reading: ScaleReading | undefined): void;
  onEnd(failure: ScanFailure | 'unpaired'): void;
}

/** Scans for the paired devices that match `filter`, or for any of that kind while none is paired. */
export function scanForCandidates(
  { radio, clock }: Services,
  { drivers, pairings, filter }: { drivers: Drivers; pairings: Pairings; filter: DeviceFilter },
  listener: CandidateListener,
): Scan {
  const hasPairedDevice = pairings.devices.some(
    ({ kind, protocol }) => kind === filter.kind && protocol,
  );
  const decoders = new Map<string, BroadcastDecoder | undefined>();
  let hasHeardUnpaired = false;

  return scanNearby(radio, {
    onReport(nearby, report) {
      const device = identifyDevice(drivers, pairings, nearby);
      if (device?.driver.kind !== filter.kind) return;
      if (hasPairedDevice && !device.isPaired) {
        hasHeardUnpaired = true;
        return;
      }
      if (filter.deviceId && filter.deviceId !== device.record.id) return;

      const decodeReport = decoders.get(device.bleId) ?? device.driver.createBroadcastDecoder?.();
      decoders.set(device.bleId, decodeReport);
      listener.onCandidate(device, decodeReport?.(report, clock.now()));
    },
    onEnd: (failure) =>
      listener.onEnd(failure === 'notFound' && hasHeardUnpaired ? 'unpaired' : failure),
  });
}
