import {
  computeHabitCount,
  DEFAULT_HABIT_ICON,
  getHabitCheckId,
  habitSchema,
  type Habit,
  type HabitCheck,
} from '@bht/domain/habits';
import { DAYS_PER_WEEK, daySchema, type Day } from '@bht/domain/time';
import { idSchema } from '@bht/domain/validation';
import { z } from 'zod';
import type { AccountScope } from '../../../database/account-scope';
import { ApiError } from '../../../http/api-error';
import { assertNotInFuture } from '../future-dates';
import type { Fields, Representations } from '../representation';
import { selectEntities } from '../select-entities';
import { deleteChecks, moveChecks, selectCheckTotals, writeDoneCheck } from './habit-checks';

/** Sunday is 0 in JavaScript and 7 in ISO 8601, so a request may use either. */
const requestWeekdaySchema = z
  .int()
  .min(0)
  .max(DAYS_PER_WEEK)
  .transform((weekday) => weekday || DAYS_PER_WEEK);

async function deriveProgress(scope: AccountScope, habits: Habit[]): Promise<Fields[]> {
  const totals = await selectCheckTotals(scope, habits);
  return habits.map((habit) => {
    const total = totals.find(({ habitId }) => habitId === habit.id);
    return {
      count: computeHabitCount(habit, total?.checkCount ?? 0),
      lastDoneOn: total?.lastDoneOn,
    };
  });
}

/** Stores the part of a requested `count` that the habit's checks do not account for. */
async function prepareHabit(
  scope: AccountScope,
  { count, lastDoneOn, ...fields }: Fields,
  current: Habit | undefined,
): Promise<Fields> {
  const [total] = current ? await selectCheckTotals(scope, [current]) : [];
  const addsCheck = typeof lastDoneOn === 'string' && lastDoneOn !== total?.lastDoneOn;
  assertNotInFuture({ lastDoneOn }, 'lastDoneOn');
  if (addsCheck && total && lastDoneOn < total.lastDoneOn) {
    const message = `lastDoneOn: Expected ${total.lastDoneOn}, the latest done check, or a later date`;
    throw new ApiError(400, 'invalid_request', message);
  }
  if (typeof count !== 'number') return fields;
  const checkCount = (total?.checkCount ?? 0) + (addsCheck ? 1 : 0);
  if (count < checkCount) {
    const message = `count: Expected at least ${checkCount}, the number of done checks`;
    throw new ApiError(400, 'invalid_request', message);
  }
  return { ...fields, initialCount: count - checkCount };
}

async function prepareCheck(
  scope: AccountScope,
  fields: Fields,
  current: HabitCheck | undefined,
): Promise<Fields> {
  const { habitId, date } = { ...current, ...fields } as HabitCheck;
  if (current && (habitId !== current.habitId || date !== current.date))
    throw new ApiError(400, 'invalid_request', 'habitId, date: Cannot be changed');

  const [habit] = await selectEntities(scope, 'habit', { ids: [habitId] });
  if (!habit) throw new ApiError(404, 'not_found', 'habitId: No such habit in this account');
  if (fields.profileId && fields.profileId !== habit.profileId)
    throw new ApiError(400, 'invalid_request', "profileId: Expected the habit's profileId");
  return { ...fields, profileId: habit.profileId };
}

export const HABITS_REPRESENTATIONS: Representations = {
  habit: {
    defaults: { icon: DEFAULT_HABIT_ICON, reminderDays: [], paused: false },
    inputShape: {
      count: habitSchema.shape.initialCount,
      lastDoneOn: daySchema.optional(),
      reminderDays: z.array(requestWeekdaySchema).max(DAYS_PER_WEEK),
    },
    prepareWrite: prepareHabit,
    async afterWrite(scope, habit, { profileId, lastDoneOn }) {
      if (profileId) await moveChecks(scope, habit);
      if (lastDoneOn) await writeDoneCheck(scope, habit, lastDoneOn as Day);
    },
    afterDelete: deleteChecks,
    derivedShape: { count: z.int(), lastDoneOn: z.iso.date().optional() },
    deriveFields: deriveProgress,
  },
  habitCheck: {
    defaults: { done: true },
    inputShape: { profileId: idSchema.optional() },
    deriveId: ({ habitId, date }) => getHabitCheckId(habitId as string, date as Day),
    prepareWrite: prepareCheck,
  },
};
