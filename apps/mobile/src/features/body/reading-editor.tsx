import type { BodyRecord } from '@bht/domain/body';
import type { Profile } from '@bht/domain/profiles';
import { WEIGHT_RANGE_KG } from '@bht/domain/validation';
import type { ReactNode } from 'react';
import { useEntity, useServices } from '../../data';
import type { Routes } from '../../navigation';
import {
  Button,
  DeletedScreen,
  NumberField,
  Screen,
  ScreenHeader,
  TimestampField,
  useDiscardGuard,
  useFormField,
} from '../../ui';
import { useOwnedRecord, useUnits } from '../profiles';
import { MetricFields } from './metric-fields';
import { useReadingForm, type ReadingDraft } from './reading-form';
import { t } from './strings';
import { useReadingSubmit } from './use-reading-submit';

function ReadingEditor({
  profile,
  draft,
  record,
}: {
  profile: Profile;
  draft: ReadingDraft;
  record?: BodyRecord;
}): ReactNode {
  const { clock } = useServices();
  const units = useUnits(profile);
  const { control, handleSubmit, formState } = useReadingForm(draft);
  const weight = useFormField(control, 'weightKg');
  const measuredAt = useFormField(control, 'measuredAt');
  const { discardPrompt, closeScreen } = useDiscardGuard(formState.isDirty);
  const { submit, jumpPrompt } = useReadingSubmit({ profile, record, onSaved: closeScreen });
  const submitForm = handleSubmit((values) => submit(values));
  // A reading that was moved to a pet keeps its values, and a hidden invalid one would block Save.
  const showsMetrics = profile.type !== 'pet' || Object.keys(draft.metrics ?? {}).length > 0;
  return (
    <Screen
      header={
        <ScreenHeader
          dismiss="close"
          title={t(record ? 'editReading' : 'addReading')}
          subtitle={profile.name}
        />
      }
      footer={<Button grow label={t('save')} onPress={() => void submitForm()} />}
    >
      <NumberField
        {...weight}
        large
        label={t('weight')}
        unit={units.weight}
        range={WEIGHT_RANGE_KG}
      />
      <TimestampField
        label={t('when')}
        initialValue={draft.measuredAt}
        clock={clock}
        onChange={measuredAt.onChange}
      />
      {showsMetrics && <MetricFields control={control} units={units} />}
      {discardPrompt}
      {jumpPrompt}
    </Screen>
  );
}

export function AddReadingScreen({ profileId, draft }: Routes['AddReading']): ReactNode {
  const profile = useEntity('profile', profileId);
  return profile ? (
    <ReadingEditor profile={profile} draft={draft} />
  ) : (
    <DeletedScreen title={t('addReading')} />
  );
}

export function EditReadingScreen({ recordId }: Routes['EditReading']): ReactNode {
  const owned = useOwnedRecord('bodyRecord', recordId);
  return owned ? (
    <ReadingEditor {...owned} draft={owned.record} />
  ) : (
    <DeletedScreen title={t('editReading')} />
  );
}
