import { useCommand } from '../../data';
import { showToast } from '../../ui';
import { deleteRecords, restoreRecords, type RecordSelection } from './commands';
import { t } from './strings';

interface NamedSelection extends RecordSelection {
  /** Names the records in the toast. */
  title: string;
}

export function useDeleteWithUndo(onDeleted?: () => void): (selection: NamedSelection) => void {
  const undo = useCommand(restoreRecords);
  return useCommand((services, selection: NamedSelection) => deleteRecords(services, selection), {
    onSuccess(snapshot, { title }) {
      showToast(t('deleted', { title }), { onUndo: () => undo.run(snapshot) });
      onDeleted?.();
    },
  }).run;
}
