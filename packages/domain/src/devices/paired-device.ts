import type { Device } from './device';

export type DeviceIdentity = Pick<Device, 'protocol' | 'advertisedAddress' | 'advertisedName'>;

/** Decides from the strongest sign that `paired` has: the address, then the name, then the protocol. */
export function isSameDevice(paired: DeviceIdentity, heard: DeviceIdentity): boolean {
  if (paired.advertisedAddress) return paired.advertisedAddress === heard.advertisedAddress;
  if (paired.advertisedName) return paired.advertisedName === heard.advertisedName;
  return paired.protocol !== undefined && paired.protocol === heard.protocol;
}
