import { countDaysBetween, getAgeYears, MEAN_DAYS_PER_MONTH, type Day } from '../time';
import type { Profile, Sex } from './profile';

const ADULT_AGE_YEARS = 18;

export type SubjectCategory = 'adult' | 'child' | 'pet';

/** A profile as it was on one day. Every body rule takes this, never the current age or height. */
export interface Subject {
  category: SubjectCategory;
  sex?: Sex;
  ageYears?: number;
  /** Fractional, for growth charts. */
  ageMonths?: number;
  heightCm?: number;
  /** The number of days between this day and the measurement of `heightCm`. */
  heightAgeDays?: number;
}

function findHeightDay(heightsCm: Profile['heightsCm'], day: Day): Day | undefined {
  const measuredDays = (Object.keys(heightsCm) as Day[]).sort();
  return measuredDays.findLast((measuredDay) => measuredDay <= day) ?? measuredDays[0];
}

/** The latest height on or before `day`, or the earliest one if `day` precedes them all. */
export function getHeightCm(
  { heightsCm }: Pick<Profile, 'heightsCm'>,
  day: Day,
): number | undefined {
  const measuredOn = findHeightDay(heightsCm, day);
  return measuredOn === undefined ? undefined : heightsCm[measuredOn];
}

function getCategory(type: Profile['type'], ageYears: number | undefined): SubjectCategory {
  if (type === 'pet') return 'pet';
  const isChild = ageYears === undefined ? type === 'child' : ageYears < ADULT_AGE_YEARS;
  return isChild ? 'child' : 'adult';
}

export function getSubject(profile: Profile, day: Day): Subject {
  const ageYears = profile.birthDate && getAgeYears(profile.birthDate, day);
  const heightDay = findHeightDay(profile.heightsCm, day);
  return {
    category: getCategory(profile.type, ageYears),
    sex: profile.sex,
    ageYears,
    ageMonths: profile.birthDate && countDaysBetween(profile.birthDate, day) / MEAN_DAYS_PER_MONTH,
    heightCm: heightDay && profile.heightsCm[heightDay],
    heightAgeDays: heightDay && Math.abs(countDaysBetween(heightDay, day)),
  };
}
