import { hasMealContent, type Meal, type MealItem } from '@bht/domain/diet';
import { sortBy, unionBy } from 'es-toolkit/array';
import type { Services, StoreWriter } from '../../../data';

/** An undefined value clears its field. */
export type MealPatch = Partial<Pick<Meal, 'slot' | 'eatenAt' | 'items' | 'photoPath' | 'satiety'>>;

/** Null if the meal no longer exists. */
export type MealEditResult = { previous: Meal; isEmpty: boolean } | null;

/** An emptied meal is hidden and not deleted: a delete would outrank food that another phone adds. */
async function writeMealPatch(
  writer: StoreWriter,
  mealId: string,
  getPatch: (meal: Meal) => MealPatch,
): Promise<MealEditResult> {
  const previous = await writer.find('meal', mealId);
  if (!previous) return null;
  const patch = getPatch(previous);
  await writer.update('meal', mealId, patch);
  return { previous, isEmpty: !hasMealContent({ ...previous, ...patch }) };
}

export function updateMeal(
  { store }: Services,
  { mealId, patch }: { mealId: string; patch: MealPatch },
): Promise<MealEditResult> {
  return store.write((writer) => writeMealPatch(writer, mealId, () => patch));
}

export function updateItem(
  { store }: Services,
  { mealId, itemId, patch }: { mealId: string; itemId: string; patch: Partial<MealItem> },
): Promise<MealEditResult> {
  return store.write((writer) =>
    writeMealPatch(writer, mealId, ({ items }) => ({
      items: items.map((item) => (item.id === itemId ? { ...item, ...patch } : item)),
    })),
  );
}

export function removeItem(
  { store }: Services,
  { mealId, item }: { mealId: string; item: MealItem },
): Promise<MealEditResult> {
  return store.write((writer) =>
    writeMealPatch(writer, mealId, ({ items }) => ({
      items: items.filter(({ id }) => id !== item.id),
    })),
  );
}

/** Brings back the items and photo that were removed from `previous`, and keeps later edits. */
export function restoreMealContent({ store }: Services, previous: Meal): Promise<void> {
  const getPreviousIndex = ({ id }: MealItem): number => {
    const index = previous.items.findIndex((item) => item.id === id);
    return index === -1 ? Infinity : index;
  };
  return store.write(async (writer) => {
    const current = (await writer.find('meal', previous.id)) ?? previous;
    const items = sortBy(
      unionBy(current.items, previous.items, ({ id }) => id),
      [getPreviousIndex],
    );
    await writer.upsert('meal', [
      { ...current, items, photoPath: current.photoPath ?? previous.photoPath },
    ]);
  });
}
