import { DEFAULT_INTENSITY } from '@bht/domain/mood';
import { createTimestampOnDay } from '@bht/domain/time';
import { useState, type ReactNode } from 'react';
import { useCommand, useEntity, useServices } from '../../../data';
import { useNavigator, type Routes } from '../../../navigation';
import { DeletedScreen, showToast } from '../../../ui';
import { deleteRecords } from '../../records';
import { t } from '../strings';
import { createEntry } from './commands';
import { MoodEditor } from './mood-editor';

export function NewMoodScreen({ profileId, day }: Routes['NewMood']): ReactNode {
  const { clock } = useServices();
  const { goBack } = useNavigator();
  const profile = useEntity('profile', profileId);
  const [at] = useState(() => createTimestampOnDay(day, clock.now()));
  const undo = useCommand(deleteRecords);
  const create = useCommand(createEntry, {
    onSuccess(entryId) {
      showToast(t('saved'), {
        onUndo: () => undo.run({ kind: 'emotionEntry', recordIds: [entryId] }),
      });
      goBack();
    },
  });
  if (!profile) return <DeletedScreen title={t('title')} />;

  return (
    <MoodEditor
      profileName={profile.name}
      draftId={profileId}
      initialValues={{ at, tags: [], intensity: DEFAULT_INTENSITY, memo: '' }}
      onSubmit={(values) => create.run({ ...values, profileId })}
    />
  );
}
