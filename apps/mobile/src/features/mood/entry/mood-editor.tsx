import { emotionEntrySchema, INTENSITIES, MEMO_LENGTH, type EmotionEntry } from '@bht/domain/mood';
import type { Profile } from '@bht/domain/profiles';
import { timestampSchema } from '@bht/domain/time';
import { countCharacters, requireValue } from '@bht/domain/validation';
import type { ReactNode } from 'react';
import { useServices, useToday } from '../../../data';
import {
  Button,
  formatTimestamp,
  joinCaption,
  LevelPicker,
  Screen,
  ScreenHeader,
  TextField,
  TimestampField,
  useFormField,
} from '../../../ui';
import { useDraftForm, useSaveWithUndo } from '../../forms';
import { RecordMenuButton } from '../../records';
import { t } from '../strings';
import { SupportLink } from '../support-link';
import { saveMood } from './commands';
import { TagGrid } from './tag-grid';

const { shape } = emotionEntrySchema;
const formSchema = emotionEntrySchema.pick({ tags: true, intensity: true }).extend({
  at: requireValue(shape.at),
  memo: shape.memo.unwrap().transform((memo) => memo || undefined),
});

interface MoodEditorProps {
  /** Undefined for a new entry. */
  entryId?: string;
  profile: Profile;
  getOriginal: () => Omit<EmotionEntry, 'day'>;
}

export function MoodEditor({ entryId, profile, getOriginal }: MoodEditorProps): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  const { form, original, initialValues, draftNotice, closeScreen } = useDraftForm({
    ownerId: entryId ?? profile.id,
    name: 'mood',
    getOriginal,
    toFormValues: ({ at, tags, intensity, memo = '' }) => ({ at, tags, intensity, memo }),
    schema: formSchema,
    keepsDraftOnLeave: true,
  });
  const save = useSaveWithUndo(saveMood, { message: t('saved'), onSaved: closeScreen });
  const submitForm = form.handleSubmit((edited) => save.run({ original, edited }));

  const { control } = form;
  const tags = useFormField(control, 'tags', t('noTagError'));
  const intensity = useFormField(control, 'intensity');
  const memo = useFormField(control, 'memo', t('memoCharacterError'));
  const at = useFormField(control, 'at');

  const initialAt = timestampSchema.parse(initialValues.at);
  const time = formatTimestamp(timestampSchema.catch(initialAt).parse(at.value), today);
  const memoSize = { length: countCharacters(memo.value.trim()), max: MEMO_LENGTH.max };

  return (
    <Screen
      tone="mood"
      header={
        <ScreenHeader
          dismiss="close"
          title={t('title')}
          subtitle={joinCaption(profile.name, time)}
          actions={
            entryId !== undefined && (
              <RecordMenuButton
                kind="emotionEntry"
                recordIds={[entryId]}
                profileId={profile.id}
                title={t('title')}
                onDone={closeScreen}
              />
            )
          }
        />
      }
      footer={<Button grow label={t('save')} onPress={() => void submitForm()} />}
    >
      {draftNotice}
      <TagGrid value={tags.value} error={tags.error} onChange={tags.onChange} />
      <LevelPicker
        label={t('intensity')}
        levels={INTENSITIES}
        value={intensity.value}
        describeLevel={(level) => t(`intensity.${level}`)}
        getAccessibleName={(level) => t('intensityLevel', { level })}
        onSelect={intensity.onChange}
      />
      <TextField
        {...memo}
        multiline
        label={t('memo')}
        placeholder={t('memoPlaceholder')}
        hint={t('memoLength', memoSize)}
        error={memoSize.length > memoSize.max ? t('memoTooLongError', memoSize) : memo.error}
      />
      <TimestampField
        // The field keeps its own text, which must be reset with the form.
        key={initialAt}
        label={t('when')}
        clock={clock}
        initialValue={initialAt}
        onChange={at.onChange}
      />
      <SupportLink />
    </Screen>
  );
}
