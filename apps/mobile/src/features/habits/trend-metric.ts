import type { TrendMetric } from '../trend-metric';
import { loadHabitsDone } from './load-habits';
import { t } from './strings';

export const HABITS_DONE_METRIC: TrendMetric = {
  id: 'habits.done',
  label: t('habitsDone'),
  group: t('title'),
  tone: 'habit',
  shape: 'bar',
  appliesToPets: false,
  kind: 'habitCheck',
  topics: ['habit', 'habitCheck'],
  getUnit: () => ({ symbol: t('done'), decimals: 0 }),
  async loadSamples(store, { profile, range }) {
    const days = await loadHabitsDone(store, profile.id, range);
    return days.map(({ day, habits }) => ({ day, value: habits.length }));
  },
};
