import {
  advanceWeighIn,
  COMPOSITION_TIMEOUT_MS,
  endWeighIn,
  INITIAL_WEIGH_IN,
  type WeighIn,
} from '@bht/domain/devices';
import { useEffect, useState } from 'react';
import { type DeviceSessionState, useDeviceSession } from './use-device-session';

// A broadcast scale has no connection to lose, so every unfinished phase has a timeout.
const PHASE_TIMEOUTS_MS: Partial<Record<WeighIn['phase'], number>> = {
  waiting: 60_000,
  settling: 30_000,
  analyzing: COMPOSITION_TIMEOUT_MS,
};

/** `failure` is set only if the weigh-in produced no weight. */
export function useWeighIn(): DeviceSessionState & { weighIn: WeighIn } {
  const [progress, setProgress] = useState(INITIAL_WEIGH_IN);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const { device, failure } = useDeviceSession({
    kind: 'scale',
    onReading(reading) {
      if (!hasTimedOut) setProgress((previous) => advanceWeighIn(previous, reading));
    },
  });

  const timeoutMs = device && PHASE_TIMEOUTS_MS[progress.phase];
  useEffect(() => {
    if (timeoutMs === undefined) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), timeoutMs);
    return () => clearTimeout(timer);
  }, [timeoutMs]);

  const weighIn = failure || hasTimedOut ? endWeighIn(progress) : progress;
  if (weighIn.phase !== 'dropped') return { device, weighIn };
  return {
    device,
    weighIn,
    failure: failure ?? (progress.phase === 'waiting' ? 'silent' : 'disconnected'),
  };
}
