import { zipWith } from 'es-toolkit/array';
import { errorFunction } from 'simple-statistics';
import { MAX_CHILD_HEIGHT_AGE_DAYS, type Sex, type Subject } from '../profiles';
import { CDC_BMI_TABLE, type LmsParameters } from './cdc-bmi-table';

const CENTILE_Z_SCORES = { 5: -1.644854, 50: 0, 85: 1.036433, 95: 1.644854 };

export type Centile = keyof typeof CENTILE_Z_SCORES;

type GrowthSubject = Pick<Subject, 'sex' | 'ageMonths'>;

function interpolateLms({ sex, ageMonths }: GrowthSubject): LmsParameters | undefined {
  if (sex === undefined || ageMonths === undefined) return undefined;
  const lower = CDC_BMI_TABLE.findLast((row) => row.ageMonths <= ageMonths);
  const upper = CDC_BMI_TABLE.find((row) => row.ageMonths >= ageMonths);
  if (!lower || !upper) return undefined;
  if (lower === upper) return lower[sex];
  const fraction = (ageMonths - lower.ageMonths) / (upper.ageMonths - lower.ageMonths);
  return zipWith(
    lower[sex],
    upper[sex],
    (from, to) => from + (to - from) * fraction,
  ) as LmsParameters;
}

function computeBmiAtZScore([power, median, variation]: LmsParameters, zScore: number): number {
  return median * (1 + power * variation * zScore) ** (1 / power);
}

function computeNormalCdf(zScore: number): number {
  return (1 + errorFunction(zScore / Math.SQRT2)) / 2;
}

/** The spread of the half-normal tail that CDC's extended charts use above the 95th centile. */
function computeTailSigma(sex: Sex, ageYears: number): number {
  return sex === 'male'
    ? 0.3728 + 0.5196 * ageYears - 0.0091 * ageYears ** 2
    : 0.8334 + 0.3712 * ageYears - 0.0011 * ageYears ** 2;
}

/** A growing child's BMI is overstated by an old height, so it gets no band or percentile. */
export function hasStaleHeight({ category, heightAgeDays = 0 }: Subject): boolean {
  return category === 'child' && heightAgeDays > MAX_CHILD_HEIGHT_AGE_DAYS;
}

/** Undefined without sex, or outside 2 to 18 years. */
export function computeCentileBmi(subject: GrowthSubject, centile: Centile): number | undefined {
  const lms = interpolateLms(subject);
  return lms && computeBmiAtZScore(lms, CENTILE_Z_SCORES[centile]);
}

/** From 0 to 100. Undefined unless `subject` is a child of 2 or over with a recent height. */
export function computeBmiPercentile(bmi: number, subject: Subject): number | undefined {
  const { category, sex, ageMonths } = subject;
  const lms = interpolateLms(subject);
  if (category !== 'child' || !lms || !sex || !ageMonths || hasStaleHeight(subject))
    return undefined;

  const excessBmi = bmi - computeBmiAtZScore(lms, CENTILE_Z_SCORES[95]);
  if (excessBmi > 0)
    return 90 + 10 * computeNormalCdf(excessBmi / computeTailSigma(sex, ageMonths / 12));

  const [power, median, variation] = lms;
  return 100 * computeNormalCdf(((bmi / median) ** power - 1) / (power * variation));
}
