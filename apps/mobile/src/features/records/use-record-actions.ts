import type { Profile } from '@bht/domain/profiles';
import { useCommand } from '../../data';
import { showToast } from '../../ui';
import { deleteRecords, moveRecords, type RecordSelection, restoreRecords } from './commands';
import { t } from './strings';
import { useTimelineSource } from './timeline-sources';

export interface RecordActionTarget extends RecordSelection {
  /** The current owner. */
  profileId: string;
  /** Names the records in the menu and the toast, such as "Lunch". */
  title: string;
  /** Called after a move or a delete. */
  onDone?: () => void;
}

interface RecordActions {
  deleteWithUndo: () => void;
  moveWithUndo: (destination: Profile) => void;
}

export function useRecordActions({
  kind,
  recordIds,
  profileId,
  title,
  onDone,
}: RecordActionTarget): RecordActions {
  const onMoved = useTimelineSource(kind)?.onMoved;
  const undoDelete = useCommand(restoreRecords);
  const undoMove = useCommand(moveRecords);
  const remove = useCommand(deleteRecords, {
    onSuccess(snapshot) {
      showToast(t('deleted', { title }), { onUndo: () => undoDelete.run(snapshot) });
      onDone?.();
    },
  });
  const move = useCommand(
    async (services, destination: Profile) => {
      const origin = { kind, recordIds, profileId, onMoved };
      await moveRecords(services, { ...origin, profileId: destination.id });
      return origin;
    },
    {
      onSuccess(origin, { name }) {
        showToast(t('moved', { title, name }), { onUndo: () => undoMove.run(origin) });
        onDone?.();
      },
    },
  );
  return { deleteWithUndo: () => remove.run({ kind, recordIds }), moveWithUndo: move.run };
}
