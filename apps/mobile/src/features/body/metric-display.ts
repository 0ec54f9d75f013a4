import { METRICS, type MetricKey } from '@bht/domain/body';
import type { DisplayUnits } from '@bht/domain/profiles';
import { KCAL_UNIT, type DisplayUnit } from '@bht/domain/units';
import { createTranslator } from '../../ui';

export const getMetricLabel = createTranslator<MetricKey>({
  bmi: 'BMI',
  bodyFatPct: 'Body fat',
  muscleKg: 'Muscle',
  waterPct: 'Body water',
  fatKg: 'Fat mass',
  fatFreeKg: 'Fat-free mass',
  musclePct: 'Muscle share',
  skeletalMuscleKg: 'Skeletal muscle',
  skeletalMusclePct: 'Skeletal muscle share',
  waterKg: 'Water mass',
  proteinKg: 'Protein',
  boneKg: 'Bone and mineral',
  bmrKcal: 'Resting energy',
  ffmi: 'Fat-free mass index',
  fmi: 'Fat mass index',
  asmi: 'Limb muscle index',
  visceralFatLevel: 'Visceral fat level',
  subcutaneousFatPct: 'Subcutaneous fat',
  muscleLeftArmKg: 'Left arm muscle',
  muscleRightArmKg: 'Right arm muscle',
  muscleTrunkKg: 'Trunk muscle',
  muscleLeftLegKg: 'Left leg muscle',
  muscleRightLegKg: 'Right leg muscle',
  fatLeftArmKg: 'Left arm fat',
  fatRightArmKg: 'Right arm fat',
  fatTrunkKg: 'Trunk fat',
  fatLeftLegKg: 'Left leg fat',
  fatRightLegKg: 'Right leg fat',
});

const FIXED_UNITS = {
  percent: { symbol: '%', decimals: 1 },
  index: { symbol: '', decimals: 1 },
  level: { symbol: '', decimals: 1 },
  kcal: KCAL_UNIT,
};

export function getMetricUnit(key: MetricKey, units: DisplayUnits): DisplayUnit {
  const { unit } = METRICS[key];
  return unit === 'kg' ? units.mass : FIXED_UNITS[unit];
}
