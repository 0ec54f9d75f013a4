import type { Profile } from '@bht/domain/profiles';
import { useCommand } from '../../data';
import { showToast } from '../../ui';
import type { TimelineSource } from '../feature';
import { moveRecords, type RecordSelection } from './commands';
import { t } from './strings';
import { useTimelineSource } from './timeline-sources';
import { useDeleteWithUndo } from './use-delete-with-undo';

export interface RecordActionTarget extends RecordSelection {
  /** The current owner. */
  profileId: string;
  /** Names the records in the menu and the toast, such as "Lunch". */
  title: string;
  /** For a kind without a timeline source, which would provide it. */
  onMoved?: TimelineSource['onMoved'];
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
  ...target
}: RecordActionTarget): RecordActions {
  const source = useTimelineSource(kind);
  const onMoved = target.onMoved ?? source?.onMoved;
  const deleteWithUndo = useDeleteWithUndo(onDone);
  const undoMove = useCommand(moveRecords);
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
  return {
    deleteWithUndo: () => deleteWithUndo({ kind, recordIds, title }),
    moveWithUndo: move.run,
  };
}
