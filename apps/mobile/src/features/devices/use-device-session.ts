import type { DeviceKind, DeviceReading } from '@bht/domain/devices';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../data';
import { type DeviceFailure, type FoundDevice, openDeviceSession } from './device-session';

/** Both are undefined while scanning. */
export interface DeviceSessionState {
  device?: FoundDevice;
  failure?: DeviceFailure;
}

interface DeviceSessionOptions<Kind extends DeviceKind> {
  kind: Kind;
  onReading: (reading: Extract<DeviceReading, { kind: Kind }>) => void;
}

/** Holds one session open while the component is mounted. To retry, remount it with a new `key`. */
export function useDeviceSession<Kind extends DeviceKind>({
  kind,
  onReading,
}: DeviceSessionOptions<Kind>): DeviceSessionState {
  const services = useServices();
  const [state, setState] = useState<DeviceSessionState>({});
  const handleReading = useEffectEvent(onReading);
  useEffect(
    () =>
      openDeviceSession(services, kind, {
        onConnect: (device) => setState({ device }),
        onReading: (reading) => handleReading(reading as Extract<DeviceReading, { kind: Kind }>),
        onFailure: (failure) => setState((previous) => ({ ...previous, failure })),
      }),
    [services, kind],
  );
  return state;
}
