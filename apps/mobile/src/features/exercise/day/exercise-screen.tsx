import type { Day } from '@bht/domain/time';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plus from 'lucide-react-native/icons/plus';
import { startTransition, useState, type ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { Button, EmptyState, Screen, ViewBar } from '../../../ui';
import { SelectionHeader, useSelection } from '../../profiles';
import { RoutineList } from '../routines/routine-list';
import { t } from '../strings';
import { WeekView } from '../week/week-view';
import { DayFooter } from './day-footer';
import { DayView } from './day-view';

const VIEWS = ['day', 'week', 'routines'] as const;
const VIEW_OPTIONS = VIEWS.map((value) => ({ value, label: t(value) }));

export function ExerciseScreen(): ReactNode {
  const { open } = useNavigator();
  const { profile, day, today, selectDay } = useSelection();
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  const selectView = (nextView: typeof view): void => startTransition(() => setView(nextView));

  function showDay(shownDay: Day): void {
    selectDay(shownDay);
    selectView('day');
  }

  const header = <SelectionHeader title={t('title')} />;
  if (profile.type === 'pet') {
    return (
      <Screen tone="exercise" header={header}>
        <EmptyState icon={PawPrint} title={t('petTitle')} message={t('petMessage')} />
      </Screen>
    );
  }

  const profileId = profile.id;
  const footer =
    view === 'routines' ? (
      <Button
        grow
        icon={Plus}
        label={t('newRoutine')}
        onPress={() => open('Routine', { profileId })}
      />
    ) : (
      <DayFooter profileId={profileId} day={day} />
    );
  const routinesButton = (
    <Button variant="tint" label={t('startRoutine')} onPress={() => selectView('routines')} />
  );
  return (
    <Screen tone="exercise" header={header} footer={footer}>
      <ViewBar
        options={VIEW_OPTIONS}
        value={view}
        onChange={selectView}
        day={day}
        today={today}
        onSelectDay={view === 'week' ? selectDay : showDay}
      />
      {view === 'day' && <DayView profile={profile} day={day} emptyAction={routinesButton} />}
      {view === 'week' && <WeekView onOpenDay={showDay} />}
      {view === 'routines' && (
        <RoutineList profileId={profileId} day={today} onStarted={() => showDay(today)} />
      )}
    </Screen>
  );
}
