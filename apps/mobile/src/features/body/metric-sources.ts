import type { MetricKey } from '@bht/domain/body';
import { createTranslator } from '../../ui';

const VALUE_SOURCES = {
  index: 'The mass in kilograms, divided by the square of the height in metres on that day.',
  fat: 'Worked out from the weight and a reported fat value. Without one, it is estimated from the scale’s impedance (Jebb 2000), and body fat can be 6 to 10 points off.',
  leanShare:
    'Worked out from the reported values. Without them, it is a fixed share of fat-free mass (Brozek 1963), so it is a rough guide.',
  skeletal:
    'Worked out from a reported value, or roughly estimated from the scale’s impedance (Janssen 2000).',
  energy: 'Estimated by the Mifflin-St Jeor equation, or by Schofield’s under 18.',
  reportedOnly: 'Shown only when a scale reports it or you type it in.',
};

const BAND_SOURCES = {
  who: 'The World Health Organization’s adult limits. You can choose the Asia-Pacific limits under My.',
  asiaPacific:
    'The Asia-Pacific adult limits. You can choose the World Health Organization’s under My.',
  gallagher: 'Provisional body-fat ranges by sex and age (Gallagher 2000).',
  kyle: 'Ranges by sex from a study of Swiss adults (Kyle 2003).',
  scaledKyle:
    'Our own scaling, to this height, of the fat-free mass ranges in Kyle 2003. It is not a medical standard.',
  janssen: 'The limit for low skeletal muscle in Janssen 2002. There is no upper limit.',
  awgs: 'The Asian Working Group for Sarcopenia’s 2019 limit for older adults. There is no upper limit.',
  tanita: 'A scale maker’s guide (Tanita). It is not a medical standard.',
  omron: 'Omron’s 30-level scale. Your scale’s maker may use another limit.',
  none: 'No recognized standard exists for this value, so follow its trend.',
  'child.bmi':
    'The 5th to 85th percentile for this age and sex in the CDC 2000 growth charts. It applies from age 2, with a height from the last 90 days.',
  'child.bodyFatPct':
    'The 2nd to 85th percentile for this age and sex in UK children (McCarthy 2006). It applies from age 5.',
  'child.none': 'This value has no standard for children.',
};

export const getSourceText = createTranslator({ ...VALUE_SOURCES, ...BAND_SOURCES });

const REPORTED_ONLY = { value: 'reportedOnly', band: 'none' } as const;

/** How each value is computed when it is not reported, and where its adult band comes from. */
export const METRIC_SOURCES: Record<
  MetricKey,
  { value: keyof typeof VALUE_SOURCES; band: keyof typeof BAND_SOURCES }
> = {
  bmi: { value: 'index', band: 'who' },
  bodyFatPct: { value: 'fat', band: 'gallagher' },
  muscleKg: { value: 'leanShare', band: 'scaledKyle' },
  waterPct: { value: 'leanShare', band: 'tanita' },
  fatKg: { value: 'fat', band: 'gallagher' },
  fatFreeKg: { value: 'fat', band: 'scaledKyle' },
  musclePct: { value: 'leanShare', band: 'scaledKyle' },
  skeletalMuscleKg: { value: 'skeletal', band: 'janssen' },
  skeletalMusclePct: { value: 'skeletal', band: 'janssen' },
  waterKg: { value: 'leanShare', band: 'tanita' },
  proteinKg: { value: 'leanShare', band: 'scaledKyle' },
  boneKg: { value: 'leanShare', band: 'none' },
  bmrKcal: { value: 'energy', band: 'none' },
  ffmi: { value: 'index', band: 'kyle' },
  fmi: { value: 'index', band: 'kyle' },
  asmi: { value: 'index', band: 'awgs' },
  visceralFatLevel: { value: 'reportedOnly', band: 'omron' },
  subcutaneousFatPct: REPORTED_ONLY,
  muscleLeftArmKg: REPORTED_ONLY,
  muscleRightArmKg: REPORTED_ONLY,
  muscleTrunkKg: REPORTED_ONLY,
  muscleLeftLegKg: REPORTED_ONLY,
  muscleRightLegKg: REPORTED_ONLY,
  fatLeftArmKg: REPORTED_ONLY,
  fatRightArmKg: REPORTED_ONLY,
  fatTrunkKg: REPORTED_ONLY,
  fatLeftLegKg: REPORTED_ONLY,
  fatRightLegKg: REPORTED_ONLY,
};
