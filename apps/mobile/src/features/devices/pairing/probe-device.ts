import type { Driver } from '@bht/domain/devices';
import type { Recording } from '@bht/domain/devices/drivers';
import { noop } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import type { Services } from '../../../data';
import type { Radio, RadioConnection } from '../../../ports/radio';
import { loadDrivers, type Drivers } from '../session/load-drivers';
import { scanNearby, type NearbyDevice, type ScanFailure } from '../session/scan';
import { describeUnpairedDevice, type FoundDevice } from './identify-device';

const MAX_FRAME_COUNT = 1000;

export interface Probe extends Recording {
  /** Set if what the device revealed selects a driver after all. */
  recognized?: FoundDevice;
  failure?: ScanFailure;
}

export const EMPTY_PROBE: Probe = { reports: [], characteristics: [], notifications: [] };

/** Records what one device advertises and notifies, and writes nothing to it. Returns the function that stops. */
export function probeDevice(
  radio: Radio,
  drivers: Drivers,
  bleId: string,
  onChange: (probe: Probe) => void,
): () => void {
  let probe = EMPTY_PROBE;
  let isStopped = false;
  let connection: RadioConnection | undefined;

  function updateProbe(patch: Partial<Probe>, nearby?: NearbyDevice, driver?: Driver): void {
    const recognized = nearby && driver ? describeUnpairedDevice(nearby, driver) : probe.recognized;
    probe = { ...probe, ...patch, recognized };
    onChange(probe);
  }

  async function recordNotifications(nearby: NearbyDevice): Promise<void> {
    connection = await radio.connect(bleId, noop);
    if (isStopped) return connection.disconnect();
    const { characteristics } = connection;
    updateProbe(
      { characteristics },
      nearby,
      drivers.findDriverByCharacteristics({ ...nearby, characteristics }),
    );
    for (const characteristic of characteristics)
      connection.subscribe(characteristic, (bytes) => {
        if (probe.notifications.length >= MAX_FRAME_COUNT) return;
        const notifications = [...probe.notifications, { characteristic, bytes }];
        updateProbe({ notifications }, nearby, drivers.findDriverByFrame(bytes, characteristic));
      });
  }

  const scan = scanNearby(radio, {
    onReport(nearby, report) {
      if (
        nearby.bleId !== bleId ||
        probe.reports.length >= MAX_FRAME_COUNT ||
        isEqual(report, probe.reports.at(-1))
      )
        return;
      if (probe.reports.length === 0) {
        scan.cancelTimeout();
        // A broadcast device refuses connections, and its advertisements are still recorded.
        recordNotifications(nearby).catch(noop);
      }
      updateProbe(
        { reports: [...probe.reports, report] },
        nearby,
        probe.recognized ? undefined : drivers.findDriverByAdvertisement(nearby.advertisement),
      );
    },
    onEnd: (failure) => updateProbe({ failure }),
  });

  return () => {
    isStopped = true;
    scan.stop();
    connection?.disconnect();
  };
}

export async function shareCapture({ sharing }: Services, recording: Recording): Promise<void> {
  const { createCaptures } = await loadDrivers();
  await sharing.shareFile({
    name: 'device-capture.json',
    mimeType: 'application/json',
    bytes: new TextEncoder().encode(JSON.stringify(createCaptures(recording), null, 2)),
  });
}
