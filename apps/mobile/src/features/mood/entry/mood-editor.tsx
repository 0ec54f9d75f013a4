import { INTENSITIES, MEMO_LENGTH } from '@bht/domain/mood';
import { timestampSchema } from '@bht/domain/time';
import { countCharacters } from '@bht/domain/validation';
import type { ReactNode } from 'react';
import { useServices, useToday } from '../../../data';
import {
  Button,
  formatTimestamp,
  joinCaption,
  LevelPicker,
  Notice,
  Screen,
  ScreenHeader,
  TextField,
  TimestampField,
  useFormField,
} from '../../../ui';
import { t } from '../strings';
import { SupportLink } from '../support-link';
import { TagGrid } from './tag-grid';
import { useMoodForm, type MoodFormValues } from './use-mood-form';

interface MoodEditorProps {
  profileName: string;
  /** The key in `MOOD_DRAFTS`. */
  draftId: string;
  initialValues: MoodFormValues;
  headerActions?: ReactNode;
  onSubmit: (values: MoodFormValues) => void;
}

export function MoodEditor({
  profileName,
  draftId,
  initialValues,
  headerActions,
  onSubmit,
}: MoodEditorProps): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  const { control, handleSubmit, isDraftRestored, discardDraft } = useMoodForm(
    draftId,
    initialValues,
  );
  const tags = useFormField(control, 'tags', t('noTagError'));
  const intensity = useFormField(control, 'intensity');
  const memo = useFormField(control, 'memo', t('memoCharacterError'));
  const at = useFormField(control, 'at');

  const time = formatTimestamp(timestampSchema.safeParse(at.value).data ?? initialValues.at, today);
  const memoSize = { length: countCharacters(memo.value.trim()), max: MEMO_LENGTH.max };

  return (
    <Screen
      tone="mood"
      header={
        <ScreenHeader
          dismiss="close"
          title={t('title')}
          subtitle={joinCaption(profileName, time)}
          actions={headerActions}
        />
      }
      footer={<Button grow label={t('save')} onPress={() => void handleSubmit(onSubmit)()} />}
    >
      {isDraftRestored && (
        <Notice
          tone="mood"
          message={t('draftRestored')}
          action={
            <Button compact variant="plain" label={t('discardDraft')} onPress={discardDraft} />
          }
        />
      )}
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
        key={String(isDraftRestored)}
        label={t('when')}
        clock={clock}
        initialValue={initialValues.at}
        onChange={at.onChange}
      />
      <SupportLink />
    </Screen>
  );
}
