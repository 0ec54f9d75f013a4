import { toGrams } from '../units';
import { isInRange, WEIGHT_RANGE_KG } from '../validation';

/** The weight of a baby or pet in someone's arms. Undefined if it is outside `WEIGHT_RANGE_KG`. */
export function computeHeldWeightKg(weights: {
  togetherKg: number;
  aloneKg: number;
}): number | undefined {
  const heldKg = (toGrams(weights.togetherKg) - toGrams(weights.aloneKg)) / 1000;
  return isInRange(heldKg, WEIGHT_RANGE_KG) ? heldKg : undefined;
}
