import { computeHabitCount, type Habit } from '@bht/domain/habits';
import type { Day, DayRange } from '@bht/domain/time';
import { groupBy } from 'es-toolkit/array';
import { sql, type NotNull } from 'kysely';
import type { StoreReader } from '../../data';

// Must match the predicate of the partial index `records_done`.
const IS_DONE = sql<boolean>`data ->> '$.done'`;

export interface DoneCheck {
  id: string;
  habitId: string;
  day: Day;
}

export interface HabitsDone {
  day: Day;
  habits: Habit[];
}

/** In ascending order of day. */
export function loadDoneChecks(
  store: StoreReader,
  habitIds: string[],
  range: DayRange,
): Promise<DoneCheck[]> {
  return store.db
    .selectFrom('records')
    .where('kind', '=', 'habitCheck')
    .where('lookup_key', 'in', habitIds)
    .where('day', '>=', range.from)
    .where('day', '<=', range.to)
    .where(IS_DONE)
    .select(['id', 'lookup_key as habitId', 'day'])
    .$narrowType<{ habitId: NotNull; day: NotNull }>()
    .orderBy('day')
    .execute();
}

export async function loadHabitCount(store: StoreReader, habit: Habit): Promise<number> {
  const { checkCount } = await store.db
    .selectFrom('records')
    .where('kind', '=', 'habitCheck')
    .where('lookup_key', '=', habit.id)
    .where(IS_DONE)
    .select(({ fn }) => fn.countAll<number>().as('checkCount'))
    .executeTakeFirstOrThrow();
  return computeHabitCount(habit, checkCount);
}

/** In ascending order. A day on which no habit was done is left out. */
export async function loadHabitsDone(
  store: StoreReader,
  profileId: string,
  range: DayRange,
): Promise<HabitsDone[]> {
  const habits = await store.list('habit', { profileId });
  const checks = await loadDoneChecks(
    store,
    habits.map(({ id }) => id),
    range,
  );
  return Object.entries(groupBy(checks, ({ day }): string => day)).map(([day, dayChecks]) => ({
    day: day as Day,
    habits: habits.filter(({ id }) => dayChecks.some(({ habitId }) => habitId === id)),
  }));
}
