import { useCommand, type Command } from '../../../data';
import { showToast } from '../../../ui';
import { deleteRecords } from '../../records';
import { t } from '../strings';
import type { logEntry, NewEntry } from './entry-commands';

/** Saves a new entry with `command`, and offers Undo unless it is only planned. */
export function useLogEntry(
  command: typeof logEntry,
  onSaved: (entry: NewEntry) => void,
): Command<NewEntry> {
  const undo = useCommand(deleteRecords);
  return useCommand(command, {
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
