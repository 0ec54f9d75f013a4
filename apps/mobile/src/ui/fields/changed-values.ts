import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

/** The patch to save for a form. Saving every value would revert edits that synced in while it was open. */
export function pickChangedValues<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  return pickBy(values, (value, name) => !isEqual(value, initialValues[name as keyof Values]));
}
