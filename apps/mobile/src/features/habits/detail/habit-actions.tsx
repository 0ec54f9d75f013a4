import type { Habit } from '@bht/domain/habits';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCommand } from '../../../data';
import { ListCard, ListRow, showToast, SwitchRow } from '../../../ui';
import { useActiveProfiles } from '../../profiles';
import { deleteHabit, restoreHabit, updateHabit } from '../commands';
import { t } from '../strings';
import { MoveRow } from './move-row';

export function HabitActions({
  habit,
  onDeleted,
}: {
  habit: Habit;
  onDeleted?: () => void;
}): ReactNode {
  const destinations = useActiveProfiles().filter(
    ({ id, type }) => id !== habit.profileId && type !== 'pet',
  );
  const update = useCommand(updateHabit, { allowsConcurrentRuns: true });
  const restore = useCommand(restoreHabit);
  const remove = useCommand(deleteHabit, {
    onSuccess(snapshot) {
      showToast(t('deleted', { title: habit.title }), { onUndo: () => restore.run(snapshot) });
      onDeleted?.();
    },
  });
  return (
    <ListCard>
      <SwitchRow
        icon={Pause}
        title={t('pause')}
        caption={t('pauseCaption')}
        value={habit.paused}
        onChange={(paused) => update.run({ habitId: habit.id, patch: { paused } })}
      />
      {destinations.length > 0 && <MoveRow habit={habit} destinations={destinations} />}
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('deleteHabit')}
        value={false}
        onPress={() => remove.run(habit.id)}
      />
    </ListCard>
  );
}
