import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { isScheduledOn, planReminders } from '.';
import { buildProfile } from '../../../../test/support/entities';
import { buildHabit } from '../../../../test/support/habit-entities';
import { addDays } from '../time';

const FRIDAY = '2026-05-15';
const IOS_REQUEST_LIMIT = 64;
const PROFILES = range(10).map((index) => buildProfile({ id: `profile-${index}` }));

const createHabit = (id, overrides) => buildHabit('profile-0', { id, ...overrides });
const formatMinute = (index) =>
  `${10 + Math.floor(index / 60)}:${String(index % 60).padStart(2, '0')}`;

function createPlan(habits, overrides) {
  return planReminders({
    profiles: PROFILES,
    habits,
    doneHabitIds: [],
    now: `${FRIDAY}T08:00:00.000-04:00`,
    ...overrides,
  });
}

/** Spreads `habitCount` habits over ten profiles. */
function createFamilyHabits(habitCount, getOverrides) {
  return range(habitCount).map((index) =>
    createHabit(`habit-${index}`, { profileId: `profile-${index % 10}`, ...getOverrides(index) }),
  );
}

function listRingingIds({ reminders }, dayOffset) {
  return reminders
    .filter(({ schedule }) => isScheduledOn(schedule, addDays(FRIDAY, dayOffset)))
    .flatMap(({ habits }) => habits.map(({ id }) => id));
}

const listSchedules = ({ reminders }) => reminders.map(({ schedule }) => schedule);

test.each([[[1, 2, 3, 4, 5, 6, 7]], [[]]])(
  'reminderDays %j take one daily request',
  (reminderDays) => {
    expect(listSchedules(createPlan([createHabit('water', { reminderDays })]))).toEqual([
      { repeat: 'daily', time: '15:00' },
    ]);
  },
);

test('a habit on some weekdays takes one weekly request for each', () => {
  expect(listSchedules(createPlan([createHabit('gym', { reminderDays: [1, 7] })]))).toEqual([
    { repeat: 'weekly', time: '15:00', isoWeekday: 1 },
    { repeat: 'weekly', time: '15:00', isoWeekday: 7 },
  ]);
});

test.each([
  ['a paused habit', { paused: true }, {}],
  ['a habit without a time', { reminderTime: undefined }, {}],
  ['an archived profile', {}, { profiles: [{ ...PROFILES[0], archived: true }] }],
  ['a deleted profile', {}, { profiles: [] }],
])('%s gets no reminder', (_description, habitOverrides, inputOverrides) => {
  expect(createPlan([createHabit('water', habitOverrides)], inputOverrides).reminders).toEqual([]);
});

test('habits at one time share a request within a profile only', () => {
  const plan = createPlan([
    createHabit('water'),
    createHabit('walk'),
    createHabit('read', { profileId: 'profile-1' }),
  ]);
  expect(plan.reminders.map(({ habits }) => habits.map(({ id }) => id))).toEqual([
    ['water', 'walk'],
    ['read'],
  ]);
});

describe('a habit that is checked today', () => {
  const doneHabitIds = ['water'];

  test('is left out of a shared reminder today', () => {
    const plan = createPlan([createHabit('water'), createHabit('walk')], { doneHabitIds });
    expect(listRingingIds(plan, 0)).toEqual(['walk']);
  });

  test('rings once on every later day for 12 weeks without a new plan', () => {
    const plan = createPlan([createHabit('water')], { doneHabitIds });
    expect(range(85).map((offset) => listRingingIds(plan, offset).length)).toEqual([
      0,
      ...Array(84).fill(1),
    ]);
  });

  test('keeps its daily request if the time has passed', () => {
    const plan = createPlan([createHabit('water', { reminderTime: '07:00' })], { doneHabitIds });
    expect(listSchedules(plan)).toEqual([{ repeat: 'daily', time: '07:00' }]);
  });
});

describe('ten profiles with five daily habits each, all checked and at distinct times', () => {
  const habits = createFamilyHabits(50, (index) => ({ reminderTime: formatMinute(index) }));
  const plan = createPlan(habits, { doneHabitIds: habits.map(({ id }) => id) });

  test('fit the iOS limit', () => {
    expect(plan.overflowHabits).toEqual([]);
    expect(plan.reminders.length).toBeLessThanOrEqual(IOS_REQUEST_LIMIT);
  });

  test('all keep ringing for six weeks', () => {
    expect(range(1, 43).map((offset) => listRingingIds(plan, offset).length)).toEqual(
      Array(42).fill(50),
    );
  });

  test('report the reminders that could not be skipped', () => {
    expect(plan.unskippedHabits.map(({ id }) => id)).toEqual(listRingingIds(plan, 0));
  });
});

test('profiles share requests when their own would not fit', () => {
  const plan = createPlan(
    createFamilyHabits(50, (index) => ({
      reminderDays: [1, 2, 3, 4, 5],
      reminderTime: formatMinute(Math.floor(index / 10)),
    })),
  );
  expect(plan.reminders).toHaveLength(25);
  expect(listRingingIds(plan, 0)).toHaveLength(50);
});

test('habits that do not fit are reported', () => {
  const habits = createFamilyHabits(63, (index) => ({ reminderTime: formatMinute(index) }));
  expect(createPlan(habits).overflowHabits.map(({ id }) => id)).toEqual([
    'habit-60',
    'habit-61',
    'habit-62',
  ]);
});

test('skipping never takes the plan over the iOS limit', () => {
  const requestCounts = range(1, 70).map((habitCount) => {
    const habits = createFamilyHabits(habitCount, (index) => ({
      reminderTime: formatMinute(index),
    }));
    return createPlan(habits, { doneHabitIds: habits.map(({ id }) => id) }).reminders.length;
  });
  expect(Math.max(...requestCounts)).toBeLessThanOrEqual(IOS_REQUEST_LIMIT);
});
