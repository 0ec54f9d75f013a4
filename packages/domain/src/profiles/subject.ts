import { type Day, getAgeYears } from '../time';
import type { Profile, Sex } from './profile';

const ADULT_AGE_YEARS = 18;

export type SubjectCategory = 'adult' | 'child' | 'pet';

/** A profile as it was on one day. Every body rule takes this, never the current age or height. */
export interface Subject {
  category: SubjectCategory;
  sex?: Sex;
  ageYears?: number;
  heightCm?: number;
}

/** The latest height on or before `day`, or the earliest one if `day` precedes them all. */
export function getHeightCm(
  { heightsCm }: Pick<Profile, 'heightsCm'>,
  day: Day,
): number | undefined {
  const measuredDays = Object.keys(heightsCm).sort();
  const measuredOn = measuredDays.findLast((measuredDay) => measuredDay <= day) ?? measuredDays[0];
  return measuredOn === undefined ? undefined : heightsCm[measuredOn];
}

function getCategory(type: Profile['type'], ageYears: number | undefined): SubjectCategory {
  if (type === 'pet') return 'pet';
  const isChild = ageYears === undefined ? type === 'child' : ageYears < ADULT_AGE_YEARS;
  return isChild ? 'child' : 'adult';
}

export function getSubject(profile: Profile, day: Day): Subject {
  const ageYears = profile.birthDate && getAgeYears(profile.birthDate, day);
  return {
    category: getCategory(profile.type, ageYears),
    sex: profile.sex,
    ageYears,
    heightCm: getHeightCm(profile, day),
  };
}
