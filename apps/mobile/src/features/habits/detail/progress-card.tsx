import { HABIT_FORMED_COUNT, type Habit } from '@bht/domain/habits';
import { getMonthIndex, getMonthRange, type Day } from '@bht/domain/time';
import type { ReactNode } from 'react';
import { Card, IconBadge, Row, Text, useHasLargeText } from '../../../ui';
import { CheckButton } from '../checks/check-button';
import { CountProgress } from '../count-progress';
import { getHabitGlyph } from '../habit-glyphs';
import { useHabitProgress } from '../queries';
import { useScheduleCaption } from '../reminders/queries';
import { t } from '../strings';

export function ProgressCard({ habit, today }: { habit: Habit; today: Day }): ReactNode {
  const scheduleCaption = useScheduleCaption(habit);
  // The month's range, so that this card and the calendar below it share one query.
  const [progress] = useHabitProgress({ ids: [habit.id] }, getMonthRange(getMonthIndex(today)));

  const hasLargeText = useHasLargeText();
  if (!progress) return null;

  const remainingCount = HABIT_FORMED_COUNT - progress.count;
  return (
    <Card>
      <Row gap={12}>
        {!hasLargeText && <IconBadge icon={getHabitGlyph(habit.icon)} />}
        <Text grow variant="label">
          {scheduleCaption}
        </Text>
        <CheckButton habit={habit} day={today} isDone={progress.doneDays.includes(today)} />
      </Row>
      <CountProgress progress={progress} variant="display" />
      <Text variant="caption" color="muted">
        {remainingCount > 0 ? t('remainingCount', { count: remainingCount }) : t('formedMessage')}
      </Text>
    </Card>
  );
}
