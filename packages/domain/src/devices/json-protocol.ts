import type { DeviceKind } from './device';

export const JSON_SERVICE_UUIDS: Record<DeviceKind, string> = {
  scale: 'b0d10001-5ca1-4e00-9a3b-7d1f0c6e2a90',
  tape: 'b0d10002-5ca1-4e00-9a3b-7d1f0c6e2a90',
  rope: 'b0d10003-5ca1-4e00-9a3b-7d1f0c6e2a90',
};
export const JSON_CHARACTERISTIC = 'b0d10010-5ca1-4e00-9a3b-7d1f0c6e2a90';
