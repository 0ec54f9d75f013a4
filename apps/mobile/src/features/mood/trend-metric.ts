import type { DailyMood } from '@bht/domain/mood';
import type { SampleLoader, TrendMetric } from '../trend-metric';
import { SCORE_UNIT } from './format-mood';
import { loadDailyMoods } from './load-moods';
import { t } from './strings';

function createSampleLoader(getValue: (mood: DailyMood) => number): SampleLoader {
  return async (store, { profile, range }) => {
    const moods = await loadDailyMoods(store, profile.id, range);
    return moods.map((mood) => ({ day: mood.day, value: getValue(mood) }));
  };
}

export const MOOD_SCORE_METRIC: TrendMetric = {
  id: 'mood.score',
  label: t('moodScore'),
  group: t('title'),
  tone: 'mood',
  shape: 'line',
  appliesToPets: false,
  hasDayGaps: true,
  kind: 'emotionEntry',
  topics: ['emotionEntry'],
  getUnit: () => SCORE_UNIT,
  loadSamples: createSampleLoader(({ score }) => score),
  secondary: [
    {
      label: t('positive'),
      tone: 'habit',
      shape: 'bar',
      loadSamples: createSampleLoader(({ positive }) => positive),
    },
    {
      label: t('negative'),
      tone: 'girth',
      shape: 'bar',
      loadSamples: createSampleLoader(({ negative }) => -negative),
    },
  ],
};
