import { round } from 'es-toolkit/math';
import type { Settings, Sex, Subject } from '../profiles';
import { FAT_FREE_SHARES, getHeightSquaredM2 } from './equations';
import type { MetricKey } from './metrics';

export type BandLevel = 'low' | 'normal' | 'high';

/** A value below `low` is low; a value at or above `high` is high. Either limit may be absent. */
export interface BandLimits {
  low?: number;
  high?: number;
}

export interface Band extends BandLimits {
  level: BandLevel;
}

export type LimitsByMetric = Partial<Record<MetricKey, BandLimits>>;

export const BMI_LIMITS = { who: { low: 18.5, high: 25 }, asiaPacific: { low: 18.5, high: 23 } };

// Gallagher 2000.
const BODY_FAT_LIMITS = [
  { fromAgeYears: 60, male: { low: 13, high: 25 }, female: { low: 24, high: 36 } },
  { fromAgeYears: 40, male: { low: 11, high: 22 }, female: { low: 23, high: 34 } },
  { fromAgeYears: 18, male: { low: 8, high: 20 }, female: { low: 21, high: 33 } },
];

// Kyle 2003 (ffmi, fmi), Janssen 2002 (skeletal muscle), AWGS 2019 (asmi), Tanita (water).
const LIMITS_BY_SEX = {
  male: {
    ffmi: { low: 16.7, high: 19.8 },
    fmi: { low: 1.8, high: 5.2 },
    skeletalMusclePct: { low: 37 },
    asmi: { low: 7 },
    waterPct: { low: 50, high: 65 },
  },
  female: {
    ffmi: { low: 14.6, high: 16.8 },
    fmi: { low: 3.9, high: 8.2 },
    skeletalMusclePct: { low: 27.6 },
    asmi: { low: 5.7 },
    waterPct: { low: 45, high: 60 },
  },
};

export function classifyValue(value: number, { low, high }: BandLimits): BandLevel {
  // Six decimals remove floating-point error: 64 kg at 160 cm is BMI 25, not 24.999999999999996.
  const isBelow = (limit: number): boolean => round(value, 6) < round(limit, 6);
  if (low !== undefined && isBelow(low)) return 'low';
  return high === undefined || isBelow(high) ? 'normal' : 'high';
}

export function scaleLimits({ low, high }: BandLimits, factor: number): BandLimits {
  return { low: low && low * factor, high: high && high * factor };
}

function getLeanMassLimits(sex: Sex, heightCm: number): LimitsByMetric {
  const fatFreeKg = scaleLimits(LIMITS_BY_SEX[sex].ffmi, getHeightSquaredM2(heightCm));
  return {
    fatFreeKg,
    muscleKg: scaleLimits(fatFreeKg, FAT_FREE_SHARES.muscle),
    proteinKg: scaleLimits(fatFreeKg, FAT_FREE_SHARES.protein),
  };
}

/** Empty unless `subject` is an adult whose sex and age are known. */
export function getAdultLimits(
  subject: Subject,
  bmiStandard: Settings['bmiStandard'],
): LimitsByMetric {
  const { category, sex, ageYears, heightCm } = subject;
  if (category !== 'adult' || sex === undefined || ageYears === undefined) return {};
  return {
    bmi: BMI_LIMITS[bmiStandard],
    bodyFatPct: BODY_FAT_LIMITS.find((row) => ageYears >= row.fromAgeYears)?.[sex],
    visceralFatLevel: { high: 10 },
    ...LIMITS_BY_SEX[sex],
    ...(heightCm === undefined ? {} : getLeanMassLimits(sex, heightCm)),
  };
}
