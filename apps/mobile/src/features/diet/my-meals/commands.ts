import type { MyMeal } from '@bht/domain/diet';
import { mergeFields, mergeItems } from '@bht/domain/edits';
import type { Services } from '../../../data';

/** Writes only what differs from `original`, so that what synced while the form was open is kept. */
export function saveMyMeal(
  { store }: Services,
  { original, edited }: { original: MyMeal; edited: Omit<MyMeal, 'id'> },
): Promise<void> {
  return store.write(async (writer) => {
    const stored = (await writer.find('myMeal', original.id)) ?? original;
    const items = mergeItems(original.items, edited.items, stored.items);
    await writer.upsert('myMeal', [{ ...mergeFields(original, edited, stored), items }]);
  });
}
