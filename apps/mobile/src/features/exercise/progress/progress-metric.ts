import { MINUTES_UNIT, PROGRESS_MEASURES, type ProgressMeasure } from '@bht/domain/exercise';
import type { Day } from '@bht/domain/time';
import type { DisplayUnit } from '@bht/domain/units';
import { groupBy } from 'es-toolkit/array';
import type { TrendMetric } from '../../trend-metric';
import { t } from '../strings';
import { BASE_METRIC } from '../trend-metrics';

/** The other measures are loads. */
const FIXED_UNITS: Partial<Record<ProgressMeasure, DisplayUnit>> = {
  totalReps: { symbol: t('repsUnit'), decimals: 0 },
  jumps: { symbol: t('jumpsUnit'), decimals: 0 },
  duration: { ...MINUTES_UNIT, decimals: 1 },
};

export function createProgressMetric(defId: string, measure: ProgressMeasure): TrendMetric {
  return {
    ...BASE_METRIC,
    id: `exercise.${defId}.${measure}`,
    label: t(`measure.${measure}`),
    shape: 'line',
    lookupKey: defId,
    getUnit: ({ mass }) => FIXED_UNITS[measure] ?? mass,
    async loadSamples(store, { profile, range }) {
      const filter = { profileId: profile.id, lookupKey: defId, ...range };
      const entries = await store.list('exerciseEntry', filter);
      return Object.entries(groupBy(entries, ({ day }): string => day))
        .map(([day, dayEntries]) => ({
          day: day as Day,
          value: PROGRESS_MEASURES[measure](dayEntries),
        }))
        .filter(({ value }) => value > 0);
    },
  };
}
