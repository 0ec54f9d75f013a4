import { daySchema, getDay, MS_PER_DAY, parseWallTime, type Day, type Timestamp } from '../../time';

export type DateOrder = 'day-first' | 'month-first';

export interface DateTime {
  day: Day;
  /** `HH:MM:SS`. */
  time?: string;
  /** Minutes east of UTC, if the text states them. */
  offsetMinutes?: number;
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const TWO_DIGIT_YEAR_PIVOT = 70;
const FILLER_WORD_PATTERN = /^((mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?|at|of|)$/;
const TIME_PATTERN =
  /\b(\d{1,2}:\d{2})(?::([0-5]\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\b\.?)?\s*((?:utc|gmt)?[+-]\d{2}(?::?\d{2})?$|(?:z|utc|gmt)$)?/;
const YEAR_LAST_PATTERN = /(?:^|\s)(\d{1,2})[./-] ?(\d{1,2})[./-] ?\d{2}/;

/** The UTC date and time at `epochMs`. */
export function toDateTime(epochMs: number): Required<Omit<DateTime, 'offsetMinutes'>> {
  const timestamp = new Date(epochMs).toISOString() as Timestamp;
  return { day: getDay(timestamp), time: timestamp.slice(11, 19) };
}

/** Reads `Z`, `+01:00` or `UTC-0300` as minutes east of UTC. */
export function readUtcOffset(text: string): number | undefined {
  if (/^(z|utc|gmt)$/i.test(text)) return 0;
  const [, sign, hours, minutes = '0'] = /([+-])([01]\d):?([0-5]\d)?$/.exec(text) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) : undefined;
}

/** Reads a time of day as `HH:MM:SS`. */
export function readTime(text: string): string | undefined {
  const [, clock = text, seconds = '00', meridiem = ''] =
    TIME_PATTERN.exec(text.toLowerCase()) ?? [];
  const wallTime = parseWallTime(clock + meridiem);
  return wallTime && `${wallTime}:${seconds}`;
}

/** The order that `text` proves by a number above 12, if it has one. */
export function detectDateOrder(text: string): DateOrder | undefined {
  const [, first, second] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (Number(first) > 12) return Number(second) > 12 ? undefined : 'day-first';
  return Number(second) > 12 ? 'month-first' : undefined;
}

function buildDay(year: string, month: string, dayOfMonth: string): Day | undefined {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  return daySchema.safeParse(`${fullYear}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`)
    .data;
}

function readDay(text: string, getDateOrder: () => DateOrder): Day | undefined {
  const words = text
    .replace(/^(\d{4})(\d{2})(\d{2})\b/, '$1 $2 $3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .split(/[\s,./-]+/)
    .filter((word) => !FILLER_WORD_PATTERN.test(word));
  if (words.length !== 3) return undefined;

  const monthName = words.find((word) => /\D/.test(word));
  const [first = '', second = '', third = ''] = words.filter((word) => word !== monthName);
  if (monthName) {
    if (monthName.length < 3) return undefined;
    const month = String(MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1);
    return first.length === 4 ? buildDay(first, month, second) : buildDay(second, month, first);
  }
  if (first.length === 4) return buildDay(first, second, third);
  return Number(first) === Number(second) || getDateOrder() === 'day-first'
    ? buildDay(third, second, first)
    : buildDay(third, first, second);
}

/** Unix seconds or milliseconds, or a spreadsheet's serial day number. */
function readNumericDate(text: string): DateTime | undefined {
  if (/^\d{10}(\d{3})?$/.test(text))
    return { ...toDateTime(Number(text.padEnd(13, '0'))), offsetMinutes: 0 };
  if (!/^[2-6]\d{4}([.,]\d+)?$/.test(text)) return undefined;
  const serial = Number(text.replace(',', '.'));
  const elapsedSec = Math.round((serial * MS_PER_DAY) / 1000);
  const { day, time } = toDateTime(SPREADSHEET_EPOCH_MS + elapsedSec * 1000);
  return Number.isInteger(serial) ? { day } : { day, time };
}

/** `getDateOrder` is called only for a numeric date that ends in its year. */
export function readDateTime(text: string, getDateOrder: () => DateOrder): DateTime | undefined {
  const numericDate = readNumericDate(text);
  if (numericDate) return numericDate;

  const normalized = text.toLowerCase().replace(/(\d)t(\d)/, '$1 $2');
  const [timeText = '', , , , offsetText = ''] = TIME_PATTERN.exec(normalized) ?? [];
  const day = readDay(normalized.replace(timeText, ''), getDateOrder);
  if (!day) return undefined;
  if (timeText === '') return { day };
  const time = readTime(timeText);
  return time ? { day, time, offsetMinutes: readUtcOffset(offsetText) } : undefined;
}
