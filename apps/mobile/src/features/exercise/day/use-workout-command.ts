import type { ExerciseEntry } from '@bht/domain/exercise';
import { useCommand, type Command, type Services } from '../../../data';
import { showToast } from '../../../ui';
import { restoreRecords } from '../../records';
import type { ProfileDay } from '../entries/queries';

/** Binds a command that returns the previous entries, and offers to restore them. */
export function useWorkoutCommand(
  command: (services: Services, owner: ProfileDay) => Promise<ExerciseEntry[]>,
  message: string,
): Command<ProfileDay> {
  const undo = useCommand(restoreRecords);
  return useCommand(command, {
    onSuccess: (entities) =>
      showToast(message, { onUndo: () => undo.run({ kind: 'exerciseEntry', entities }) }),
  });
}
