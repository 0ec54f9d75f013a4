import { z } from 'zod';
import { normalizeDigits } from '../units';

/** Wall-clock time as `HH:MM`. */
export const wallTimeSchema = z.iso.time({ precision: -1 });

const TYPED_TIME_PATTERN = /^(\d{1,2})(?:\s*[:.,h]?\s*(\d{2}))?\s*(?:([ap])\.?(?:m\.?)?)?$/;

/** Converts typed text such as `7:30 pm`, `19.30` or `0730` to `HH:MM`. */
export function parseWallTime(text: string): string | undefined {
  const [, hourText, minuteText = '00', meridiem] =
    TYPED_TIME_PATTERN.exec(normalizeDigits(text).trim().toLowerCase()) ?? [];
  const typedHour = Number(hourText);
  if (meridiem && (typedHour < 1 || typedHour > 12)) return undefined;
  const hour = meridiem ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0) : typedHour;
  return wallTimeSchema.safeParse(`${String(hour).padStart(2, '0')}:${minuteText}`).data;
}
