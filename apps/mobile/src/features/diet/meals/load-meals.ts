import { hasMealContent, type Meal } from '@bht/domain/diet';
import type { Day } from '@bht/domain/time';
import type { RecordQuery, StoreReader } from '../../../data';

// About a month of meals.
const RECENT_MEAL_COUNT = 120;

/** Leaves out a meal whose foods and photo have all been removed. */
export async function loadMeals(store: StoreReader, query: RecordQuery): Promise<Meal[]> {
  return (await store.list('meal', query)).filter(hasMealContent);
}

/** Selects the latest meals, newest first, up to `day` if it is given. */
export function getRecentMealsQuery(profileId: string, day?: Day): RecordQuery {
  return { profileId, to: day, order: 'desc', limit: RECENT_MEAL_COUNT };
}
