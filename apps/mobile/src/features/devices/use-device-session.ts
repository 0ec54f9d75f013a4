import type { DeviceKind, DeviceReading, RopeGoal } from '@bht/domain/devices';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useCommand, useServices } from '../../data';
import { pairDevice } from './pairing/commands';
import type { FoundDevice } from './pairing/identify-device';
import { openDeviceSession, type DeviceFailure } from './session/device-session';

interface DeviceSessionState {
  device?: FoundDevice;
  failure?: DeviceFailure;
}

interface DeviceSession extends DeviceSessionState {
  isConnected: boolean;
  /** True once any attempt has reached the device. */
  hasConnected: boolean;
  retry: () => void;
}

interface DeviceSessionOptions<Kind extends DeviceKind> {
  kind: Kind;
  /** Read at the start of each attempt. */
  ropeGoal?: RopeGoal;
  onReading: (reading: Extract<DeviceReading, { kind: Kind }>) => void;
}

/** Holds a session open while the component is mounted. */
export function useDeviceSession<Kind extends DeviceKind>({
  kind,
  ropeGoal,
  onReading,
}: DeviceSessionOptions<Kind>): DeviceSession {
  const services = useServices();
  const [state, setState] = useState<DeviceSessionState>({});
  const [hasConnected, setHasConnected] = useState(false);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const handleReading = useEffectEvent(onReading);
  const getRopeGoal = useEffectEvent(() => ropeGoal);
  const pair = useCommand(pairDevice);
  const handleConnect = useEffectEvent((device: FoundDevice) => {
    setState({ device });
    setHasConnected(true);
    pair.run(device);
  });

  useEffect(() => {
    let isOpen = true;
    const closeSession = openDeviceSession(
      services,
      { kind, ropeGoal: getRopeGoal() },
      {
        onConnect: (device) => handleConnect(device),
        onReading(reading) {
          if (isOpen) handleReading(reading as Extract<DeviceReading, { kind: Kind }>);
        },
        onFailure: (failure) => setState((previous) => ({ ...previous, failure })),
      },
    );
    return () => {
      isOpen = false;
      closeSession();
    };
  }, [services, kind, attemptIndex]);

  const retry = useCallback(() => {
    setState({});
    setAttemptIndex((index) => index + 1);
  }, []);
  const isConnected = state.device !== undefined && !state.failure;
  return { ...state, isConnected, hasConnected, retry };
}
