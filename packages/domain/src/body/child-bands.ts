import type { Sex, Subject } from '../profiles';
import type { BandLimits, LimitsByMetric } from './bands';
import { computeCentileBmi, hasStaleHeight } from './bmi-for-age';

// McCarthy 2006: the 2nd and 85th centiles of body fat %, by completed year of age.
const BODY_FAT_LIMITS: Record<number, Record<Sex, [low: number, high: number]>> = {
  5: { male: [12.2, 18.6], female: [13.8, 21.5] },
  6: { male: [12.4, 19.5], female: [14.4, 23.0] },
  7: { male: [12.6, 20.4], female: [14.9, 24.5] },
  8: { male: [12.7, 21.3], female: [15.3, 26.0] },
  9: { male: [12.8, 22.2], female: [15.7, 27.2] },
  10: { male: [12.8, 22.8], female: [16.0, 28.2] },
  11: { male: [12.6, 23.0], female: [16.1, 28.8] },
  12: { male: [12.1, 22.7], female: [16.1, 29.1] },
  13: { male: [11.5, 22.0], female: [16.1, 29.4] },
  14: { male: [10.9, 21.3], female: [16.0, 29.6] },
  15: { male: [10.4, 20.7], female: [15.7, 29.9] },
  16: { male: [10.1, 20.3], female: [15.5, 30.1] },
  17: { male: [9.8, 20.1], female: [15.1, 30.4] },
};

function getBmiLimits(subject: Subject): BandLimits | undefined {
  const low = computeCentileBmi(subject, 5);
  if (low === undefined || hasStaleHeight(subject)) return undefined;
  return { low, high: computeCentileBmi(subject, 85) };
}

/** Only BMI and body fat have a standard for children. */
export function getChildLimits(subject: Subject): LimitsByMetric {
  const { sex, ageYears } = subject;
  if (sex === undefined || ageYears === undefined) return {};
  const bodyFat = BODY_FAT_LIMITS[ageYears]?.[sex];
  return {
    bmi: getBmiLimits(subject),
    bodyFatPct: bodyFat && { low: bodyFat[0], high: bodyFat[1] },
  };
}
