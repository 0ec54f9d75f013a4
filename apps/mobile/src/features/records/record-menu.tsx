import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { IconButton, ListCard, ListRow, Sheet } from '../../ui';
import { DestinationList } from './move-sheet';
import { t } from './strings';
import { useTimelineSource } from './timeline-sources';
import { useRecordActions, type RecordActionTarget } from './use-record-actions';

interface RecordMenuProps extends RecordActionTarget {
  /** Adds an Edit row. */
  onEdit?: () => void;
}

export function RecordMenuSheet({
  onEdit,
  onDone,
  onClose,
  ...records
}: RecordMenuProps & { onClose: () => void }): ReactNode {
  const [isMoving, setIsMoving] = useState(false);
  const { tone, isMovable = true } = useTimelineSource(records.kind) ?? {};
  const closeThen = (callback?: () => void) => (): void => {
    onClose();
    callback?.();
  };
  const target = { ...records, onDone: closeThen(onDone) };
  const { deleteWithUndo } = useRecordActions(target);

  return (
    <Sheet title={isMoving ? t('move') : target.title} tone={tone} onClose={onClose}>
      {isMoving ? (
        <DestinationList {...target} />
      ) : (
        <ListCard>
          {onEdit && <ListRow icon={Pencil} title={t('edit')} onPress={closeThen(onEdit)} />}
          {isMovable && (
            <ListRow icon={ArrowRightLeft} title={t('move')} onPress={() => setIsMoving(true)} />
          )}
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('delete')}
            value={false}
            onPress={deleteWithUndo}
          />
        </ListCard>
      )}
    </Sheet>
  );
}

/** A "…" button that offers move and delete, each with Undo, for records of any kind. */
export function RecordMenuButton(props: RecordMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('optionsFor', { title: props.title })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RecordMenuSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
