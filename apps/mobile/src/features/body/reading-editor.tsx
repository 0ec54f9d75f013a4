import type { BodyRecord } from '@bht/domain/body';
import type { Profile } from '@bht/domain/profiles';
import { timestampSchema } from '@bht/domain/time';
import { WEIGHT_RANGE_KG } from '@bht/domain/validation';
import type { ReactNode } from 'react';
import { useServices } from '../../data';
import type { Routes } from '../../navigation';
import {
  Button,
  DeletedScreen,
  NumberField,
  Screen,
  ScreenHeader,
  TimestampField,
  useFormField,
} from '../../ui';
import { useDraftForm } from '../forms';
import { useOwnedRecord, useProfile, useUnits } from '../profiles';
import { MetricFields } from './metric-fields';
import {
  createManualReading,
  readingFormSchema,
  toFormValues,
  type InitialReading,
} from './reading-form';
import { t } from './strings';
import { useReadingSubmit } from './use-reading-submit';

interface ReadingEditorProps {
  profile: Profile;
  /** The reading being edited. Without it a new one is added. */
  record?: BodyRecord;
  getOriginal: () => InitialReading;
}

function ReadingEditor({ profile, record, getOriginal }: ReadingEditorProps): ReactNode {
  const { clock } = useServices();
  const units = useUnits(profile);
  const { form, original, initialValues, draftNotice, discardPrompt, closeScreen } = useDraftForm({
    ownerId: record?.id ?? profile.id,
    name: 'reading',
    getOriginal,
    toFormValues,
    schema: readingFormSchema,
  });
  const weight = useFormField(form.control, 'weightKg');
  const measuredAt = useFormField(form.control, 'measuredAt');
  const { submit, jumpPrompt } = useReadingSubmit({ profile, original, onSaved: closeScreen });
  const submitForm = form.handleSubmit((values) => submit(values));
  // A reading that was moved to a pet keeps its values, and a hidden invalid one would block Save.
  const showsMetrics = profile.type !== 'pet' || Object.keys(original.metrics).length > 0;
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
      {draftNotice}
      <NumberField
        {...weight}
        large
        label={t('weight')}
        unit={units.weight}
        range={WEIGHT_RANGE_KG}
      />
      <TimestampField
        key={initialValues.measuredAt}
        label={t('when')}
        initialValue={timestampSchema.parse(initialValues.measuredAt)}
        clock={clock}
        onChange={measuredAt.onChange}
      />
      {showsMetrics && <MetricFields control={form.control} units={units} />}
      {discardPrompt}
      {jumpPrompt}
    </Screen>
  );
}

export function AddReadingScreen({ profileId, draft }: Routes['AddReading']): ReactNode {
  const { generateId } = useServices();
  const profile = useProfile(profileId);
  if (!profile) return <DeletedScreen title={t('addReading')} />;
  return (
    <ReadingEditor
      profile={profile}
      getOriginal={() => createManualReading({ ...draft, id: generateId(), profileId })}
    />
  );
}

export function EditReadingScreen({ recordId }: Routes['EditReading']): ReactNode {
  const owned = useOwnedRecord('bodyRecord', recordId);
  if (!owned) return <DeletedScreen title={t('editReading')} />;
  return <ReadingEditor {...owned} getOriginal={() => owned.record} />;
}
