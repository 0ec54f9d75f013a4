import { usePreventRemove } from '@react-navigation/native';
import { showToast } from '../../../ui';
import { t } from '../strings';

/** Keeps the screen open during a long transaction, for which every other screen and save would wait. */
export function useTransactionGuard(isRunning: boolean): void {
  usePreventRemove(isRunning, () => showToast(t('waitForEnd')));
}
