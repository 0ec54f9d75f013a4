import { z } from 'zod';
import type { Profile } from '../profiles';
import { timestampSchema, type Day } from '../time';
import { idSchema, lengthCmSchema } from '../validation';

const girthCmSchema = lengthCmSchema.optional();

/** Girths in centimetres, in measuring order. */
export const girthsSchema = z.object({
  neck: girthCmSchema,
  chest: girthCmSchema,
  waist: girthCmSchema,
  hip: girthCmSchema,
  leftArm: girthCmSchema,
  rightArm: girthCmSchema,
  leftThigh: girthCmSchema,
  rightThigh: girthCmSchema,
  calf: girthCmSchema,
});

export const measureRecordSchema = z.object({
  profileId: idSchema,
  measuredAt: timestampSchema,
  parts: girthsSchema,
});

export type MeasureRecord = z.infer<typeof measureRecordSchema> & { id: string; day: Day };
export type Girths = MeasureRecord['parts'];
export type GirthPart = keyof Girths;

export const GIRTH_PARTS = girthsSchema.keyof().options;
export const PET_GIRTH_PARTS: GirthPart[] = ['neck', 'chest', 'waist'];

/** The parts that apply to `profile`, and any other for which a moved record holds a value. */
export function listGirthParts(profile: Pick<Profile, 'type'>, girths: Girths = {}): GirthPart[] {
  return GIRTH_PARTS.filter(
    (part) =>
      profile.type !== 'pet' || PET_GIRTH_PARTS.includes(part) || girths[part] !== undefined,
  );
}

/** The first unmeasured part after `current`, wrapping around. Undefined when none is left. */
export function findNextPart(
  parts: GirthPart[],
  current: GirthPart,
  girths: Girths,
): GirthPart | undefined {
  const index = parts.indexOf(current);
  return [...parts.slice(index + 1), ...parts.slice(0, index)].find(
    (part) => girths[part] === undefined,
  );
}

/** The latest value of each part. `records` must be in ascending order. */
export function mergeGirths(records: Pick<MeasureRecord, 'parts'>[]): Girths {
  return records.reduce<Girths>((girths, { parts }) => ({ ...girths, ...parts }), {});
}
