import { DEFAULT_INTENSITY } from '@bht/domain/mood';
import { createTimestampOnDay } from '@bht/domain/time';
import type { ReactNode } from 'react';
import { useServices } from '../../../data';
import type { Routes } from '../../../navigation';
import { DeletedScreen } from '../../../ui';
import { useOwnedRecord, useProfile } from '../../profiles';
import { t } from '../strings';
import { MoodEditor } from './mood-editor';

export function NewMoodScreen({ profileId, day }: Routes['NewMood']): ReactNode {
  const { clock, generateId } = useServices();
  const profile = useProfile(profileId);
  if (!profile) return <DeletedScreen title={t('title')} />;
  return (
    <MoodEditor
      profile={profile}
      getOriginal={() => ({
        id: generateId(),
        profileId,
        at: createTimestampOnDay(day, clock.now()),
        tags: [],
        intensity: DEFAULT_INTENSITY,
      })}
    />
  );
}

export function EditMoodScreen({ entryId }: Routes['EditMood']): ReactNode {
  const owned = useOwnedRecord('emotionEntry', entryId);
  if (!owned) return <DeletedScreen title={t('title')} />;
  return <MoodEditor entryId={entryId} profile={owned.profile} getOriginal={() => owned.record} />;
}
