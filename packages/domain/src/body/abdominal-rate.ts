import type { Subject } from '../profiles';
import { mergeGirths, type Girths, type MeasureRecord } from './measure-record';

// WHO 2008, in hundredths.
const HIGH_FROM_PCT = { male: 90, female: 85 };

export interface AbdominalRate {
  value: number;
  /** Two decimals, or three where two would round an unflagged rate up to the limit. */
  text: string;
  /** Absent for a child, and when sex is unknown. */
  band?: { level: 'normal' | 'high'; high: number };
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
  { waist, hip }: Girths,
  { category, sex }: Subject,
): AbdominalRate | undefined {
  if (!waist || !hip || category === 'pet') return undefined;
  const value = waist / hip;
  if (category === 'child' || !sex) return { value, text: value.toFixed(2) };

  const high = HIGH_FROM_PCT[sex] / 100;
  // Whole millimetres, because 84.6 / 94 is below 0.9 in floating point.
  const isHigh = Math.round(waist * 10) * 100 >= Math.round(hip * 10) * HIGH_FROM_PCT[sex];
  const roundsUpToLimit = !isHigh && value.toFixed(2) === high.toFixed(2);
  return {
    value,
    text: roundsUpToLimit ? Math.min(value, high - 0.001).toFixed(3) : value.toFixed(2),
    band: { level: isHigh ? 'high' : 'normal', high },
  };
}
