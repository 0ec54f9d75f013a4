import { sumItems } from '@bht/domain/diet';
import { useCommand, type Command } from '../../../data';
import { showToast } from '../../../ui';
import { formatKcal } from '../format-diet';
import { t } from '../strings';
import { logItems, undoAdditions, type MealEntry } from './log-commands';

/** Logs food, and confirms it with a toast that offers Undo. */
export function useLogItems(onLogged?: () => void): Command<MealEntry> {
  const undo = useCommand(undoAdditions);
  return useCommand(logItems, {
    onSuccess(additions, { time, items }) {
      const slot = t(`slot.${time.slot}`);
      const message =
        additions.length > 1
          ? t('loggedForSeveral', { slot, count: additions.length })
          : t('logged', { slot, kcal: formatKcal(sumItems(items).kcal) });
      showToast(message, { onUndo: () => undo.run(additions) });
      onLogged?.();
    },
  });
}
