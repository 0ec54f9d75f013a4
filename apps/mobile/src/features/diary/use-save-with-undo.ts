import { useCommand, type Command, type Services } from '../../data';
import { undoRecordChange, type RecordChange } from '../../data/store/record-edits';
import { showToast } from '../../ui';

/** Binds the command that saves a form. A toast shows `message` and offers Undo. */
export function useSaveWithUndo<Input>(
  command: (services: Services, input: Input) => Promise<RecordChange>,
  { message, onSaved }: { message: string; onSaved: () => void },
): Command<Input> {
  const undo = useCommand(undoRecordChange);
  return useCommand(command, {
    onSuccess(change) {
      showToast(message, { onUndo: () => undo.run(change) });
      onSaved();
    },
  });
}
