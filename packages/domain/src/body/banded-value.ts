import { splitQuantity, toDisplayValue, type DisplayUnit, type QuantityPart } from '../units';
import type { Band } from './bands';

/**
 * As `splitQuantity`, but a value that would round up to the limit above it gets another decimal and
 * stays below that limit. Otherwise BMI 24.96 would read "25.0, normal".
 */
export function splitBandedValue(
  { value, band }: { value: number; band?: Band },
  unit: DisplayUnit,
): QuantityPart[] {
  const limit = band && { low: band.low, normal: band.high, high: undefined }[band.level];
  if (limit === undefined) return splitQuantity(value, unit);
  const displayedLimit = toDisplayValue(limit, unit);
  if (toDisplayValue(value, unit) < displayedLimit) return splitQuantity(value, unit);

  const decimals = unit.decimals + 1;
  const maxValue = (displayedLimit - 10 ** -decimals) * (unit.factor ?? 1);
  return splitQuantity(Math.min(value, maxValue), { ...unit, decimals });
}
