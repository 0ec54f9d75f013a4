import { z } from 'zod';
import { daySchema } from '../time';
import { createTextSchema, idSchema, lengthCmSchema, weightKgSchema } from '../validation';

export const MAX_ACTIVE_PROFILES = 10;
export const PROFILE_NAME_LENGTH = { min: 1, max: 20 };
export const PROFILE_TYPES = ['self', 'spouse', 'child', 'pet', 'other'] as const;
export const SEXES = ['female', 'male'] as const;

export const profileSchema = z.object({
  name: createTextSchema(PROFILE_NAME_LENGTH),
  type: z.enum(PROFILE_TYPES),
  sex: z.enum(SEXES).optional(),
  birthDate: daySchema.optional(),
  /** Height in centimetres, keyed by the day on which it was measured. */
  heightsCm: z.record(z.iso.date(), lengthCmSchema),
  goalWeightKg: weightKgSchema.optional(),
  /** The goal's progress bar starts at the weight of this day. */
  goalSetOn: daySchema.optional(),
  avatarId: idSchema.optional(),
  archived: z.boolean(),
  /** Set by the server when it archives a profile that exceeds `MAX_ACTIVE_PROFILES`. */
  archivedAtLimit: z.boolean().optional(),
});

export type Profile = z.infer<typeof profileSchema> & { id: string };
export type Sex = (typeof SEXES)[number];

/** Ignores case, surrounding spaces and the curly apostrophe that iOS types for a straight one. */
export function isSameName(first: string, second: string): boolean {
  const normalizeName = (name: string): string =>
    name.normalize('NFKC').trim().toLowerCase().replaceAll('’', "'");
  return normalizeName(first) === normalizeName(second);
}
