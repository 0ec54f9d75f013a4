import { expect, test } from 'vitest';
import { getHeightCm, getSubject } from '.';

test.each([
  { type: 'self', birthDate: undefined, category: 'adult' },
  { type: 'child', birthDate: undefined, category: 'child' },
  { type: 'self', birthDate: '2010-01-01', category: 'child' },
  { type: 'child', birthDate: '2000-01-01', category: 'adult' },
  { type: 'pet', birthDate: '2000-01-01', category: 'pet' },
])('type $type born $birthDate has category $category', ({ category, ...profile }) => {
  expect(getSubject({ ...profile, heightsCm: {} }, '2026-05-02').category).toBe(category);
});

test.each([
  { day: '2024-01-01', heightCm: 110 },
  { day: '2025-12-31', heightCm: 110 },
  { day: '2026-01-01', heightCm: 117 },
])('a record on $day uses the height $heightCm', ({ day, heightCm }) => {
  expect(getHeightCm({ heightsCm: { '2026-01-01': 117, '2025-01-01': 110 } }, day)).toBe(heightCm);
});

test.each([
  { name: 'a height from age 12', heightsCm: { '2020-05-02': 150 }, expected: undefined },
  { name: 'a height from last month', heightsCm: { '2026-04-02': 178 }, expected: 178 },
  {
    name: 'a later adult height',
    heightsCm: { '2020-05-02': 150, '2027-05-02': 180 },
    expected: 180,
  },
])('on the 18th birthday, $name gives $expected', ({ heightsCm, expected }) => {
  const profile = { type: 'child', birthDate: '2008-05-02', heightsCm };
  expect(getSubject(profile, '2026-05-02').heightCm).toBe(expected);
});
