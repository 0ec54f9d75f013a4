import { getBarcodeFoodId, type Food, type FoodFacts } from '@bht/domain/diet';
import type { Services } from '../../../data';
import { writeRecordEdit, type RecordEdit } from '../../../data/store/record-edits';
import { LocalFoodLookup } from '../lookup/local-food-lookup';

/** A product with a barcode has a derived id, so saving it on two phones gives one food. */
export function createFood(
  { store, generateId }: Services,
  { facts, source }: { facts: FoodFacts; source: Food['source'] },
): Promise<Food> {
  const id = facts.barcode ? getBarcodeFoodId(facts.barcode) : generateId();
  return store.write(async (writer) => {
    const stored = await writer.find('food', id);
    // A search by name can find a product that is already saved, perhaps with corrections.
    if (stored && source === 'openFoodFacts') return stored;
    const food = { ...facts, id, source, favorite: stored?.favorite ?? false };
    await writer.upsert('food', [food]);
    return food;
  });
}

export function editFood({ store }: Services, edit: RecordEdit<'food'>): Promise<Food> {
  return store.write(async (writer) => {
    await writeRecordEdit(writer, 'food', edit);
    return (await writer.find('food', edit.original.id)) ?? edit.original;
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
