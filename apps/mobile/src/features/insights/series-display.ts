import type { ReviewedSeries } from '@bht/domain/insights';
import type { DisplayUnits } from '@bht/domain/profiles';
import { KCAL_UNIT, type DisplayUnit } from '@bht/domain/units';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Smile from 'lucide-react-native/icons/smile';
import Sprout from 'lucide-react-native/icons/sprout';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import { t } from './strings';

export const SERIES_STYLES = {
  weightKg: { tone: 'body', icon: Weight, shape: 'line' },
  kcal: { tone: 'diet', icon: Utensils, shape: 'bar' },
  exerciseMin: { tone: 'exercise', icon: Dumbbell, shape: 'bar' },
  moodScore: { tone: 'mood', icon: Smile, shape: 'line' },
  habitCount: { tone: 'habit', icon: Sprout, shape: 'bar' },
} as const;

export function getSeriesUnit(series: ReviewedSeries, units: DisplayUnits): DisplayUnit {
  return {
    weightKg: units.weight,
    kcal: KCAL_UNIT,
    exerciseMin: { symbol: t('minutes'), decimals: 0 },
    moodScore: { symbol: '', decimals: 1 },
    habitCount: { symbol: t('done'), decimals: 0 },
  }[series];
}
