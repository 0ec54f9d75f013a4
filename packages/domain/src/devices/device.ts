import { z } from 'zod';
import { timestampSchema } from '../time';
import { createTextSchema } from '../validation';

export const DEVICE_NAME_LENGTH = { min: 1, max: 40 };

/** The Bluetooth id differs on each phone, so it is a local preference and not a field. */
export const deviceSchema = z.object({
  kind: z.enum(['scale', 'tape', 'rope']),
  name: createTextSchema(DEVICE_NAME_LENGTH),
  protocol: createTextSchema({ min: 1, max: 40 }).optional(),
  pairedAt: timestampSchema,
});

export type Device = z.infer<typeof deviceSchema> & { id: string };
export type DeviceKind = Device['kind'];
