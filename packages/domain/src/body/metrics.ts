import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import { createNumberSchema, type NumberRange } from '../validation';

export type MetricUnit = 'kg' | 'percent' | 'index' | 'kcal' | 'level';

interface MetricDefinition {
  unit: MetricUnit;
  range: NumberRange;
}

const MASS: MetricDefinition = { unit: 'kg', range: { min: 0.01, max: 300 } };
const PERCENTAGE: MetricDefinition = { unit: 'percent', range: { min: 1, max: 99 } };
const INDEX: MetricDefinition = { unit: 'index', range: { min: 0.1, max: 150 } };

/** The 28 body-composition values, in display order. */
export const METRICS = {
  bmi: INDEX,
  bodyFatPct: PERCENTAGE,
  muscleKg: MASS,
  waterPct: PERCENTAGE,
  fatKg: MASS,
  fatFreeKg: MASS,
  musclePct: PERCENTAGE,
  skeletalMuscleKg: MASS,
  skeletalMusclePct: PERCENTAGE,
  waterKg: MASS,
  proteinKg: MASS,
  boneKg: MASS,
  bmrKcal: { unit: 'kcal', range: { min: 10, max: 6000 } },
  ffmi: INDEX,
  fmi: INDEX,
  asmi: INDEX,
  visceralFatLevel: { unit: 'level', range: { min: 0.5, max: 60 } },
  subcutaneousFatPct: PERCENTAGE,
  muscleLeftArmKg: MASS,
  muscleRightArmKg: MASS,
  muscleTrunkKg: MASS,
  muscleLeftLegKg: MASS,
  muscleRightLegKg: MASS,
  fatLeftArmKg: MASS,
  fatRightArmKg: MASS,
  fatTrunkKg: MASS,
  fatLeftLegKg: MASS,
  fatRightLegKg: MASS,
} satisfies Record<string, MetricDefinition>;

export type MetricKey = keyof typeof METRICS;
export type Metrics = Partial<Record<MetricKey, number>>;

export const METRIC_KEYS = Object.keys(METRICS) as MetricKey[];

/** A typed mass cannot exceed the body's weight, which is null while its field is blank. */
export function getTypedMetricRange(key: MetricKey, weightKg: number | null): NumberRange {
  const { unit, range } = METRICS[key];
  return unit === 'kg' && weightKg ? { ...range, max: Math.min(range.max, weightKg) } : range;
}

export const metricsSchema = z.object(
  mapValues(METRICS, ({ range }) => createNumberSchema(range).optional()),
);
