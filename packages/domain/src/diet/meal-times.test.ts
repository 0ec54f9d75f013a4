import { expect, test } from 'vitest';
import { getCurrentSlot, suggestMealTime } from '.';
import { buildMeal } from '../../../../test/support/diet-entities';
import { createTimestampAt, getWallTime, toEpochMs } from '../time';

const TODAY = '2026-05-15';
const getNowMs = (wallTime) => toEpochMs(createTimestampAt(TODAY, wallTime));
const buildLunch = (day, wallTime) => buildMeal({ eatenAt: createTimestampAt(day, wallTime) });

test.each([
  ['02:00', 'snack'],
  ['07:30', 'breakfast'],
  ['11:00', 'lunch'],
  ['16:00', 'snack'],
  ['18:45', 'dinner'],
  ['23:00', 'snack'],
])('the slot at %s is %s', (wallTime, expectedSlot) => {
  expect(getCurrentSlot(getNowMs(wallTime))).toBe(expectedSlot);
});

test.each([
  { rule: 'the current slot is eaten now', now: '13:20', expectedTime: '13:20' },
  { rule: 'a later slot is never in the future', now: '09:00', expectedTime: '09:00' },
  { rule: 'an earlier slot takes its default time', now: '20:00', expectedTime: '12:30' },
  {
    rule: 'an earlier slot takes its usual time',
    now: '20:00',
    meals: [buildLunch('2026-05-14', '13:45')],
    expectedTime: '13:40',
  },
  {
    rule: 'a slot with a meal takes that time',
    now: '14:30',
    meals: [buildLunch(TODAY, '12:05')],
    expectedTime: '12:05',
  },
  { rule: 'a snack is eaten now', slot: 'snack', now: '20:00', expectedTime: '20:00' },
  {
    rule: 'an earlier day ignores the clock',
    day: '2026-05-10',
    now: '09:00',
    expectedTime: '12:30',
  },
])('$rule', ({ meals = [], day = TODAY, slot = 'lunch', now, expectedTime }) => {
  const { eatenAt } = suggestMealTime(meals, { day, slot, nowMs: getNowMs(now) });
  expect(getWallTime(eatenAt)).toBe(expectedTime);
});
