import type { RopeGoal, RopeReading } from '@bht/domain/devices';
import { useState } from 'react';
import type { DeviceFailure } from './session/device-session';
import { useDeviceSession } from './use-device-session';

export interface RopeState {
  isConnected: boolean;
  /** Keeps its last value after `stop` and after a failure. */
  jumps: number;
  /** Undefined for a rope that reports no time, whose workout the phone must time. */
  durationSec: number | undefined;
  failure: DeviceFailure | undefined;
  /** Sends the rope's stop command and disconnects. Unmounting does the same. */
  stop: () => void;
  /** Starts a new workout from zero. */
  retry: () => void;
}

/** Runs one workout, which starts when the component mounts. */
export function useRope(ropeGoal: RopeGoal): RopeState {
  const [reading, setReading] = useState<RopeReading>();
  const session = useDeviceSession({ kind: 'rope', ropeGoal, onReading: setReading });
  return {
    isConnected: session.isConnected,
    jumps: reading?.jumps ?? 0,
    durationSec: reading?.durationSec,
    failure: session.failure,
    stop: session.stop,
    retry() {
      setReading(undefined);
      session.retry();
    },
  };
}
