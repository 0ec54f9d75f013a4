import type { Settings, Subject } from '../profiles';
import {
  classifyValue,
  getAdultLimits,
  scaleLimits,
  type Band,
  type LimitsByMetric,
} from './bands';
import type { BodyMeasurement } from './body-record';
import { getChildLimits } from './child-bands';
import { computeComposition, type Composition, type MetricValue } from './composition';
import { METRIC_KEYS, type MetricKey } from './metrics';

/** A mass and its percentage share one band: each key copies the level of its value. */
const BAND_SOURCES: Partial<Record<MetricKey, MetricKey>> = {
  fatKg: 'bodyFatPct',
  musclePct: 'muscleKg',
  skeletalMuscleKg: 'skeletalMusclePct',
  waterKg: 'waterPct',
};

const METRICS_WITH_STANDARD = new Set<MetricKey>([
  'bmi',
  'bodyFatPct',
  'fatFreeKg',
  'muscleKg',
  'skeletalMusclePct',
  'waterPct',
  'proteinKg',
  'ffmi',
  'fmi',
  'asmi',
  'visceralFatLevel',
]);

export interface AssessedMetric extends MetricValue {
  key: MetricKey;
  band?: Band;
}

export function hasStandard(key: MetricKey): boolean {
  return METRICS_WITH_STANDARD.has(BAND_SOURCES[key] ?? key);
}

function findBand(
  key: MetricKey,
  composition: Composition,
  limits: LimitsByMetric,
): Band | undefined {
  const sourceKey = BAND_SOURCES[key] ?? key;
  const metric = composition[key];
  const source = composition[sourceKey];
  const sourceLimits = limits[sourceKey];
  if (!metric || !source || !sourceLimits) return undefined;
  const level = classifyValue(source.value, sourceLimits);
  return { level, ...scaleLimits(sourceLimits, metric.value / source.value) };
}

/** The available values of `measurement`, in display order, each with its band if one applies. */
export function assessMeasurement(
  measurement: BodyMeasurement,
  subject: Subject,
  bmiStandard: Settings['bmiStandard'],
): AssessedMetric[] {
  const composition = computeComposition(measurement, subject);
  const limits =
    subject.category === 'child' ? getChildLimits(subject) : getAdultLimits(subject, bmiStandard);
  return METRIC_KEYS.flatMap((key) => {
    const metric = composition[key];
    return metric ? { key, ...metric, band: findBand(key, composition, limits) } : [];
  });
}
