import { KCAL_UNIT, type DisplayUnit } from '@bht/domain/units';
import type { TrendMetric } from '../trend-metric';
import { MACRO_UNIT } from './format-diet';
import { loadDailyTotals } from './meals/daily-totals';
import { t } from './strings';

function defineMetric(nutrient: 'kcal' | 'carbsG', unit: DisplayUnit): TrendMetric {
  return {
    id: `diet.${nutrient}`,
    label: t(nutrient),
    group: t('title'),
    tone: 'diet',
    shape: 'bar',
    appliesToPets: false,
    kind: 'meal',
    topics: ['meal'],
    getUnit: () => unit,
    async loadSamples(store, { profile, range }) {
      const totals = await loadDailyTotals(store, profile.id, range);
      return totals.flatMap(({ day, [nutrient]: value }) =>
        value === undefined ? [] : { day, value },
      );
    },
  };
}

export const KCAL_METRIC = defineMetric('kcal', KCAL_UNIT);
export const CARBS_METRIC = defineMetric('carbsG', MACRO_UNIT);
export const DIET_TREND_METRICS = [KCAL_METRIC, CARBS_METRIC];
