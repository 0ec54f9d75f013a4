import type { Habit } from '@bht/domain/habits';
import type { Profile } from '@bht/domain/profiles';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../../data';
import { ListCard, ListRow, Sheet, showToast } from '../../../ui';
import { ProfileRow } from '../../profiles';
import { moveHabit } from '../commands';
import { t } from '../strings';

export function MoveRow({
  habit,
  destinations,
}: {
  habit: Habit;
  destinations: Profile[];
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const undo = useCommand(moveHabit);
  const move = useCommand(
    async (services, destination: Profile) => {
      await moveHabit(services, { habitId: habit.id, profileId: destination.id });
      return habit;
    },
    {
      onSuccess({ id, title, profileId }, { name }) {
        setIsOpen(false);
        showToast(t('moved', { title, name }), {
          onUndo: () => undo.run({ habitId: id, profileId }),
        });
      },
    },
  );
  return (
    <>
      <ListRow icon={ArrowRightLeft} title={t('move')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={t('move')}
          subtitle={habit.title}
          tone="habit"
          onClose={() => setIsOpen(false)}
        >
          <ListCard>
            {destinations.map((profile) => (
              <ProfileRow key={profile.id} profile={profile} onPress={() => move.run(profile)} />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
