import { countDaysBetween, getAgeYears, MEAN_DAYS_PER_MONTH, type Day } from '../time';
import type { Profile, Sex } from './profile';

const ADULT_AGE_YEARS = 18;

/** For how long a height measured in childhood can be trusted. */
export const MAX_CHILD_HEIGHT_AGE_DAYS = 90;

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

function listHeightDays(heightsCm: Profile['heightsCm']): Day[] {
  return (Object.keys(heightsCm) as Day[]).sort();
}

function findHeightDay(measuredDays: Day[], day: Day): Day | undefined {
  return measuredDays.findLast((measuredDay) => measuredDay <= day) ?? measuredDays[0];
}

/** The latest height on or before `day`, or the earliest one if `day` precedes them all. */
export function getHeightCm(
  { heightsCm }: Pick<Profile, 'heightsCm'>,
  day: Day,
): number | undefined {
  const measuredOn = findHeightDay(listHeightDays(heightsCm), day);
  return measuredOn === undefined ? undefined : heightsCm[measuredOn];
}

function getCategory({ type, birthDate }: Profile, day: Day): SubjectCategory {
  if (type === 'pet') return 'pet';
  const isChild = birthDate ? getAgeYears(birthDate, day) < ADULT_AGE_YEARS : type === 'child';
  return isChild ? 'child' : 'adult';
}

export function getSubject(profile: Profile, day: Day): Subject {
  const { sex, birthDate, heightsCm } = profile;
  const category = getCategory(profile, day);
  // Adult rules trust a height of any age, so they must not receive an old one from childhood.
  const isOutgrown = (measuredOn: Day): boolean =>
    category === 'adult' &&
    getCategory(profile, measuredOn) === 'child' &&
    countDaysBetween(measuredOn, day) > MAX_CHILD_HEIGHT_AGE_DAYS;
  const usableDays = listHeightDays(heightsCm).filter((measuredOn) => !isOutgrown(measuredOn));
  const heightDay = findHeightDay(usableDays, day);
  return {
    category,
    sex,
    ageYears: birthDate && getAgeYears(birthDate, day),
    ageMonths: birthDate && countDaysBetween(birthDate, day) / MEAN_DAYS_PER_MONTH,
    heightCm: heightDay && heightsCm[heightDay],
    heightAgeDays: heightDay && Math.abs(countDaysBetween(heightDay, day)),
  };
}
