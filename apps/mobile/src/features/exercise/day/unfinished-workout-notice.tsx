import { hasPlannedSteps } from '@bht/domain/exercise';
import { addDays } from '@bht/domain/time';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useToday } from '../../../data';
import { useNavigator } from '../../../navigation';
import { Button, Notice } from '../../../ui';
import type { HomeCardProps } from '../../feature';
import { useWeekEntries } from '../entries/queries';
import { t } from '../strings';

/** The selected day follows the clock, so midnight takes a workout in progress off the screen. */
export function UnfinishedWorkoutNotice({ profile, day }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  const isToday = useToday() === day;
  const previousDay = addDays(day, -1);
  const isUnfinished = useWeekEntries({ profileId: profile.id, day }).some(
    (entry) => entry.day === previousDay && hasPlannedSteps(entry),
  );
  if (!isToday || !isUnfinished) return null;

  return (
    <Notice
      icon={Dumbbell}
      tone="exercise"
      message={t('unfinishedWorkout')}
      action={
        <Button
          compact
          variant="plain"
          tone="exercise"
          label={t('resumeWorkout')}
          onPress={() => open('Workout', { profileId: profile.id, day: previousDay })}
        />
      }
    />
  );
}
