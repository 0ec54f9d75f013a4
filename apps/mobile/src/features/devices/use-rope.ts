import type { RopeGoal } from '@bht/domain/devices';
import { useState } from 'react';
import { useServices } from '../../data';
import type { DeviceFailure } from './session/device-session';
import { useDeviceSession } from './use-device-session';

interface RopeProgress {
  /** Keeps its last value after a failure. */
  jumps: number;
  /** Absent for a rope that reports no time, whose workout the phone times from `firstJumpMs`. */
  durationSec?: number;
  firstJumpMs?: number;
}

interface RopeState extends RopeProgress {
  isConnected: boolean;
  failure: DeviceFailure | undefined;
  /** Starts a new workout from zero. */
  retry: () => void;
}

/** Runs one workout from mount. Unmounting sends the rope's stop command and disconnects. */
export function useRope(ropeGoal: RopeGoal): RopeState {
  const { clock } = useServices();
  const [progress, setProgress] = useState<RopeProgress>({ jumps: 0 });
  const session = useDeviceSession({
    kind: 'rope',
    ropeGoal,
    onReading({ jumps, durationSec }) {
      const jumpMs = jumps > 0 ? clock.now() : undefined;
      setProgress(({ firstJumpMs = jumpMs }) => ({ jumps, durationSec, firstJumpMs }));
    },
  });
  return {
    ...progress,
    isConnected: session.isConnected,
    failure: session.failure,
    retry() {
      setProgress({ jumps: 0 });
      session.retry();
    },
  };
}
