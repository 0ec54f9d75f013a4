import { groupBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { addDays, DAYS_PER_WEEK, getIsoWeekday, type Day } from '../time';
import { includesWeekday, ISO_WEEKDAYS, type Habit } from './habit';
import type { ReminderSchedule } from './reminder-schedule';

export interface RemindedHabit extends Habit {
  reminderTime: string;
  profileName: string;
  isDoneToday: boolean;
}

/** One pending notification request. */
export interface PlannedReminder {
  /** Stable across plans, so that scheduling it again replaces the earlier request. */
  id: string;
  schedule: ReminderSchedule;
  habits: RemindedHabit[];
}

/** Habits that share their notifications. */
export interface ReminderGroup {
  key: string;
  time: string;
  habits: RemindedHabit[];
}

function isDaily(habit: Habit): boolean {
  return ISO_WEEKDAYS.every((isoWeekday) => includesWeekday(habit, isoWeekday));
}

/** Daily habits are grouped apart from the others, because they need one request instead of seven. */
export function groupHabits(
  habits: RemindedHabit[],
  scope: 'profile' | 'account',
): ReminderGroup[] {
  const getGroupKey = (habit: RemindedHabit): string =>
    [
      scope === 'profile' ? habit.profileId : scope,
      habit.reminderTime,
      isDaily(habit) ? 'daily' : 'weekly',
    ].join('/');
  return Object.entries(groupBy(habits, getGroupKey)).flatMap(([key, members]) =>
    members[0] ? { key, time: members[0].reminderTime, habits: members } : [],
  );
}

export function listHabitsOn({ habits }: ReminderGroup, isoWeekday: number): RemindedHabit[] {
  return habits.filter((habit) => includesWeekday(habit, isoWeekday));
}

function planWeekly(group: ReminderGroup, isoWeekdays: readonly number[]): PlannedReminder[] {
  return isoWeekdays
    .map((isoWeekday): PlannedReminder => ({
      id: `${group.key}/${isoWeekday}`,
      schedule: { repeat: 'weekly', time: group.time, isoWeekday },
      habits: listHabitsOn(group, isoWeekday),
    }))
    .filter(({ habits }) => habits.length > 0);
}

/** The fewest requests that cover `group`. They repeat without the app being opened. */
export function planRepeating(group: ReminderGroup): PlannedReminder[] {
  const { key, time, habits } = group;
  return habits.every(isDaily)
    ? [{ id: key, schedule: { repeat: 'daily', time }, habits }]
    : planWeekly(group, ISO_WEEKDAYS);
}

/**
 * Leaves the habits that are done out of today's notification. A repeating request cannot skip an
 * occurrence, so today's weekday gets a single request for each of the next `weekCount` weeks.
 */
export function planSkippingToday(
  group: ReminderGroup,
  today: Day,
  weekCount: number,
): PlannedReminder[] {
  const todayWeekday = getIsoWeekday(today);
  const dueHabits = listHabitsOn(group, todayWeekday);
  const remainingHabits = dueHabits.filter(({ isDoneToday }) => !isDoneToday);
  const planOnce = (day: Day, habits: RemindedHabit[]): PlannedReminder => ({
    id: `${group.key}/${day}`,
    schedule: { repeat: 'once', time: group.time, day },
    habits,
  });
  return [
    ...(remainingHabits.length > 0 ? [planOnce(today, remainingHabits)] : []),
    ...planWeekly(
      group,
      ISO_WEEKDAYS.filter((isoWeekday) => isoWeekday !== todayWeekday),
    ),
    ...range(1, weekCount + 1).map((week) =>
      planOnce(addDays(today, week * DAYS_PER_WEEK), dueHabits),
    ),
  ];
}
