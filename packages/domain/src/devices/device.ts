import { z } from 'zod';
import { timestampSchema } from '../time';
import { createTextSchema, idSchema } from '../validation';
import { scaleUserSchema } from './scale-user';

export const DEVICE_NAME_LENGTH = { min: 1, max: 40 };
export const WEIGHT_DIVISORS = [10, 100] as const;
const MAX_USER_COUNT = 100;

/** The Bluetooth id differs on each phone, so it is a local preference and not a field. */
export const deviceSchema = z.object({
  kind: z.enum(['scale', 'tape', 'rope']),
  name: createTextSchema(DEVICE_NAME_LENGTH),
  protocol: createTextSchema({ min: 1, max: 40 }).optional(),
  /** A second phone finds the device again by this or, failing that, by `advertisedName`. */
  advertisedAddress: z
    .string()
    .regex(/^[0-9a-f]{12}$/)
    .optional(),
  advertisedName: createTextSchema(DEVICE_NAME_LENGTH).optional(),
  /** For a protocol whose frames do not state their resolution. */
  weightDivisor: z.literal(WEIGHT_DIVISORS).optional(),
  /** Each item's `id` is a profile id. */
  users: z.array(scaleUserSchema.extend({ id: idSchema })).max(MAX_USER_COUNT),
  pairedAt: timestampSchema,
});

export type Device = z.infer<typeof deviceSchema> & { id: string };
export type DeviceKind = Device['kind'];
export type WeightDivisor = NonNullable<Device['weightDivisor']>;
