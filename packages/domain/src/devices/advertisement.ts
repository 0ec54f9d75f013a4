import { union } from 'es-toolkit/array';

/** Every UUID is in the lower-case 128-bit form. */
export interface Advertisement {
  name?: string;
  /** The sender's MAC address as 12 lower-case hex digits. Only Android reveals it. */
  address?: string;
  serviceUuids: string[];
  serviceData: Record<string, Uint8Array>;
  /** Starts with the two-byte company id, low byte first. */
  manufacturerData?: Uint8Array;
}

/**
 * A device's name, services and data can arrive in separate reports. The merged result is for
 * recognition only: its data may be from an earlier report.
 */
export function mergeAdvertisements(
  previous: Advertisement | undefined,
  report: Advertisement,
): Advertisement {
  if (!previous) return report;
  return {
    name: report.name ?? previous.name,
    address: report.address ?? previous.address,
    serviceUuids: union(previous.serviceUuids, report.serviceUuids),
    serviceData: { ...previous.serviceData, ...report.serviceData },
    manufacturerData: report.manufacturerData ?? previous.manufacturerData,
  };
}
