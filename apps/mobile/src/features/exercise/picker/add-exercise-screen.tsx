import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useCommand, useEntities, useToday } from '../../../data';
import { useNavigator } from '../../../navigation';
import { Button, Row, Screen, ScreenHeader } from '../../../ui';
import { useDaySubtitle } from '../../diary';
import { useShowWorkout } from '../day/use-show-workout';
import type { ProfileDay } from '../entries/queries';
import { EdgeScroller } from '../fields/chip-scroller';
import { JumpRopeIcon } from '../rope/jump-rope-icon';
import { startRoutine } from '../routines/commands';
import { t } from '../strings';
import { ExercisePicker } from './exercise-picker';

function Shortcuts({ profileId, day }: ProfileDay): ReactNode {
  const { replace, goBack } = useNavigator();
  const isToday = useToday() === day;
  const routines = useEntities('routine', { profileId });
  const showWorkout = useShowWorkout();
  const start = useCommand(startRoutine, {
    onSuccess() {
      goBack();
      showWorkout({ profileId, day });
    },
  });
  if (!isToday && routines.length === 0) return null;
  return (
    <EdgeScroller>
      <Row gap={6}>
        {isToday && (
          <Button
            compact
            variant="outline"
            icon={JumpRopeIcon}
            label={t('smartRope')}
            onPress={() => replace('JumpRope', { profileId })}
          />
        )}
        {routines.map((routine) => (
          <Button
            key={routine.id}
            compact
            variant="outline"
            icon={Play}
            label={routine.name}
            accessibleName={t('startNamed', { name: routine.name })}
            onPress={() => start.run({ routine, day })}
          />
        ))}
      </Row>
    </EdgeScroller>
  );
}

export function AddExerciseScreen({ profileId, day }: ProfileDay): ReactNode {
  const { replace } = useNavigator();
  const subtitle = useDaySubtitle(profileId, day);
  return (
    <Screen
      tone="exercise"
      header={<ScreenHeader dismiss="close" title={t('addExercise')} subtitle={subtitle} />}
    >
      <ExercisePicker
        canEditCustom
        profileId={profileId}
        shortcuts={<Shortcuts profileId={profileId} day={day} />}
        onPick={({ id }) => replace('LogExercise', { profileId, day, defId: id })}
      />
    </Screen>
  );
}
