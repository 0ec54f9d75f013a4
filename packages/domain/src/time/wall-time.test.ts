import { expect, test } from 'vitest';
import { parseWallTime } from '.';

test.each([
  ['7:30 pm', '19:30'],
  ['19.30', '19:30'],
  ['0730', '07:30'],
  ['7 30', '07:30'],
  ['١٩:٣٠', '19:30'],
  ['730', '07:30'],
  ['12 AM', '00:00'],
  ['12:05 p.m.', '12:05'],
  ['24:00', undefined],
  ['13 pm', undefined],
  ['7:75', undefined],
  ['', undefined],
])('"%s" parses as %s', (text, expected) => {
  expect(parseWallTime(text)).toBe(expected);
});
