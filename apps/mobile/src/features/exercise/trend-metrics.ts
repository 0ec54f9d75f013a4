import { MINUTES_UNIT, type ExerciseTotals } from '@bht/domain/exercise';
import { KCAL_UNIT, type DisplayUnit } from '@bht/domain/units';
import type { TrendMetric } from '../trend-metric';
import { loadDailyExercise } from './entries/daily-totals';
import { t } from './strings';

export const BASE_METRIC = {
  group: t('title'),
  tone: 'exercise',
  appliesToPets: false,
  kind: 'exerciseEntry',
  topics: ['exerciseEntry'],
} satisfies Partial<TrendMetric>;

function defineMetric(total: keyof ExerciseTotals, label: string, unit: DisplayUnit): TrendMetric {
  return {
    ...BASE_METRIC,
    id: `exercise.${total}`,
    label,
    shape: 'bar',
    getUnit: () => unit,
    async loadSamples(store, { profile, range }) {
      const days = await loadDailyExercise(store, profile.id, range);
      return days.map(({ day, [total]: value }) => ({ day, value }));
    },
  };
}

export const MINUTES_METRIC = defineMetric('activeSec', t('minutesMetric'), MINUTES_UNIT);
export const KCAL_METRIC = defineMetric('kcal', t('kcalMetric'), KCAL_UNIT);
