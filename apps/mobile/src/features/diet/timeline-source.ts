import { sumMeals } from '@bht/domain/diet';
import { KCAL_UNIT, splitQuantity } from '@bht/domain/units';
import Utensils from 'lucide-react-native/icons/utensils';
import type { TimelineSource } from '../feature';
import { summarizeMeal } from './format-diet';
import { loadMeals } from './meals/load-meals';
import { t } from './strings';

export const dietTimelineSource: TimelineSource = {
  kind: 'meal',
  label: t('title'),
  tone: 'diet',
  icon: Utensils,
  appliesToPets: false,
  topics: ['meal'],
  async loadEntries(store, { profile, range }) {
    const meals = await loadMeals(store, { profileId: profile.id, ...range });
    return meals.map((meal) => {
      const totals = sumMeals([meal]);
      return {
        recordIds: [meal.id],
        day: meal.day,
        timestamp: meal.eatenAt,
        title: t(`slot.${meal.slot}`),
        caption: summarizeMeal(meal),
        value: totals ? splitQuantity(totals.kcal, KCAL_UNIT) : [],
        target: ['Meal', { mealId: meal.id }],
      };
    });
  },
};
