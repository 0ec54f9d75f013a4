import { afterEach, expect, test, vi } from 'vitest';
import { getReminderDay } from '.';

afterEach(() => vi.unstubAllEnvs());

test('an alarm that fires after midnight is for the day before', () => {
  vi.stubEnv('TZ', 'America/New_York');
  const deliveredAtMs = Date.parse('2026-05-16T00:10:00-04:00');
  expect(getReminderDay({ repeat: 'daily', time: '23:50' }, deliveredAtMs)).toBe('2026-05-15');
});

test.each(['Europe/London', 'America/Los_Angeles'])(
  'a reminder delivered in New York keeps its day in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const deliveredAtMs = Date.parse('2026-05-15T21:00:00-04:00');
    expect(getReminderDay({ repeat: 'daily', time: '21:00' }, deliveredAtMs)).toBe('2026-05-15');
  },
);
