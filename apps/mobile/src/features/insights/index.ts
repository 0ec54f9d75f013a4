import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { GoalScreen } from './goal/goal-screen';
import { LinksCard } from './links/links-card';
import { LinksScreen } from './links/links-screen';
import { RecommendationsSection } from './recommendations/recommendations-section';
import { WeeklyReviewCard, WeeklyReviewScreen } from './review/weekly-review-screen';

declare module '../../navigation' {
  interface Routes {
    Goal: NoParams;
    Links: NoParams;
    WeeklyReview: NoParams;
  }
}

export const insightsFeature: Feature = {
  name: 'insights',
  screens: { Goal: GoalScreen, Links: LinksScreen, WeeklyReview: WeeklyReviewScreen },
  homeCards: [
    { id: 'weeklyReview', section: 'bottom', appliesToPets: true, Component: WeeklyReviewCard },
    { id: 'links', section: 'bottom', appliesToPets: false, Component: LinksCard },
    {
      id: 'recommendations',
      section: 'bottom',
      appliesToPets: false,
      Component: RecommendationsSection,
    },
  ],
};
