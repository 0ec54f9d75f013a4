import { isHabitDue } from '@bht/domain/habits';
import type { Day } from '@bht/domain/time';
import type { HabitProgress } from '../load-habits';

export interface Checklist {
  items: HabitProgress[];
  dueCount: number;
  doneCount: number;
}

/** The habits that are due on `day`, or were done on it anyway. */
export function buildChecklist(progressList: HabitProgress[], day: Day): Checklist {
  const isDone = ({ doneDays }: HabitProgress): boolean => doneDays.includes(day);
  const items = progressList.filter(
    (progress) => isHabitDue(progress.habit, day) || isDone(progress),
  );
  return { items, dueCount: items.length, doneCount: items.filter(isDone).length };
}
