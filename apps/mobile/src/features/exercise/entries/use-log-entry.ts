import { type Command, useCommand } from '../../../data';
import { showToast } from '../../../ui';
import { deleteRecords } from '../../records';
import { t } from '../strings';
import { logEntry, type NewEntry } from './entry-commands';

/** Saves a new entry, and offers Undo unless it is only planned. */
export function useLogEntry(onSaved: (entry: NewEntry) => void): Command<NewEntry> {
  const undo = useCommand(deleteRecords);
  return useCommand(logEntry, {
    onSuccess(entryId, entry) {
      if (!entry.planned) {
        showToast(t('savedNamed', { name: entry.def.name }), {
          onUndo: () => undo.run({ kind: 'exerciseEntry', recordIds: [entryId] }),
        });
      }
      onSaved(entry);
    },
  });
}
