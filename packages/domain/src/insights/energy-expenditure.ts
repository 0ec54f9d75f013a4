import { mean } from 'simple-statistics';
import { isInRange } from '../validation';
import type { DailySeries } from './daily-records';
import { fitWeightSlope } from './weight-pace';

export const ENERGY_REQUIREMENT = { dietDayCount: 21, weighInCount: 14, spanDays: 21 };
const KCAL_PER_KG = 7700;
const PLAUSIBLE_BMR_MULTIPLES = { min: 1, max: 2.5 };

// The simulated 95 % error for 28 daily weigh-ins with 0.5 kg of noise, and their `daySpread`.
const REFERENCE_MARGIN_KCAL = 285;
const REFERENCE_DAY_SPREAD = 1827;

export type EnergyExpenditure =
  | { status: 'incomplete' | 'unknownBmr' | 'implausible' }
  | { status: 'estimated'; lowKcal: number; highKcal: number; intakeKcal: number };

interface EnergyInputs {
  /** Fully logged days only. */
  intakeKcal: DailySeries;
  weightKg: DailySeries;
  bmrKcal: number | undefined;
}

function roundToTens(kcal: number): number {
  return Math.round(kcal / 10) * 10;
}

/** Intake minus the change in stored energy. Exercise is already included in that change. */
export function estimateEnergyExpenditure({
  intakeKcal,
  weightKg,
  bmrKcal,
}: EnergyInputs): EnergyExpenditure {
  const slope = fitWeightSlope(weightKg, ENERGY_REQUIREMENT);
  if (!slope || intakeKcal.size < ENERGY_REQUIREMENT.dietDayCount) return { status: 'incomplete' };
  if (bmrKcal === undefined) return { status: 'unknownBmr' };

  const meanIntakeKcal = mean([...intakeKcal.values()]);
  const expenditureKcal = meanIntakeKcal - KCAL_PER_KG * slope.kgPerDay;
  if (!isInRange(expenditureKcal / bmrKcal, PLAUSIBLE_BMR_MULTIPLES))
    return { status: 'implausible' };

  const marginKcal = REFERENCE_MARGIN_KCAL * Math.sqrt(REFERENCE_DAY_SPREAD / slope.daySpread);
  return {
    status: 'estimated',
    lowKcal: roundToTens(expenditureKcal - marginKcal),
    highKcal: roundToTens(expenditureKcal + marginKcal),
    intakeKcal: roundToTens(meanIntakeKcal),
  };
}
