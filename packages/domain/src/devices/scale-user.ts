import { z } from 'zod';
import { getSubject, type Profile, type Sex } from '../profiles';
import type { Day } from '../time';

/** A profile's user on a scale that keeps its own users. */
export const scaleUserSchema = z.object({
  /** The slot number in decimal, or the 64-bit uid of an older Beurer. */
  userId: z.string().regex(/^\d{1,20}$/),
  consentCode: z.int().min(0).max(9999).optional(),
  /** The details of a user that another app created are never overwritten. */
  isCreatedByApp: z.boolean(),
});

export type ScaleUser = z.infer<typeof scaleUserSchema>;

/** An entry of the scale's own user list. */
export interface ListedUser {
  userId: string;
  initials: string;
}

/** What a scale needs to know to compute body composition. */
export interface ScalePerson {
  profileId: string;
  name: string;
  sex: Sex;
  birth: { year: number; month: number; day: number };
  ageYears: number;
  heightCm: number;
}

/** Undefined for a pet, and for a profile without a sex, birth date or height. */
export function getScalePerson(profile: Profile, today: Day): ScalePerson | undefined {
  const { category, sex, ageYears, heightCm } = getSubject(profile, today);
  if (category === 'pet' || !sex || !profile.birthDate || ageYears === undefined || !heightCm)
    return undefined;
  const [year = 0, month = 0, day = 0] = profile.birthDate.split('-').map(Number);
  return {
    profileId: profile.id,
    name: profile.name,
    sex,
    birth: { year, month, day },
    ageYears,
    heightCm,
  };
}
