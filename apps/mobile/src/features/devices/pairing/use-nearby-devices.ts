import { throttle } from 'es-toolkit/function';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../data';
import { scanNearby, type NearbyDevice, type Scan, type ScanFailure } from '../session/scan';

// A busy room sends hundreds of reports a second.
const RENDER_INTERVAL_MS = 400;

interface NearbyDevices {
  /** In order of discovery. */
  devices: NearbyDevice[];
  /** Why the scan ended. Undefined while it runs. */
  endReason: ScanFailure | undefined;
  stopScan: () => void;
}

/** Scans once, from when the component mounts. */
export function useNearbyDevices(): NearbyDevices {
  const { radio } = useServices();
  const scanRef = useRef<Scan>(null);
  const [devices, setDevices] = useState<NearbyDevice[]>([]);
  const [endReason, setEndReason] = useState<ScanFailure>();
  useEffect(() => {
    const devicesByBleId = new Map<string, NearbyDevice>();
    const publishDevices = throttle(
      () => setDevices([...devicesByBleId.values()]),
      RENDER_INTERVAL_MS,
    );
    const scan = scanNearby(radio, {
      onReport(device) {
        devicesByBleId.set(device.bleId, device);
        publishDevices();
      },
      onEnd: setEndReason,
    });
    scanRef.current = scan;
    return () => {
      scan.stop();
      publishDevices.cancel();
    };
  }, [radio]);

  function stopScan(): void {
    scanRef.current?.stop();
    setEndReason('notFound');
  }
  return { devices, endReason, stopScan };
}
