import { round } from 'es-toolkit/math';
import type { NumberRange } from '../validation';

export const KG_PER_LB = 0.45359237;
export const CM_PER_INCH = 2.54;
export const KJ_PER_KCAL = 4.184;

/** Describes how a stored metric value is displayed and typed. */
export interface DisplayUnit {
  symbol: string;
  decimals: number;
  /** Stored units per displayed unit. Defaults to 1. */
  factor?: number;
  /** The larger part of a compound unit: stones before pounds, feet before inches. */
  major?: { symbol: string; size: number };
}

export const WEIGHT_UNITS = {
  kg: { symbol: 'kg', decimals: 1 },
  lb: { symbol: 'lb', decimals: 1, factor: KG_PER_LB },
  st: { symbol: 'lb', decimals: 1, factor: KG_PER_LB, major: { symbol: 'st', size: 14 } },
} satisfies Record<string, DisplayUnit>;

export const LENGTH_UNITS = {
  cm: { symbol: 'cm', decimals: 1 },
  in: { symbol: 'in', decimals: 1, factor: CM_PER_INCH, major: { symbol: 'ft', size: 12 } },
} satisfies Record<string, DisplayUnit>;

export const FOOD_UNITS = {
  g: { symbol: 'g', decimals: 0 },
  oz: { symbol: 'oz', decimals: 1, factor: (KG_PER_LB * 1000) / 16 },
} satisfies Record<string, DisplayUnit>;

export const KCAL_UNIT: DisplayUnit = { symbol: 'kcal', decimals: 0 };

export interface QuantityPart {
  text: string;
  symbol: string;
}

/** Thresholds are compared in whole grams, because 66.4 - 66.1 exceeds 0.3 in floating point. */
export function toGrams(weightKg: number): number {
  return Math.round(weightKg * 1000);
}

/** Drops the stones or feet, for differences, girths, loads and chart axes. */
export function toSimpleUnit({ major: _major, ...unit }: DisplayUnit): DisplayUnit {
  return unit;
}

export function toDisplayValue(value: number, unit: DisplayUnit): number {
  // toPrecision removes binary error, so 70.85 rounds up and not down.
  const scale = 10 ** unit.decimals;
  const stepCount = Number(((Math.abs(value) / (unit.factor ?? 1)) * scale).toPrecision(12));
  return (Math.sign(value) * Math.round(stepCount)) / scale;
}

/** Returns one part, or two for a compound unit. */
export function splitQuantity(value: number, unit: DisplayUnit): QuantityPart[] {
  const { symbol, decimals, major } = unit;
  const displayed = toDisplayValue(value, unit);
  if (!major) return [{ text: displayed.toFixed(decimals), symbol }];
  return [
    { text: String(Math.floor(displayed / major.size)), symbol: major.symbol },
    { text: (displayed % major.size).toFixed(decimals), symbol },
  ];
}

/** A signed difference, without stones or feet. One that rounds to zero has no sign. */
export function splitDifference(difference: number, unit: DisplayUnit): QuantityPart[] {
  const magnitude = toDisplayValue(Math.abs(difference), unit);
  const sign = difference < 0 ? '−' : '+';
  return [
    { text: (magnitude > 0 ? sign : '') + magnitude.toFixed(unit.decimals), symbol: unit.symbol },
  ];
}

export function joinParts(parts: QuantityPart[]): string {
  return parts.map(({ text, symbol }) => `${text} ${symbol}`.trim()).join(' ');
}

export function formatQuantity(value: number, unit: DisplayUnit): string {
  return joinParts(splitQuantity(value, unit));
}

export function formatDifference(difference: number, unit: DisplayUnit): string {
  return joinParts(splitDifference(difference, unit));
}

/** Rounds each limit inwards, so that typing a displayed limit is always accepted. */
export function formatRangeLimits(
  range: NumberRange,
  unit: DisplayUnit,
): { min: string; max: string } {
  const step = (unit.factor ?? 1) / 10 ** unit.decimals;
  const formatSteps = (stepCount: number): string =>
    formatQuantity(stepCount * step, unit).replace(/\.0+\b/, '');
  return {
    min: formatSteps(Math.ceil(round(range.min / step, 6))),
    max: formatSteps(Math.floor(round(range.max / step, 6))),
  };
}
