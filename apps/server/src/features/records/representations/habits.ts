import {
  computeHabitCount,
  DEFAULT_HABIT_ICON,
  getHabitCheckId,
  type Habit,
  type HabitCheck,
  habitSchema,
} from '@bht/domain/habits';
import { type Day, DAYS_PER_WEEK } from '@bht/domain/time';
import { idSchema } from '@bht/domain/validation';
import { sql } from 'kysely';
import { z } from 'zod';
import type { AccountScope } from '../../../database/account-scope';
import { ApiError } from '../../../http/api-error';
import type { Fields, Representations } from '../representation';
import { selectEntities, selectRows } from '../select-entities';

interface CheckTotal {
  habitId: string;
  checkCount: number;
  lastDoneOn: string;
}

const HABIT_ID = sql<string>`data ->> 'habitId'`;

/** Sunday is 0 in JavaScript and 7 in ISO 8601, so a request may use either. */
const requestWeekdaySchema = z
  .int()
  .min(0)
  .max(DAYS_PER_WEEK)
  .transform((weekday) => weekday || DAYS_PER_WEEK);

function selectCheckTotals(scope: AccountScope, habits: Habit[]): Promise<CheckTotal[]> {
  return selectRows(scope, 'habitCheck', {})
    .where(
      HABIT_ID,
      'in',
      habits.map(({ id }) => id),
    )
    .where(sql`data ->> 'done'`, '=', 'true')
    .select([
      HABIT_ID.as('habitId'),
      sql<number>`count(*)::int`.as('checkCount'),
      sql<string>`max(data ->> 'date')`.as('lastDoneOn'),
    ])
    .groupBy(HABIT_ID)
    .execute();
}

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
  { count, ...fields }: Fields,
  current: Habit | undefined,
): Promise<Fields> {
  if (typeof count !== 'number') return fields;
  const [total] = current ? await selectCheckTotals(scope, [current]) : [];
  const checkCount = total?.checkCount ?? 0;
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
      reminderDays: z.array(requestWeekdaySchema).max(DAYS_PER_WEEK),
    },
    prepareWrite: prepareHabit,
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
