import type { Habit } from '@bht/domain/habits';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../../data';
import { ListCard, ListRow, showToast, SwitchRow } from '../../../ui';
import { useOtherPeople } from '../../diary';
import { MoveSheet } from '../../records';
import { deleteHabit, moveHabitChecks, restoreHabit, setHabitPaused } from '../commands';
import { t } from '../strings';

export function HabitActions({
  habit,
  onDeleted,
}: {
  habit: Habit;
  onDeleted?: () => void;
}): ReactNode {
  const canMove = useOtherPeople(habit.profileId).length > 0;
  const [isMoving, setIsMoving] = useState(false);
  const pause = useCommand(setHabitPaused, { allowsConcurrentRuns: true });
  const restore = useCommand(restoreHabit);
  const remove = useCommand(deleteHabit, {
    onSuccess(snapshot) {
      showToast(t('deleted', { title: habit.title }), { onUndo: () => restore.run(snapshot) });
      onDeleted?.();
    },
  });
  return (
    <>
      <ListCard>
        <SwitchRow
          icon={Pause}
          title={t('pause')}
          caption={t('pauseCaption')}
          value={habit.paused}
          onChange={(paused) => pause.run({ habitId: habit.id, paused })}
        />
        {canMove && (
          <ListRow icon={ArrowRightLeft} title={t('move')} onPress={() => setIsMoving(true)} />
        )}
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('deleteHabit')}
          value={false}
          onPress={() => remove.run(habit.id)}
        />
      </ListCard>
      {isMoving && (
        <MoveSheet
          kind="habit"
          recordIds={[habit.id]}
          profileId={habit.profileId}
          title={habit.title}
          onMoved={moveHabitChecks}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
