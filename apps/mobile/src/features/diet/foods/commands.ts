import { getBarcodeFoodId, type Food, type FoodFacts } from '@bht/domain/diet';
import type { Services } from '../../../data';
import { LocalFoodLookup } from '../lookup/local-food-lookup';

interface FoodDraft {
  /** Set when editing. */
  id?: string;
  facts: FoodFacts;
  source: Food['source'];
}

export function saveFood({ store, generateId }: Services, draft: FoodDraft): Promise<Food> {
  const { facts, source } = draft;
  const id = draft.id ?? (facts.barcode ? getBarcodeFoodId(facts.barcode) : generateId());
  return store.write(async (writer) => {
    const stored = await writer.find('food', id);
    // A search by name can find a product that is already saved, perhaps with corrections.
    if (stored && source === 'openFoodFacts' && draft.id === undefined) return stored;
    const food = { ...facts, id, source, favorite: stored?.favorite ?? false };
    await writer.upsert('food', [food]);
    return food;
  });
}

/** A bundled food gets a record under its own id, so two phones that mark it write the same one. */
export function setFavorite(
  { store }: Services,
  { food, favorite }: { food: Food; favorite: boolean },
): Promise<void> {
  return store.write((writer) =>
    food.source === 'database'
      ? writer.upsert('food', [{ ...food, favorite }])
      : writer.update('food', food.id, { favorite }),
  );
}

/** Reads the store and not the picker's cached foods, which can lag behind a food just saved. */
export async function findFoodByBarcode(
  { store, foodTable }: Services,
  barcode: string,
): Promise<Food | null> {
  const lookup = await LocalFoodLookup.create(foodTable, await store.list('food'));
  return lookup.byBarcode(barcode);
}
