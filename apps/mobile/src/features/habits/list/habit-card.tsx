import type { Day } from '@bht/domain/time';
import type { ReactNode } from 'react';
import { Card, Column, Row } from '../../../ui';
import { HabitRow } from '../checks/habit-row';
import { CountProgress } from '../count-progress';
import type { HabitProgress } from '../load-habits';
import { useScheduleCaption } from '../reminders/queries';
import { t } from '../strings';
import { WeekDots } from './week-dots';

export function HabitCard({ progress, today }: { progress: HabitProgress; today: Day }): ReactNode {
  const { habit, doneDays } = progress;
  const scheduleCaption = useScheduleCaption(habit);
  return (
    <Card role="group" aria-label={habit.title} gap={2} style={{ paddingTop: 6 }}>
      <HabitRow
        progress={progress}
        day={today}
        caption={doneDays.includes(today) ? t('doneToday') : scheduleCaption}
      />
      <Row wrap gap={16} align="flex-end">
        <Column gap={4} style={{ flexGrow: 1 }}>
          <CountProgress progress={progress} variant="title" />
        </Column>
        <WeekDots today={today} doneDays={doneDays} />
      </Row>
    </Card>
  );
}
