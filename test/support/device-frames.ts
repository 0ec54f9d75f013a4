// The checksums here are independent of the drivers' own.
import { expandUuid } from '@bht/domain/devices';

export const toBytes = (hex) => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
export const toHex = (bytes) => Buffer.from(bytes).toString('hex');

export function appendSum(hex, { mask = 0xff } = {}) {
  const total = toBytes(hex).reduce((sum, byte) => sum + byte, 0);
  return `${hex} ${toHex([total & mask])}`;
}

export function appendXor(hex, { seed = 0 } = {}) {
  return `${hex} ${toHex([toBytes(hex).reduce((result, byte) => result ^ byte, seed)])}`;
}

/** `manufacturerHex` starts with the company id, low byte first. */
export function buildAdvertisement({
  name,
  address,
  services = [],
  serviceHex = {},
  manufacturerHex,
} = {}) {
  return {
    name,
    address,
    serviceUuids: services.map(expandUuid),
    serviceData: Object.fromEntries(
      Object.entries(serviceHex).map(([uuid, hex]) => [expandUuid(uuid), toBytes(hex)]),
    ),
    manufacturerData: manufacturerHex && toBytes(manufacturerHex),
  };
}
