import { FOOD_UNITS, LENGTH_UNITS, toSimpleUnit, WEIGHT_UNITS, type DisplayUnit } from '../units';
import type { Settings } from './settings';
import type { Subject } from './subject';

const INFANT_BELOW_AGE_YEARS = 2;

export type UnitSettings = Pick<Settings, 'weightUnit' | 'lengthUnit' | 'foodUnit'>;

export interface DisplayUnits {
  weight: DisplayUnit;
  /** Weight without stones: differences, lifted loads and tissue masses. */
  mass: DisplayUnit;
  height: DisplayUnit;
  girth: DisplayUnit;
  food: DisplayUnit;
}

/** Pets and infants get a second decimal and no stones, because 50 g matters at their size. */
export function getDisplayUnits(
  settings: UnitSettings,
  subject?: Pick<Subject, 'category' | 'ageYears'>,
): DisplayUnits {
  const isSmall =
    subject?.category === 'pet' || (subject?.ageYears ?? Infinity) < INFANT_BELOW_AGE_YEARS;
  const standardWeight = WEIGHT_UNITS[settings.weightUnit];
  const weight = isSmall ? { ...toSimpleUnit(standardWeight), decimals: 2 } : standardWeight;
  const height = LENGTH_UNITS[settings.lengthUnit];
  return {
    weight,
    mass: toSimpleUnit(weight),
    height,
    girth: toSimpleUnit(height),
    food: FOOD_UNITS[settings.foodUnit],
  };
}
