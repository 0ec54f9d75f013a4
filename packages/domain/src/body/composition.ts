import type { Subject } from '../profiles';
import { isInRange } from '../validation';
import type { BodyMeasurement } from './body-record';
import {
  estimateBmrKcal,
  estimateBodyFatPct,
  estimateSkeletalMuscleKg,
  FAT_FREE_SHARES,
  getHeightSquaredM2,
} from './equations';
import { METRIC_KEYS, type MetricKey, type Metrics } from './metrics';

/** The population in which the impedance equations were validated. */
const ESTIMATE_LIMITS = {
  ageYears: { min: 18, max: 78 },
  bmi: { min: 16, max: 41 },
  impedanceOhm: { min: 200, max: 1200 },
  bodyFatPct: { min: 3, max: 65 },
};

// Soft lean mass is about 93 % of fat-free mass, and skeletal muscle about half.
const MIN_SOFT_LEAN_SHARE = 0.75;

export interface MetricValue {
  value: number;
  /** `derived` follows by definition from reported values; anything else computed is `estimated`. */
  origin: 'reported' | 'derived' | 'estimated';
}

export type Composition = Partial<Record<MetricKey, MetricValue>>;

function estimateFromImpedance(measurement: BodyMeasurement, subject: Subject): Metrics {
  const { weightKg, impedanceOhm } = measurement;
  const { sex, ageYears, heightCm } = subject;
  if (!impedanceOhm || !sex || !ageYears || !heightCm) return {};

  const body = { sex, ageYears, heightCm, weightKg };
  const bodyFatPct = estimateBodyFatPct(body, impedanceOhm);
  const isValid =
    isInRange(ageYears, ESTIMATE_LIMITS.ageYears) &&
    isInRange(weightKg / getHeightSquaredM2(heightCm), ESTIMATE_LIMITS.bmi) &&
    isInRange(impedanceOhm, ESTIMATE_LIMITS.impedanceOhm) &&
    isInRange(bodyFatPct, ESTIMATE_LIMITS.bodyFatPct);
  return isValid
    ? { bodyFatPct, skeletalMuscleKg: estimateSkeletalMuscleKg(body, impedanceOhm) }
    : {};
}

function deriveComposition(measurement: BodyMeasurement, subject: Subject): Composition {
  if (subject.category === 'pet') return {};
  const { weightKg, metrics } = measurement;
  const composition: Composition = {};

  function setIfAbsent(
    key: MetricKey,
    value: number | undefined,
    origin: MetricValue['origin'],
  ): void {
    if (value !== undefined && value > 0) composition[key] ??= { value, origin };
  }

  function deriveValue(
    key: MetricKey,
    inputKeys: MetricKey[],
    formula: (...inputs: number[]) => number,
    origin: MetricValue['origin'] = 'derived',
  ): void {
    const inputs = inputKeys.flatMap((inputKey) => composition[inputKey] ?? []);
    if (inputs.length < inputKeys.length) return;
    const hasEstimatedInput = inputs.some((input) => input.origin === 'estimated');
    setIfAbsent(
      key,
      formula(...inputs.map(({ value }) => value)),
      hasEstimatedInput ? 'estimated' : origin,
    );
  }

  const toKg = (percent: number): number => (weightKg * percent) / 100;
  const toPercent = (massKg: number): number => (100 * massKg) / weightKg;
  const estimates = estimateFromImpedance(measurement, subject);

  for (const key of METRIC_KEYS) setIfAbsent(key, metrics[key], 'reported');

  // A value reported in one form fixes its other form before any estimate is considered.
  deriveValue('bodyFatPct', ['fatKg'], toPercent);
  deriveValue('bodyFatPct', ['fatFreeKg'], (fatFreeKg) => toPercent(weightKg - fatFreeKg));
  deriveValue('muscleKg', ['musclePct'], toKg);
  deriveValue('skeletalMuscleKg', ['skeletalMusclePct'], toKg);
  deriveValue('waterKg', ['waterPct'], toKg);

  setIfAbsent('bodyFatPct', estimates.bodyFatPct, 'estimated');
  setIfAbsent('bmrKcal', estimateBmrKcal({ ...subject, weightKg }), 'estimated');
  deriveValue('fatKg', ['bodyFatPct'], toKg);
  deriveValue('fatFreeKg', ['fatKg'], (fatKg) => weightKg - fatKg);

  if (subject.category === 'adult') {
    deriveValue(
      'muscleKg',
      ['fatFreeKg'],
      (massKg) => massKg * FAT_FREE_SHARES.muscle,
      'estimated',
    );
    deriveValue('waterKg', ['fatFreeKg'], (massKg) => massKg * FAT_FREE_SHARES.water, 'estimated');
  }
  // At a very low impedance the equation gives more skeletal muscle than there is soft lean mass.
  if ((estimates.skeletalMuscleKg ?? 0) < (composition.muscleKg?.value ?? 0))
    setIfAbsent('skeletalMuscleKg', estimates.skeletalMuscleKg, 'estimated');
  deriveValue('proteinKg', ['muscleKg', 'waterKg'], (muscleKg, waterKg) => muscleKg - waterKg);
  deriveValue('boneKg', ['fatFreeKg', 'muscleKg'], (fatFreeKg, muscleKg) => fatFreeKg - muscleKg);
  deriveValue('musclePct', ['muscleKg'], toPercent);
  deriveValue('skeletalMusclePct', ['skeletalMuscleKg'], toPercent);
  deriveValue('waterPct', ['waterKg'], toPercent);

  if (subject.heightCm !== undefined) {
    const heightSquaredM2 = getHeightSquaredM2(subject.heightCm);
    const toIndex = (massKg: number): number => massKg / heightSquaredM2;
    setIfAbsent('bmi', toIndex(weightKg), 'derived');
    deriveValue('ffmi', ['fatFreeKg'], toIndex);
    deriveValue('fmi', ['fatKg'], toIndex);
    deriveValue(
      'asmi',
      ['muscleLeftArmKg', 'muscleRightArmKg', 'muscleLeftLegKg', 'muscleRightLegKg'],
      (leftArm, rightArm, leftLeg, rightLeg) => toIndex(leftArm + rightArm + leftLeg + rightLeg),
    );
  }
  return composition;
}

function isMuscleSkeletal({ muscleKg, fatFreeKg }: Composition): boolean {
  return !!muscleKg && !!fatFreeKg && muscleKg.value < fatFreeKg.value * MIN_SOFT_LEAN_SHARE;
}

function moveMuscleToSkeletal({ muscleKg, musclePct, ...otherMetrics }: Metrics): Metrics {
  return { skeletalMuscleKg: muscleKg, skeletalMusclePct: musclePct, ...otherMetrics };
}

/** Makers call both quantities "muscle". Moves a value that must be skeletal muscle to those keys. */
export function relabelSkeletalMuscle(measurement: BodyMeasurement): Metrics {
  const isSkeletal = isMuscleSkeletal(deriveComposition(measurement, { category: 'adult' }));
  return isSkeletal ? moveMuscleToSkeletal(measurement.metrics) : measurement.metrics;
}

/** Every value that `measurement` supports. A reported value takes precedence over a computed one. */
export function computeComposition(measurement: BodyMeasurement, subject: Subject): Composition {
  const composition = deriveComposition(measurement, subject);
  if (!isMuscleSkeletal(composition)) return composition;
  // Typed values, and those whose fat-free mass is only estimated, are stored without relabelling.
  return deriveComposition(
    { ...measurement, metrics: moveMuscleToSkeletal(measurement.metrics) },
    subject,
  );
}
