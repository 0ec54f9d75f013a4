import { HABIT_FORMED_COUNT, LATE_CHECK_DAY_COUNT } from '@bht/domain/habits';
import { useCommand, useServices } from '../../../data';
import { formatDay, showToast } from '../../../ui';
import { formatTitles } from '../format-habits';
import { t } from '../strings';
import {
  checkHabits,
  undoChecks,
  type CheckRequest,
  type CheckResult,
  type UndoRequest,
} from './commands';

interface CheckActions {
  checkHabits: (request: CheckRequest) => void;
  undoChecks: (request: UndoRequest) => void;
}

function describeResult(result: CheckResult): string {
  const isToday = result.day === result.today;
  const day = formatDay(result.day, 'EEE d MMM');
  switch (result.status) {
    case 'checked':
      return result.newlyFormedHabits.length > 0
        ? t('justFormed', {
            title: formatTitles(result.newlyFormedHabits),
            target: HABIT_FORMED_COUNT,
          })
        : t(isToday ? 'checked' : 'checkedOn', { title: formatTitles(result.habits), day });
    case 'alreadyDone':
      return t(isToday ? 'alreadyDoneToday' : 'alreadyDoneOn', { day });
    case 'outOfRange':
      return t('outOfRange', { dayCount: LATE_CHECK_DAY_COUNT });
    case 'deleted':
      return t('habitDeleted');
  }
}

/** Each outcome is reported in a toast. */
export function useCheckActions(): CheckActions {
  const { haptics } = useServices();
  const undo = useCommand(undoChecks, {
    onSuccess(status) {
      showToast(t(status === 'expired' ? 'undoExpired' : 'undone'));
    },
  });
  const check = useCommand(checkHabits, {
    // The command refuses a repeat itself, and says so.
    allowsConcurrentRuns: true,
    onSuccess(result) {
      if (result.status !== 'checked') return showToast(describeResult(result));
      const habitIds = result.habits.map(({ id }) => id);
      haptics.playSuccess();
      showToast(describeResult(result), {
        onUndo: () => undo.run({ habitIds, day: result.day, checkedOn: result.today }),
      });
    },
  });
  return { checkHabits: check.run, undoChecks: undo.run };
}
