import { isInRange, LENGTH_RANGE_CM } from '@bht/domain/validation';
import { useEffect, useState } from 'react';
import type { DeviceFailure } from './session/device-session';
import { useDeviceSession } from './use-device-session';

// Android refuses a sixth scan within 30 seconds.
const MIN_SCAN_INTERVAL_MS = 6000;
const RECONNECT_DELAY_MS = 300;

export interface TapeState {
  /** False while searching, and while reconnecting between body parts. */
  isConnected: boolean;
  /** The length that the tape shows before its button is pressed. */
  liveLengthCm: number | undefined;
  failure: DeviceFailure | undefined;
  retry: () => void;
}

// A tape disconnects after a measurement or 20 to 45 idle seconds, and sleeps until it is pulled.
const RECONNECT_DELAYS_MS: Partial<Record<DeviceFailure, number>> = {
  disconnected: RECONNECT_DELAY_MS,
  notFound: RECONNECT_DELAY_MS,
  scanFailed: MIN_SCAN_INTERVAL_MS,
};

/** Listens to a tape while mounted. `onCapture` runs once for each press of the tape's button. */
export function useTape({ onCapture }: { onCapture: (lengthCm: number) => void }): TapeState {
  const [liveLengthCm, setLiveLengthCm] = useState<number>();
  const { isConnected, hasConnected, failure, retry } = useDeviceSession({
    kind: 'tape',
    onReading({ stable, lengthCm }) {
      setLiveLengthCm(stable ? undefined : lengthCm);
      if (stable && isInRange(lengthCm, LENGTH_RANGE_CM)) onCapture(lengthCm);
    },
  });

  const reconnectDelayMs = hasConnected && failure ? RECONNECT_DELAYS_MS[failure] : undefined;
  useEffect(() => {
    if (reconnectDelayMs === undefined) return undefined;
    const timer = setTimeout(retry, reconnectDelayMs);
    return () => clearTimeout(timer);
  }, [reconnectDelayMs, retry]);

  return {
    isConnected,
    liveLengthCm: isConnected ? liveLengthCm : undefined,
    failure: reconnectDelayMs === undefined ? failure : undefined,
    retry,
  };
}
