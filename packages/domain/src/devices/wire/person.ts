import { deburr } from 'es-toolkit/string';
import type { ScalePerson } from '../scale-user';

/** For a scale that weighs nobody without a profile. Values computed from it are not reported. */
export const PLACEHOLDER_PERSON: ScalePerson = {
  profileId: '0000',
  name: '',
  sex: 'male',
  birth: { year: 1990, month: 1, day: 1 },
  ageYears: 30,
  heightCm: 170,
};
export const PLACEHOLDER_WEIGHT_KG = 70;

/** Several protocols pack the sex into the top bit of the age or the activity level. */
export function addMaleBit(value: number, { sex }: ScalePerson): number {
  return (value & 0x7f) | (sex === 'male' ? 0x80 : 0);
}

/** Three characters that a scale's segment display can show. */
export function getInitials({ name }: ScalePerson): string {
  return deburr(name)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .padEnd(3, 'X')
    .slice(0, 3);
}
