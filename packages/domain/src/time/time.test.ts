import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  changeTimestamp,
  createTimestamp,
  createTimestampAt,
  daySchema,
  getAgeYears,
  getDay,
  getWallTime,
  getWeekRange,
  toEpochMs,
} from '.';

afterEach(() => vi.unstubAllEnvs());

test('an evening record in New York belongs to its local day, not the UTC day', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(getDay(createTimestamp(Date.parse('2027-01-15T00:30:00Z')))).toBe('2027-01-14');
});

test('a time-zone change moves neither the day nor the wall time', () => {
  vi.stubEnv('TZ', 'America/New_York');
  const dinner = createTimestampAt('2027-01-14', '20:00');
  vi.stubEnv('TZ', 'Europe/London');
  expect([getDay(dinner), getWallTime(dinner)]).toEqual(['2027-01-14', '20:00']);
});

test('a timestamp preserves the instant in a half-hour time zone', () => {
  vi.stubEnv('TZ', 'America/St_Johns');
  expect(toEpochMs(createTimestamp(1_800_000_000_123))).toBe(1_800_000_000_123);
});

test('day arithmetic ignores daylight saving', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(addDays('2026-03-07', 2)).toBe('2026-03-09');
});

test('a week spans New Year', () => {
  expect(getWeekRange('2026-01-04')).toEqual({ from: '2025-12-29', to: '2026-01-04' });
});

test.each(['2026-13-45', '2026-02-30', '2026-5-2'])('%s is not a day', (text) => {
  expect(daySchema.safeParse(text).success).toBe(false);
});

test.each([
  { day: '2026-05-01', ageYears: 17 },
  { day: '2026-05-02', ageYears: 18 },
])('someone born on 2008-05-02 is $ageYears on $day', ({ day, ageYears }) => {
  expect(getAgeYears('2008-05-02', day)).toBe(ageYears);
});

test('a time corrected after a trip stays in the time zone of its record', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(changeTimestamp('2027-01-14T20:00:00+09:00', '2027-01-14', '19:30')).toBe(
    '2027-01-14T19:30:00.000+09:00',
  );
});

test('a time moved across a daylight-saving change takes the new offset', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(changeTimestamp('2027-03-14T01:00:00-05:00', '2027-03-14', '08:00')).toBe(
    '2027-03-14T08:00:00.000-04:00',
  );
});
