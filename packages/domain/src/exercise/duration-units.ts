import { splitQuantity, type DisplayUnit, type QuantityPart } from '../units';
import type { ExerciseEntry } from './exercise-entry';
import { isDurationEstimated, SEC_PER_MINUTE, sumEntries } from './totals';

export const MINUTES_UNIT: DisplayUnit = { symbol: 'min', decimals: 0, factor: SEC_PER_MINUTE };
export const SECONDS_UNIT: DisplayUnit = { symbol: 's', decimals: 0 };

/** Seconds below one minute, so that a short hold never reads as "0 min". */
export function getDurationUnit(durationSec: number): DisplayUnit {
  return durationSec > 0 && durationSec < SEC_PER_MINUTE ? SECONDS_UNIT : MINUTES_UNIT;
}

/** The active time, marked "≈" if part of it is estimated from sets. */
export function splitActiveTime(entries: ExerciseEntry[]): QuantityPart[] {
  const { activeSec } = sumEntries(entries);
  const prefix = entries.some(isDurationEstimated) ? '≈' : '';
  return splitQuantity(activeSec, getDurationUnit(activeSec)).map(({ text, symbol }) => ({
    text: prefix + text,
    symbol,
  }));
}
