import type { MyMeal } from '@bht/domain/diet';
import type { Services } from '../../../data';

/** Creates a meal unless `id` is set. */
export function saveMyMeal(
  { store, generateId }: Services,
  { id = generateId(), ...fields }: Omit<MyMeal, 'id'> & { id?: string },
): Promise<void> {
  return store.write((writer) => writer.upsert('myMeal', [{ ...fields, id }]));
}
