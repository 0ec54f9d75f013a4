import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { IconButton, Screen, TabHeader } from '../../ui';
import { PetEmptyState } from '../diary';
import { ProfilePill, useSelection } from '../profiles';
import { HabitList } from './list/habit-list';
import { t } from './strings';

export function HabitsScreen(): ReactNode {
  const { open } = useNavigator();
  const { profile } = useSelection();
  const isPet = profile.type === 'pet';
  const actions = (
    <>
      <ProfilePill />
      {!isPet && (
        <IconButton
          icon={Plus}
          label={t('addHabit')}
          fill="strong"
          tone="neutral"
          onPress={() => open('HabitTemplates', { profileId: profile.id })}
        />
      )}
    </>
  );
  return (
    <Screen tone="habit" header={<TabHeader title={t('title')} actions={actions} />}>
      {isPet ? <PetEmptyState /> : <HabitList />}
    </Screen>
  );
}
