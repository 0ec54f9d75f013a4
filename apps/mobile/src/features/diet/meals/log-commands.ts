import {
  findMealAt,
  hasMealContent,
  MAX_MEAL_ITEM_COUNT,
  scaleItem,
  type Meal,
  type MealItem,
  type MealTime,
} from '@bht/domain/diet';
import { getDay } from '@bht/domain/time';
import { partition } from 'es-toolkit/array';
import type { Services, Store, StoreWriter } from '../../../data';
import { loadMeals } from './load-meals';

export interface Portion {
  profileId: string;
  /** 1 is the meal as entered. */
  factor: number;
}

export interface MealEntry {
  time: MealTime;
  items: MealItem[];
  portions: Portion[];
}

/** What `undoAdditions` needs in order to revert the change to one meal. */
interface Addition {
  mealId: string;
  itemIds: string[];
  replacedItems: MealItem[];
}

async function findExistingMeal(
  writer: StoreWriter,
  profileId: string,
  time: MealTime,
): Promise<Meal | undefined> {
  const day = getDay(time.eatenAt);
  return findMealAt(await loadMeals(writer, { profileId, from: day, to: day }), time);
}

async function addPortion(
  writer: StoreWriter,
  entry: MealEntry,
  { profileId, factor }: Portion,
): Promise<Addition> {
  const { slot, eatenAt } = entry.time;
  const items = entry.items.map((item) => scaleItem(item, factor));
  const itemIds = items.map(({ id }) => id);
  const meal = await findExistingMeal(writer, profileId, entry.time);
  const [replacedItems, keptItems] = partition(meal?.items ?? [], ({ id }) => itemIds.includes(id));
  if (!meal || keptItems.length + items.length > MAX_MEAL_ITEM_COUNT) {
    const mealId = await writer.create('meal', { profileId, slot, eatenAt, items });
    return { mealId, itemIds, replacedItems: [] };
  }

  await writer.update('meal', meal.id, { items: [...keptItems, ...items] });
  return { mealId: meal.id, itemIds, replacedItems };
}

function addPortions(store: Store, entry: MealEntry): Promise<Addition[]> {
  return store.write(async (writer) => {
    const additions = [];
    for (const portion of entry.portions) additions.push(await addPortion(writer, entry, portion));
    return additions;
  });
}

/** Adds copies of the items to each person's meal at that time, which is created if need be. */
export function logItems({ store, generateId }: Services, entry: MealEntry): Promise<Addition[]> {
  const items = entry.items.map((item) => ({ ...item, id: generateId() }));
  return addPortions(store, { ...entry, items });
}

/** The items keep their ids, so sharing a meal again replaces a portion and never doubles it. */
export function shareMeal(
  { store }: Services,
  { meal, portions }: { meal: Meal; portions: Portion[] },
): Promise<Addition[]> {
  return addPortions(store, { time: meal, items: meal.items, portions });
}

export function undoAdditions({ store }: Services, additions: Addition[]): Promise<void> {
  return store.write(async (writer) => {
    for (const { mealId, itemIds, replacedItems } of additions) {
      const meal = await writer.find('meal', mealId);
      if (!meal) continue;
      const items = [...meal.items.filter(({ id }) => !itemIds.includes(id)), ...replacedItems];
      if (hasMealContent({ ...meal, items })) await writer.update('meal', mealId, { items });
      else await writer.delete('meal', [mealId]);
    }
  });
}

/** Returns the meal's id. A meal that has a photo keeps it, and the new photo starts another meal. */
export function logPhoto(
  { store }: Services,
  { profileId, time, photoPath }: { profileId: string; time: MealTime; photoPath: string },
): Promise<string> {
  return store.write(async (writer) => {
    const meal = await findExistingMeal(writer, profileId, time);
    if (!meal || meal.photoPath)
      return writer.create('meal', { ...time, profileId, photoPath, items: [] });
    await writer.update('meal', meal.id, { photoPath });
    return meal.id;
  });
}
