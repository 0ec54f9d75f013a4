import { hasPlannedSteps } from '@bht/domain/exercise';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useToday } from '../../../data';
import { useNavigator } from '../../../navigation';
import { Button, HEIGHT, IconButton } from '../../../ui';
import type { HomeCardProps } from '../../feature';
import { useDayEntries } from '../entries/queries';
import { finishWorkout } from '../entries/workout-commands';
import { RestTimer } from '../rest/rest-timer';
import { JumpRopeIcon } from '../rope/jump-rope-icon';
import { t } from '../strings';
import { useWorkoutCommand } from './use-workout-command';

export function DayFooter({ profile, day }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  const owner = { profileId: profile.id, day };
  const today = useToday();
  const entries = useDayEntries(owner);
  const finish = useWorkoutCommand(finishWorkout, t('workoutFinished'));
  if (entries.some(hasPlannedSteps)) {
    return (
      <>
        <RestTimer />
        <Button grow label={t('finishWorkout')} onPress={() => finish.run(owner)} />
      </>
    );
  }
  return (
    <>
      {day === today && (
        <IconButton
          icon={JumpRopeIcon}
          fill="tint"
          size={HEIGHT.button}
          label={t('smartRope')}
          onPress={() => open('JumpRope', { profileId: profile.id })}
        />
      )}
      <Button
        grow
        icon={Plus}
        label={t('addExercise')}
        onPress={() => open('AddExercise', owner)}
      />
    </>
  );
}
