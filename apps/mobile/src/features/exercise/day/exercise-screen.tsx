import type { ReactNode } from 'react';
import { Button } from '../../../ui';
import { DiaryScreen, type DiaryViewProps } from '../../diary';
import { NewRoutineButton, RoutineList } from '../routines/routine-list';
import { t } from '../strings';
import { WeekView } from '../week/week-view';
import { DayFooter } from './day-footer';
import { DayView } from './day-view';
import { UnfinishedWorkoutNotice } from './unfinished-workout-notice';

function SelectedDayView({ profile, day, showView }: DiaryViewProps<'routines'>): ReactNode {
  const routinesButton = (
    <Button variant="tint" label={t('startRoutine')} onPress={() => showView('routines')} />
  );
  return (
    <>
      <UnfinishedWorkoutNotice profile={profile} day={day} />
      <DayView profile={profile} day={day} emptyAction={routinesButton} />
    </>
  );
}

const VIEWS = [
  { name: 'day', label: t('day'), Content: SelectedDayView, Footer: DayFooter },
  { name: 'week', label: t('week'), Content: WeekView, Footer: DayFooter },
  {
    name: 'routines',
    label: t('routines'),
    Content: RoutineList,
    Footer: NewRoutineButton,
    ignoresDay: true,
  },
] as const;

export function ExerciseScreen(): ReactNode {
  return <DiaryScreen title={t('title')} tone="exercise" views={VIEWS} />;
}
