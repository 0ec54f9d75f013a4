import { linearRegression, sumNthPowerDeviations } from 'simple-statistics';
import { SAFE_KG_PER_WEEK, type GoalPlan } from '../body';
import { DAYS_PER_WEEK, toEpochDay } from '../time';
import { toGrams } from '../units';
import type { DailySeries } from './daily-records';

export const PACE_WINDOW_DAYS = 28;
export const PACE_REQUIREMENT = { weighInCount: 8, spanDays: 14 };
const STEADY_BELOW_KG_PER_WEEK = 0.05;

interface WeightSlope {
  kgPerDay: number;
  /** The sum of squared deviations of the weigh-in days. The slope's error falls with its square root. */
  daySpread: number;
}

export type OwnPace =
  | { status: 'unknown' | 'steady' }
  | { status: 'away'; kgPerWeek: number }
  | { status: 'toward'; kgPerWeek: number; days: number; exceedsSafePace: boolean };

/** Least squares over raw weights, because a smoothed line lags and would understate the slope. */
export function fitWeightSlope(
  weightsKg: DailySeries,
  requirement: typeof PACE_REQUIREMENT,
): WeightSlope | undefined {
  const epochDays = Array.from(weightsKg.keys(), toEpochDay);
  const spanDays = Math.max(...epochDays) - Math.min(...epochDays) + 1;
  if (epochDays.length < requirement.weighInCount || spanDays < requirement.spanDays)
    return undefined;
  const { m } = linearRegression(
    Array.from(weightsKg, ([day, weightKg]) => [toEpochDay(day), weightKg]),
  );
  return { kgPerDay: m, daySpread: sumNthPowerDeviations(epochDays, 2) };
}

export function computeOwnPace(
  weightsKg: DailySeries,
  plan: Extract<GoalPlan, { days: number }>,
): OwnPace {
  const slope = fitWeightSlope(weightsKg, PACE_REQUIREMENT);
  if (!slope) return { status: 'unknown' };
  const gramsPerWeek = toGrams(Math.abs(slope.kgPerDay) * DAYS_PER_WEEK);
  const kgPerWeek = gramsPerWeek / 1000;
  if (kgPerWeek < STEADY_BELOW_KG_PER_WEEK) return { status: 'steady' };
  if ((slope.kgPerDay < 0 ? 'lose' : 'gain') !== plan.status) return { status: 'away', kgPerWeek };
  return {
    status: 'toward',
    kgPerWeek,
    days: Math.ceil((toGrams(plan.gapKg) * DAYS_PER_WEEK) / gramsPerWeek),
    exceedsSafePace: kgPerWeek > SAFE_KG_PER_WEEK[plan.status],
  };
}
