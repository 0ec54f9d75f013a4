import { pickChangedValues } from '@bht/domain/edits';
import type { EmotionEntry } from '@bht/domain/mood';
import type { Profile } from '@bht/domain/profiles';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../../data';
import { useNavigator, type Routes } from '../../../navigation';
import { DeletedScreen } from '../../../ui';
import { useOwnedRecord } from '../../profiles';
import { RecordMenuButton } from '../../records';
import { t } from '../strings';
import { updateEntry } from './commands';
import { MoodEditor } from './mood-editor';

function EntryEditor({ record, profile }: { record: EmotionEntry; profile: Profile }): ReactNode {
  const { goBack } = useNavigator();
  const { id, at, tags, intensity, memo = '' } = record;
  const [initialValues] = useState({ at, tags, intensity, memo });
  const update = useCommand(updateEntry, { onSuccess: goBack });
  return (
    <MoodEditor
      profileName={profile.name}
      draftId={id}
      initialValues={initialValues}
      headerActions={
        <RecordMenuButton
          kind="emotionEntry"
          recordIds={[id]}
          profileId={profile.id}
          title={t('title')}
          onDone={goBack}
        />
      }
      onSubmit={(values) =>
        update.run({ entryId: id, patch: pickChangedValues(initialValues, values) })
      }
    />
  );
}

export function EditMoodScreen({ entryId }: Routes['EditMood']): ReactNode {
  const owned = useOwnedRecord('emotionEntry', entryId);
  return owned ? <EntryEditor {...owned} /> : <DeletedScreen title={t('title')} />;
}
