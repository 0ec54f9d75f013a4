import { createHabitCheck, type Habit } from '@bht/domain/habits';
import { applyEdit, createTombstone, type SyncRecord } from '@bht/domain/sync';
import type { Day } from '@bht/domain/time';
import { sql } from 'kysely';
import type { AccountScope, LockedAccountScope } from '../../../database/account-scope';
import { selectRecords } from '../../sync/record-table';
import { writeRecords } from '../../sync/write-records';
import { selectRows } from '../select-entities';

interface CheckTotal {
  habitId: string;
  checkCount: number;
  lastDoneOn: string;
}

const KIND = 'habitCheck';
const HABIT_ID = sql<string>`data ->> 'habitId'`;

export function selectCheckTotals(scope: AccountScope, habits: Habit[]): Promise<CheckTotal[]> {
  return selectRows(scope, KIND, {})
    .where(HABIT_ID, '=', sql<string>`any(${habits.map(({ id }) => id)})`)
    .where(sql`data ->> 'done'`, '=', 'true')
    .select([
      HABIT_ID.as('habitId'),
      sql<number>`count(*)::int`.as('checkCount'),
      sql<string>`max(data ->> 'date')`.as('lastDoneOn'),
    ])
    .groupBy(HABIT_ID)
    .execute();
}

async function selectCheckRecords(scope: AccountScope, habitId: string): Promise<SyncRecord[]> {
  const keys = await selectRows(scope, KIND, {})
    .where(HABIT_ID, '=', habitId)
    .select(['kind', 'id'])
    .execute();
  return selectRecords(scope, keys);
}

export async function writeDoneCheck(
  scope: LockedAccountScope,
  habit: Habit,
  day: Day,
): Promise<void> {
  const { id, ...patch } = createHabitCheck(habit, day);
  const [stored] = await selectRecords(scope, [{ kind: KIND, id }]);
  await writeRecords(scope, [applyEdit(stored, { kind: KIND, id, patch, nowMs: Date.now() })]);
}

/** Checks left with the previous owner would be deleted together with that profile. */
export async function moveChecks(
  scope: LockedAccountScope,
  { id, profileId }: Habit,
): Promise<void> {
  const movedChecks = (await selectCheckRecords(scope, id))
    .filter(({ data }) => data?.profileId !== profileId)
    .map((check) =>
      applyEdit(check, { kind: KIND, id: check.id, patch: { profileId }, nowMs: Date.now() }),
    );
  await writeRecords(scope, movedChecks);
}

export async function deleteChecks(scope: LockedAccountScope, habitId: string): Promise<void> {
  const checks = await selectCheckRecords(scope, habitId);
  await writeRecords(scope, checks.map(createTombstone));
}
