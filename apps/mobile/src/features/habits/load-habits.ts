import { computeHabitCount, type Habit } from '@bht/domain/habits';
import { decodeEntity, type RecordData } from '@bht/domain/sync';
import type { Day, DayRange } from '@bht/domain/time';
import { groupBy, sortBy } from 'es-toolkit/array';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { RecordFilter, StoreReader } from '../../data';
import type { Tables } from '../../data/database/schema';

// Must match the predicate of the partial index `records_done`.
const DONE_CHECKS = sql`records as checks
  where checks.kind = 'habitCheck' and checks.lookup_key = records.id and checks.data ->> '$.done'`;

export interface HabitDays {
  habit: Habit;
  /** Within the queried range, in ascending order. */
  doneDays: Day[];
}

export interface HabitProgress extends HabitDays {
  count: number;
}

export interface HabitsDone {
  day: Day;
  habits: Habit[];
}

interface HabitRow {
  id: string;
  data: string;
  doneDays: string;
}

function selectHabitRows(
  store: StoreReader,
  filter: RecordFilter,
  { from, to }: DayRange,
): SelectQueryBuilder<Tables, 'records', HabitRow> {
  const doneDays = sql<string>`(select json_group_array(checks.day order by checks.day)
    from ${DONE_CHECKS} and checks.day between ${from} and ${to})`;
  return store
    .selectRows('habit', filter)
    .select(['id', 'data', doneDays.as('doneDays')])
    .$narrowType<{ data: NotNull }>()
    .orderBy('id');
}

function parseHabitRow({ id, data, doneDays }: HabitRow): HabitDays {
  return {
    habit: decodeEntity('habit', id, JSON.parse(data) as RecordData),
    doneDays: JSON.parse(doneDays) as Day[],
  };
}

/** The habits that match `filter`, in order of creation. */
export async function loadHabitDays(
  store: StoreReader,
  filter: RecordFilter,
  range: DayRange,
): Promise<HabitDays[]> {
  return (await selectHabitRows(store, filter, range).execute()).map(parseHabitRow);
}

/** `loadHabitDays` with each habit's count, in the same statement. */
export async function loadHabitProgress(
  store: StoreReader,
  filter: RecordFilter,
  range: DayRange,
): Promise<HabitProgress[]> {
  const rows = await selectHabitRows(store, filter, range)
    .select(sql<number>`(select count(*) from ${DONE_CHECKS})`.as('checkCount'))
    .execute();
  return rows.map((row) => {
    const { habit, doneDays } = parseHabitRow(row);
    return { habit, doneDays, count: computeHabitCount(habit, row.checkCount) };
  });
}

/** In ascending order. A day on which no habit was done is left out. */
export async function loadHabitsDone(
  store: StoreReader,
  profileId: string,
  range: DayRange,
): Promise<HabitsDone[]> {
  const checks = (await loadHabitDays(store, { profileId }, range)).flatMap(({ habit, doneDays }) =>
    doneDays.map((day) => ({ day, habit })),
  );
  return Object.entries(groupBy(sortBy(checks, ['day']), ({ day }): string => day)).map(
    ([day, dayChecks]) => ({ day: day as Day, habits: dayChecks.map(({ habit }) => habit) }),
  );
}
