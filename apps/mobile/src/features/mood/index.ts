import type { Day } from '@bht/domain/time';
import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { EditMoodScreen, NewMoodScreen } from './entry/mood-screens';
import { MoodCard } from './mood-card';
import { MoodScreen } from './mood-screen';
import { moodTimelineSource } from './timeline-source';
import { MOOD_SCORE_METRIC } from './trend-metric';

export { getEmotionLabel } from './format-mood';
export { loadDailyMoods } from './load-moods';

declare module '../../navigation' {
  interface Routes {
    Mood: NoParams;
    NewMood: { profileId: string; day: Day };
    EditMood: { entryId: string };
  }
}

export const moodFeature: Feature = {
  name: 'mood',
  screens: { Mood: MoodScreen, NewMood: NewMoodScreen, EditMood: EditMoodScreen },
  homeCards: [{ id: 'mood', section: 'grid', appliesToPets: false, Component: MoodCard }],
  timelineSources: [moodTimelineSource],
  trendMetrics: [MOOD_SCORE_METRIC],
};
