import { useCommand } from '../../../data';
import { showToast } from '../../../ui';
import { deleteRecords, restoreRecords } from '../../records';
import { t } from '../strings';

interface NamedRecord {
  id: string;
  name: string;
}

/** Deletes a food or one of My meals. These belong to the account, so they cannot be moved. */
export function useDeleteWithUndo(
  kind: 'food' | 'myMeal',
  onDeleted: (id: string) => void,
): (record: NamedRecord) => void {
  const undo = useCommand(restoreRecords);
  return useCommand(
    (services, { id }: NamedRecord) => deleteRecords(services, { kind, recordIds: [id] }),
    {
      onSuccess(snapshot, { id, name }) {
        showToast(t('deleted', { name }), { onUndo: () => undo.run(snapshot) });
        onDeleted(id);
      },
    },
  ).run;
}
