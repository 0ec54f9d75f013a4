import { bytesToHex } from '@noble/hashes/utils.js';
import { uniq } from 'es-toolkit/array';
import { z } from 'zod';
import type { Advertisement } from '../advertisement';
import { deviceSchema } from '../device';
import { getManufacturerPayload } from '../wire/advertised-data';
import { readU16le } from '../wire/bytes';

/** Frames from one device, as the app shares them and as `inspect frames` reads them. */
export const captureSchema = z.object({
  protocol: z.string(),
  via: z.enum(['advertisement', 'notification']),
  deviceName: z.string().nullish(),
  serviceUuids: z.array(z.string()).optional(),
  characteristics: z.array(z.string()).optional(),
  /** The characteristic or service-data key. A list runs parallel to `hex`. */
  uuid: z.union([z.string(), z.array(z.string())]).nullish(),
  /** When it is given, `hex` is manufacturer data without the company id. */
  manufacturerId: z.int().min(0).max(0xffff).nullish(),
  hex: z.array(z.string().regex(/^([0-9a-f]{2})*$/i, 'Expected pairs of hex digits')),
  context: z.object({ weightDivisor: deviceSchema.shape.weightDivisor }).nullish(),
});

export type Capture = z.infer<typeof captureSchema>;

/** What the phone received from a device that no driver recognises. */
export interface Recording {
  reports: Advertisement[];
  characteristics: string[];
  notifications: { characteristic: string; bytes: Uint8Array }[];
}

export function createCaptures({ reports, characteristics, notifications }: Recording): Capture[] {
  const device = {
    protocol: 'unknown',
    deviceName: reports.findLast(({ name }) => name)?.name,
    serviceUuids: uniq(reports.flatMap(({ serviceUuids }) => serviceUuids)),
  };
  const capturesBySource = new Map<string, Capture>();

  function addFrame(source: Pick<Capture, 'uuid' | 'manufacturerId'>, bytes: Uint8Array): void {
    const key = JSON.stringify(source);
    const capture = capturesBySource.get(key) ?? {
      ...device,
      via: 'advertisement',
      ...source,
      hex: [],
    };
    capturesBySource.set(key, { ...capture, hex: [...capture.hex, bytesToHex(bytes)] });
  }

  for (const report of reports) {
    for (const [uuid, bytes] of Object.entries(report.serviceData)) addFrame({ uuid }, bytes);
    if (report.manufacturerData)
      addFrame(
        { manufacturerId: readU16le(report.manufacturerData, 0) },
        getManufacturerPayload(report),
      );
  }
  return [
    ...capturesBySource.values(),
    {
      ...device,
      via: 'notification',
      characteristics,
      uuid: notifications.map(({ characteristic }) => characteristic),
      hex: notifications.map(({ bytes }) => bytesToHex(bytes)),
    },
  ];
}
