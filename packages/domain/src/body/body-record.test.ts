import { expect, test } from 'vitest';
import { isDuplicateReading } from '.';

const reading = {
  profileId: 'a',
  deviceId: 'd',
  measuredAt: '2026-05-02T07:10:00Z',
  weightKg: 64.2,
};

test.each([
  { change: { measuredAt: '2026-05-02T07:11:00Z' }, expected: true },
  { change: { measuredAt: '2026-05-02T07:11:01Z' }, expected: false },
  { change: { weightKg: 64.4 }, expected: true },
  { change: { weightKg: 64.45 }, expected: false },
  { change: { profileId: 'b' }, expected: false },
  { change: { deviceId: 'e' }, expected: false },
])('a second reading with $change is a duplicate: $expected', ({ change, expected }) => {
  expect(isDuplicateReading(reading, { ...reading, ...change })).toBe(expected);
});
