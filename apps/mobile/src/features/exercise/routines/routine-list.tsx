import { isRoutinePurpose, STARTER_ROUTINES, type Routine } from '@bht/domain/exercise';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useCommand, useEntities, useToday } from '../../../data';
import { useNavigator } from '../../../navigation';
import {
  Button,
  Card,
  Column,
  EmptyState,
  IconButton,
  joinCaption,
  ListCard,
  ListRow,
  Row,
  SectionHeading,
  Text,
} from '../../../ui';
import type { DiaryViewProps } from '../../diary';
import type { HomeCardProps } from '../../feature';
import { useExerciseDefs } from '../picker/queries';
import { t } from '../strings';
import { startRoutine } from './commands';

function formatPurpose(purpose: string): string {
  return isRoutinePurpose(purpose) ? t(`purpose.${purpose}`) : purpose;
}

function RoutineCard({ routine, onStart }: { routine: Routine; onStart: () => void }): ReactNode {
  const { open } = useNavigator();
  const defsById = useExerciseDefs();
  const { id: routineId, profileId, name, purpose, goal, items } = routine;
  const exerciseNames = items.flatMap(({ defId }) => defsById.get(defId)?.name ?? []);
  return (
    <Card role="group" aria-label={name}>
      <Row gap={8}>
        <Column grow>
          <Text variant="row">{name}</Text>
          <Text variant="caption" color="strong">
            {joinCaption(formatPurpose(purpose), goal)}
          </Text>
        </Column>
        <IconButton
          icon={Pencil}
          label={t('editNamed', { name })}
          onPress={() => open('Routine', { profileId, routineId })}
        />
      </Row>
      <Text color="muted" numberOfLines={3}>
        {joinCaption(...exerciseNames)}
      </Text>
      <Button
        compact
        variant="tint"
        icon={Play}
        label={t('start')}
        accessibleName={t('startNamed', { name })}
        disabled={exerciseNames.length === 0}
        onPress={onStart}
      />
    </Card>
  );
}

export function NewRoutineButton({ profile }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  return (
    <Button
      grow
      icon={Plus}
      label={t('newRoutine')}
      onPress={() => open('Routine', { profileId: profile.id })}
    />
  );
}

export function RoutineList({ profile: { id: profileId }, showDay }: DiaryViewProps): ReactNode {
  const { open } = useNavigator();
  const today = useToday();
  const routines = useEntities('routine', { profileId });
  const start = useCommand(startRoutine, { onSuccess: () => showDay(today) });
  return (
    <>
      {routines.length === 0 && (
        <EmptyState
          icon={ListChecks}
          title={t('noRoutinesTitle')}
          message={t('noRoutinesMessage')}
        />
      )}
      {routines.map((routine) => (
        <RoutineCard
          key={routine.id}
          routine={routine}
          onStart={() => start.run({ routine, day: today })}
        />
      ))}
      <SectionHeading title={t('starterRoutines')} />
      <ListCard role="group" aria-label={t('starterRoutines')}>
        {STARTER_ROUTINES.map(({ id, purpose, defIds }) => (
          <ListRow
            key={id}
            icon={Copy}
            title={t(`starter.${id}`)}
            caption={joinCaption(
              formatPurpose(purpose),
              t('exerciseCount', { count: defIds.length }),
            )}
            onPress={() => open('Routine', { profileId, starterId: id })}
          />
        ))}
      </ListCard>
    </>
  );
}
