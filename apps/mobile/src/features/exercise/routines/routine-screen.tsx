import { listStarterItems, STARTER_ROUTINES, type Routine } from '@bht/domain/exercise';
import { type ReactNode } from 'react';
import { useServices } from '../../../data';
import type { Routes } from '../../../navigation';
import { DeletedScreen } from '../../../ui';
import { useOwnedRecord, useProfile } from '../../profiles';
import { t } from '../strings';
import { RoutineEditor } from './routine-editor';

function NewRoutine({ profileId, starterId }: Routes['Routine']): ReactNode {
  const { generateId } = useServices();
  const profile = useProfile(profileId);
  if (!profile) return <DeletedScreen title={t('routine')} />;

  function createRoutine(): Routine {
    const starter = STARTER_ROUTINES.find(({ id }) => id === starterId);
    return {
      id: generateId(),
      profileId,
      name: starter ? t(`starter.${starter.id}`) : '',
      purpose: starter?.purpose ?? 'fitness',
      goal: '',
      items: starter ? listStarterItems(starter, generateId) : [],
    };
  }

  return <RoutineEditor profile={profile} getOriginal={createRoutine} />;
}

function SavedRoutine({ routineId }: { routineId: string }): ReactNode {
  const owned = useOwnedRecord('routine', routineId);
  if (!owned) return <DeletedScreen title={t('routine')} />;
  return (
    <RoutineEditor routineId={routineId} profile={owned.profile} getOriginal={() => owned.record} />
  );
}

export function RoutineScreen({ routineId, ...params }: Routes['Routine']): ReactNode {
  return routineId ? <SavedRoutine routineId={routineId} /> : <NewRoutine {...params} />;
}
