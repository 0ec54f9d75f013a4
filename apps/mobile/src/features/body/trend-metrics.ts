import { METRIC_KEYS, type MetricKey } from '@bht/domain/body';
import type { TrendMetric } from '../trend-metric';
import { getMetricLabel, getMetricUnit } from './metric-display';
import { t } from './strings';
import { createMetricLoader, loadWeightSamples } from './trend-samples';

const FEATURED_KEYS: MetricKey[] = ['bmi', 'bodyFatPct', 'muscleKg'];

const SHARED_FIELDS: Pick<TrendMetric, 'group' | 'tone' | 'shape' | 'kind' | 'topics'> = {
  group: t('body'),
  tone: 'body',
  shape: 'line',
  kind: 'bodyRecord',
  topics: ['bodyRecord'],
};

export const bodyTrendMetrics: TrendMetric[] = [
  {
    ...SHARED_FIELDS,
    id: 'weight',
    label: t('weight'),
    appliesToPets: true,
    isFeatured: true,
    isSmoothed: true,
    getUnit: (units) => units.weight,
    getGoal: (profile) => profile.goalWeightKg,
    loadSamples: loadWeightSamples,
  },
  ...METRIC_KEYS.map((key): TrendMetric => ({
    ...SHARED_FIELDS,
    id: key,
    label: getMetricLabel(key),
    appliesToPets: false,
    isFeatured: FEATURED_KEYS.includes(key),
    getUnit: (units) => getMetricUnit(key, units),
    loadSamples: createMetricLoader(key),
  })),
];
