import type { MealItem, MealSlot } from '@bht/domain/diet';
import type { Day, Timestamp } from '@bht/domain/time';
import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { CreditsRow } from './credits-row';
import { DietScreen } from './day/diet-screen';
import { DietCard } from './diet-card';
import { MealScreen } from './meals/meal-screen';
import { MyMealScreen } from './my-meals/my-meal-screen';
import { AddFoodScreen } from './picker/add-food-screen';
import { dietTimelineSource } from './timeline-source';
import { DIET_TREND_METRICS } from './trend-metrics';

export { formatCarbs } from './format-diet';
export { loadDailyTotals } from './meals/daily-totals';

declare module '../../navigation' {
  interface Routes {
    Diet: NoParams;
    /** `slot` defaults to the one for the time of day, and `eatenAt` to a time that suits it. */
    AddFood: {
      profileId: string;
      day: Day;
      slot?: MealSlot;
      eatenAt?: Timestamp;
      startsWithScanner?: boolean;
    };
    Meal: { mealId: string };
    /** Without `myMealId` it creates one, starting from `initialItems`. */
    MyMeal: { myMealId?: string; initialItems?: MealItem[] };
  }
}

export const dietFeature: Feature = {
  name: 'diet',
  screens: { Diet: DietScreen, AddFood: AddFoodScreen, Meal: MealScreen, MyMeal: MyMealScreen },
  homeCards: [{ id: 'diet', section: 'grid', appliesToPets: false, Component: DietCard }],
  timelineSources: [dietTimelineSource],
  trendMetrics: DIET_TREND_METRICS,
  settingsRows: [{ id: 'foodCredits', section: 'help', Component: CreditsRow }],
};
