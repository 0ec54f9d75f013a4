import { sortBy } from 'es-toolkit/array';
import type { Profile } from '../profiles';
import { getDay, getIsoWeekday, getWallTime, type Timestamp } from '../time';
import type { Habit } from './habit';
import {
  groupHabits,
  listHabitsOn,
  planRepeating,
  planSkippingToday,
  type PlannedReminder,
  type RemindedHabit,
  type ReminderGroup,
} from './reminder-group';

/** iOS keeps 64 pending requests and silently drops the rest. */
export const MAX_REMINDER_REQUESTS = 60;

/** How far ahead the weekday of a skipped reminder is covered. Spare requests extend it to `max`. */
const SKIP_WEEK_COUNT = { min: 6, max: 12 };

export interface ReminderInput {
  profiles: Profile[];
  habits: Habit[];
  /** The habits that are checked on the day of `now`. */
  doneHabitIds: string[];
  now: Timestamp;
}

export interface ReminderPlan {
  reminders: PlannedReminder[];
  /** Habits that get no reminder, for lack of requests. */
  overflowHabits: RemindedHabit[];
  /** Habits that are done but still ring today, for lack of requests. */
  unskippedHabits: RemindedHabit[];
}

interface Allocation {
  accepted: ReminderGroup[];
  rejected: ReminderGroup[];
  spareCount: number;
}

function listRemindedHabits({ profiles, habits, doneHabitIds }: ReminderInput): RemindedHabit[] {
  return habits.flatMap((habit) => {
    const { id, reminderTime, paused } = habit;
    const profile = profiles.find((candidate) => candidate.id === habit.profileId);
    if (!profile || profile.archived || profile.type === 'pet') return [];
    if (paused || reminderTime === undefined) return [];
    return {
      ...habit,
      reminderTime,
      profileName: profile.name,
      isDoneToday: doneHabitIds.includes(id),
    };
  });
}

/** Accepts the cheapest groups first, so that `capacity` serves as many as possible. */
function allocateRequests(
  groups: ReminderGroup[],
  capacity: number,
  getCost: (group: ReminderGroup) => number,
): Allocation {
  const allocation: Allocation = { accepted: [], rejected: [], spareCount: capacity };
  const costs = groups.map((group) => ({ group, cost: getCost(group), time: group.time }));
  for (const { group, cost } of sortBy(costs, ['cost', 'time'])) {
    if (cost <= allocation.spareCount) {
      allocation.accepted.push(group);
      allocation.spareCount -= cost;
    } else {
      allocation.rejected.push(group);
    }
  }
  return allocation;
}

/** Each person gets their own notifications, unless those would not fit. */
function chooseGroups(habits: RemindedHabit[]): ReminderGroup[] {
  const profileGroups = groupHabits(habits, 'profile');
  const requestCount = profileGroups.flatMap(planRepeating).length;
  return requestCount <= MAX_REMINDER_REQUESTS ? profileGroups : groupHabits(habits, 'account');
}

/** Requests go first to keeping every habit ringing, and only then to skipping a checked day. */
export function planReminders(input: ReminderInput): ReminderPlan {
  const today = getDay(input.now);
  const listSkippableHabits = (group: ReminderGroup): RemindedHabit[] =>
    group.time > getWallTime(input.now)
      ? listHabitsOn(group, getIsoWeekday(today)).filter(({ isDoneToday }) => isDoneToday)
      : [];

  const repeats = allocateRequests(
    chooseGroups(listRemindedHabits(input)),
    MAX_REMINDER_REQUESTS,
    (group) => planRepeating(group).length,
  );
  const skips = allocateRequests(
    repeats.accepted.filter((group) => listSkippableHabits(group).length > 0),
    repeats.spareCount,
    (group) =>
      planSkippingToday(group, today, SKIP_WEEK_COUNT.min).length - planRepeating(group).length,
  );
  const extraWeekCount = Math.floor(skips.spareCount / Math.max(skips.accepted.length, 1));
  const weekCount = Math.min(SKIP_WEEK_COUNT.min + extraWeekCount, SKIP_WEEK_COUNT.max);

  return {
    reminders: repeats.accepted.flatMap((group) =>
      skips.accepted.includes(group)
        ? planSkippingToday(group, today, weekCount)
        : planRepeating(group),
    ),
    overflowHabits: repeats.rejected.flatMap(({ habits }) => habits),
    unskippedHabits: skips.rejected.flatMap(listSkippableHabits),
  };
}
