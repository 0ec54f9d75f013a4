import type { ReactNode } from 'react';
import type { Routes } from '../../../navigation';
import { DeletedScreen } from '../../../ui';
import { useOwnedRecord, useProfile } from '../../profiles';
import { useExerciseDefs } from '../picker/queries';
import { t } from '../strings';
import { EditEntry } from './edit-entry';
import { NewEntry } from './new-entry';

export function LogExerciseScreen({
  profileId,
  day,
  defId,
  durationSec,
}: Routes['LogExercise']): ReactNode {
  const profile = useProfile(profileId);
  const def = useExerciseDefs().get(defId);
  if (!profile || !def) return <DeletedScreen title={t('title')} />;
  return <NewEntry profile={profile} day={day} def={def} durationSec={durationSec} />;
}

export function EditEntryScreen({ entryId }: Routes['ExerciseEntry']): ReactNode {
  const owned = useOwnedRecord('exerciseEntry', entryId);
  if (!owned) return <DeletedScreen title={t('title')} />;
  return <EditEntry entry={owned.record} profile={owned.profile} />;
}
