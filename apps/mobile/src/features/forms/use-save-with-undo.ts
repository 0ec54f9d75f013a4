import { useCommand, type Command, type Services } from '../../data';
import { undoRecordChange, type RecordChange } from '../../data/store/record-edits';
import { showToast } from '../../ui';

interface SaveOptions<Input> {
  /** The text of the toast that offers Undo. */
  message: string | ((input: Input) => string);
  onSaved: () => void;
}

/** Binds the command that saves a form. */
export function useSaveWithUndo<Input>(
  command: (services: Services, input: Input) => Promise<RecordChange>,
  { message, onSaved }: SaveOptions<Input>,
): Command<Input> {
  const undo = useCommand(undoRecordChange);
  return useCommand(command, {
    onSuccess(change, input) {
      const text = typeof message === 'string' ? message : message(input);
      showToast(text, { onUndo: () => undo.run(change) });
      onSaved();
    },
  });
}
