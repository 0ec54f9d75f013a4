import type { Subject } from '../profiles';
import { joinParts } from '../units';
import { splitBandedValue } from './banded-value';
import { classifyValue, type Band } from './bands';
import { mergeGirths, type Girths, type MeasureRecord } from './measure-record';

// WHO 2008.
const RATE_LIMITS = { male: { high: 0.9 }, female: { high: 0.85 } };
const RATE_UNIT = { symbol: '', decimals: 2 };

export interface AbdominalRate {
  value: number;
  /** Two decimals, or three where two would round an unflagged rate up to the limit. */
  text: string;
  /** Absent for a child, and when sex is unknown. */
  band?: Band & { high: number };
}

/** The waist or hip of `record`, completed from those `records` that share its profile and day. */
export function getRateGirths(record: MeasureRecord, records: MeasureRecord[]): Girths {
  if (!record.parts.waist && !record.parts.hip) return {};
  const sameDay = records.filter(
    ({ profileId, day }) => profileId === record.profileId && day === record.day,
  );
  return mergeGirths([...sameDay, record]);
}

export function computeAbdominalRate({ waist, hip }: Girths): number | undefined {
  return waist && hip && waist / hip;
}

export function assessAbdominalRate(
  girths: Girths,
  { category, sex }: Subject,
): AbdominalRate | undefined {
  const value = computeAbdominalRate(girths);
  if (!value || category === 'pet') return undefined;
  const limits = category === 'adult' && sex ? RATE_LIMITS[sex] : undefined;
  const band = limits && { ...limits, level: classifyValue(value, limits) };
  return { value, band, text: joinParts(splitBandedValue({ value, band }, RATE_UNIT)) };
}
