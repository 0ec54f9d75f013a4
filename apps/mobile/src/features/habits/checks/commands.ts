import {
  createHabitCheck,
  getHabitCheckId,
  HABIT_FORMED_COUNT,
  isCheckableDay,
  type Habit,
} from '@bht/domain/habits';
import { getLocalDay, type Day } from '@bht/domain/time';
import type { Services } from '../../../data';
import { loadHabitProgress } from '../load-habits';

export interface CheckRequest {
  habitIds: string[];
  /** Defaults to the clock's day, which a screen left open past midnight may not show yet. */
  day?: Day;
}

export interface UndoRequest extends Required<CheckRequest> {
  /** The day on which the checks were made. It is later than `day` for a late check. */
  checkedOn: Day;
}

export type CheckResult = { day: Day; today: Day } & (
  | { status: 'checked'; habits: Habit[]; newlyFormedHabits: Habit[] }
  | { status: 'alreadyDone' | 'outOfRange' | 'deleted' }
);

/** Checks those of `habitIds` that are not done yet. It never unchecks one. */
export function checkHabits(
  { store, clock }: Services,
  request: CheckRequest,
): Promise<CheckResult> {
  const today = getLocalDay(clock.now());
  const { habitIds, day = today } = request;
  return store.write(async (writer): Promise<CheckResult> => {
    const progressList = await loadHabitProgress(writer, { ids: habitIds }, { from: day, to: day });
    if (progressList.length === 0) return { status: 'deleted', day, today };

    const unchecked = progressList.filter(({ doneDays }) => doneDays.length === 0);
    const habits = unchecked.map(({ habit }) => habit);
    if (habits.length === 0) return { status: 'alreadyDone', day, today };
    if (!isCheckableDay(day, today)) return { status: 'outOfRange', day, today };

    await writer.upsert(
      'habitCheck',
      habits.map((habit) => createHabitCheck(habit, day)),
    );
    const newlyFormedHabits = unchecked
      .filter(({ count }) => count + 1 === HABIT_FORMED_COUNT)
      .map(({ habit }) => habit);
    return { status: 'checked', day, today, habits, newlyFormedHabits };
  });
}

export async function undoChecks(
  { store, clock }: Services,
  { habitIds, day, checkedOn }: UndoRequest,
): Promise<'undone' | 'expired'> {
  if (getLocalDay(clock.now()) !== checkedOn) return 'expired';
  await store.write(async (writer) => {
    for (const habitId of habitIds)
      await writer.update('habitCheck', getHabitCheckId(habitId, day), { done: false });
  });
  return 'undone';
}
