import type { Profile } from '@bht/domain/profiles';
import { addDays, countDaysBetween, type Day } from '@bht/domain/time';
import { v7 } from 'uuid';

export const DAYS_PER_YEAR = 365.25;
const HEIGHT_INTERVAL_DAYS = 60;

interface Member extends Pick<Profile, 'name' | 'type' | 'sex' | 'goalWeightKg'> {
  ageYears: number;
  heightCm?: number;
}

// The first four are the usual family.
const MEMBERS: Member[] = [
  { name: 'Maya', type: 'self', sex: 'female', ageYears: 38.4, heightCm: 168, goalWeightKg: 66 },
  { name: 'Sam', type: 'spouse', sex: 'male', ageYears: 41.2, heightCm: 180 },
  { name: 'Lily', type: 'child', sex: 'female', ageYears: 12.6 },
  { name: 'Miso', type: 'pet', sex: 'male', ageYears: 11.3, goalWeightKg: 4.6 },
  { name: 'Noah', type: 'child', sex: 'male', ageYears: 15.1 },
  { name: 'Grace', type: 'other', sex: 'female', ageYears: 68.7, heightCm: 158 },
  { name: 'Henry', type: 'other', sex: 'male', ageYears: 71.5, heightCm: 174 },
  { name: 'Priya', type: 'other', sex: 'female', ageYears: 33.9, heightCm: 163 },
  { name: 'Leo', type: 'other', sex: 'male', ageYears: 29.8, heightCm: 186 },
  { name: 'Biscuit', type: 'pet', sex: 'female', ageYears: 12.2 },
];

/** A child is measured every two months, and grows about 6 cm a year. */
function listChildHeights(birthDate: Day, days: Day[]): [Day, number][] {
  const measuredDays = days.toReversed().filter((_, index) => index % HEIGHT_INTERVAL_DAYS === 0);
  return measuredDays.map((day) => [
    day,
    Math.round(77 + (6.1 * countDaysBetween(birthDate, day)) / DAYS_PER_YEAR),
  ]);
}

export function generateProfiles(profileCount: number, days: Day[], today: Day): Profile[] {
  const [firstDay = today] = days;
  return MEMBERS.slice(0, profileCount).map(({ ageYears, heightCm, ...member }, index) => {
    const birthDate = addDays(today, -Math.round(ageYears * DAYS_PER_YEAR));
    const fixedHeights: [Day, number][] = heightCm ? [[firstDay, heightCm]] : [];
    return {
      ...member,
      // Profiles are listed in the order of their ids.
      id: v7({ msecs: index, random: new Uint8Array(16) }),
      birthDate,
      heightsCm: Object.fromEntries(
        member.type === 'child' ? listChildHeights(birthDate, days) : fixedHeights,
      ),
      goalSetOn: member.goalWeightKg ? addDays(today, -84) : undefined,
      archived: false,
    };
  });
}
