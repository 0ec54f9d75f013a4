import { differenceBy } from 'es-toolkit/array';
import { omit, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

/** The patch to save for a form. Saving every value would revert edits that synced in while it was open. */
export function pickChangedValues<Values extends object>(
  initialValues: Values,
  values: Partial<Values>,
): Partial<Values> {
  return pickBy(values, (value, name) => !isEqual(value, initialValues[name as keyof Values]));
}

/** Applies to `stored` only the values in which `edited` differs from `original`. */
export function mergeFields<Fields extends object>(
  original: Fields,
  edited: Partial<Fields>,
  stored: Fields,
): Fields {
  return { ...stored, ...pickChangedValues(original, edited) };
}

/** `mergeFields` for a map, from which `edited` removes a key by lacking it. */
export function mergeMaps<Value>(
  original: Record<string, Value>,
  edited: Record<string, Value>,
  stored: Record<string, Value>,
): Record<string, Value> {
  const removedKeys = Object.keys(original).filter((key) => !(key in edited));
  return omit(mergeFields(original, edited, stored), removedKeys);
}

/** `mergeFields` for each item, in the edited order. It keeps both sides' additions and removals. */
export function mergeItems<Item extends { id: string }>(
  original: Item[],
  edited: Item[],
  stored: Item[],
): Item[] {
  const editedItems = edited.flatMap((item) => {
    const originalItem = original.find(({ id }) => id === item.id);
    const storedItem = stored.find(({ id }) => id === item.id);
    if (!originalItem) return [item];
    return storedItem ? [mergeFields(originalItem, item, storedItem)] : [];
  });
  return [...editedItems, ...differenceBy(stored, original, ({ id }) => id)];
}
