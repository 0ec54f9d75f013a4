import type { Habit } from '@bht/domain/habits';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useEntities } from '../../../data';
import { useNavigator, type Routes } from '../../../navigation';
import {
  DeletedScreen,
  EmptyState,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../../ui';
import { useOwnedRecord, useSelection } from '../../profiles';
import { t } from '../strings';
import { HabitActions } from './habit-actions';
import { HistoryCalendar } from './history-calendar';
import { ProgressCard } from './progress-card';

function EditButton({ habitId }: { habitId: string }): ReactNode {
  const { open } = useNavigator();
  return (
    <IconButton
      icon={Pencil}
      label={t('editHabit')}
      onPress={() => open('EditHabit', { habitId })}
    />
  );
}

function HabitDetails({ habit, onDeleted }: { habit: Habit; onDeleted?: () => void }): ReactNode {
  const { today } = useSelection();
  return (
    <>
      <ProgressCard habit={habit} today={today} />
      <HistoryCalendar habitId={habit.id} today={today} />
      <HabitActions habit={habit} onDeleted={onDeleted} />
    </>
  );
}

export function HabitScreen({ habitId }: Routes['Habit']): ReactNode {
  const { goBack } = useNavigator();
  const owned = useOwnedRecord('habit', habitId);
  if (!owned) return <DeletedScreen title={t('title')} />;
  return (
    <Screen
      tone="habit"
      header={
        <ScreenHeader
          title={owned.record.title}
          subtitle={owned.profile.name}
          actions={<EditButton habitId={habitId} />}
        />
      }
    >
      <HabitDetails habit={owned.record} onDeleted={goBack} />
    </Screen>
  );
}

/** A tablet's detail pane while no habit is opened. */
export function FirstHabitPane(): ReactNode {
  const { profile } = useSelection();
  const habit = useEntities('habit', { profileId: profile.id }).find(({ paused }) => !paused);
  if (!habit)
    return (
      <EmptyState
        icon={CalendarCheck}
        tone="habit"
        title={t('historyTitle')}
        message={t('historyMessage')}
      />
    );
  return (
    <Screen
      tone="habit"
      header={
        <Row gap={8}>
          <Text grow role="heading" variant="heading" numberOfLines={2}>
            {habit.title}
          </Text>
          <EditButton habitId={habit.id} />
        </Row>
      }
    >
      <HabitDetails key={habit.id} habit={habit} />
    </Screen>
  );
}
