import { getDisplayUnits } from '@bht/domain/profiles';
import type { DisplayUnit } from '@bht/domain/units';
import { useSettings } from '../../../data';

/** Grams or ounces. */
export function useFoodUnit(): DisplayUnit {
  return getDisplayUnits(useSettings()).food;
}
