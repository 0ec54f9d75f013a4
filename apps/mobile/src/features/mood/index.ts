import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { MoodCard } from './mood-card';
import { MoodScreen } from './mood-screen';

export { loadDailyMoods } from './load-moods';

declare module '../../navigation' {
  interface Routes {
    Mood: NoParams;
  }
}

export const moodFeature: Feature = {
  name: 'mood',
  screens: { Mood: MoodScreen },
  homeCards: [{ id: 'mood', section: 'grid', appliesToPets: false, Component: MoodCard }],
};
