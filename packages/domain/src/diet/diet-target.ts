import { z } from 'zod';
import { getSubject, type Profile } from '../profiles';
import type { Day } from '../time';
import { createNumberSchema, deriveId, idSchema } from '../validation';

export const DAILY_TARGET_RANGE_KCAL = { min: 1000, max: 6000 };

export const dietTargetSchema = z.object({
  profileId: idSchema,
  dailyKcal: createNumberSchema(DAILY_TARGET_RANGE_KCAL).optional(),
});

/** A profile has one target, so every phone derives the same id. */
export function getDietTargetId(profileId: string): string {
  return deriveId('dietTarget', profileId);
}

export function canHaveDietTarget(profile: Profile, day: Day): boolean {
  return getSubject(profile, day).category === 'adult';
}
