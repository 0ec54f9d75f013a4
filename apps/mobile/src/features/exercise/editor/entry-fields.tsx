import type { ExerciseDef } from '@bht/domain/exercise';
import { timestampSchema } from '@bht/domain/time';
import type { DisplayUnit } from '@bht/domain/units';
import { type ReactNode } from 'react';
import { useServices } from '../../../data';
import { Segmented, TimestampField, useFormField } from '../../../ui';
import { LAYOUT_OPTIONS } from '../fields/layout-options';
import { t } from '../strings';
import { DurationFields } from './duration-fields';
import { type EntryForm, type EntryFormValues } from './entry-form';
import { SetsFields } from './sets-fields';

interface EntryFieldsProps {
  form: EntryForm;
  defId: string;
  tracking: ExerciseDef['tracking'];
  unit: DisplayUnit;
  initialValues: EntryFormValues;
  isNew: boolean;
}

export function EntryFields({ defId, initialValues, ...setsProps }: EntryFieldsProps): ReactNode {
  const { control } = setsProps.form;
  const { clock } = useServices();
  const layout = useFormField(control, 'layout');
  const startedAt = useFormField(control, 'startedAt');
  const initialStart = timestampSchema.parse(initialValues.startedAt);
  return (
    <>
      <Segmented
        label={t('tracking')}
        options={LAYOUT_OPTIONS}
        value={layout.value}
        onChange={layout.onChange}
      />
      {layout.value === 'sets' ? (
        <SetsFields {...setsProps} />
      ) : (
        <DurationFields control={control} defId={defId} />
      )}
      <TimestampField
        key={initialStart}
        label={t('when')}
        initialValue={initialStart}
        onChange={startedAt.onChange}
        clock={clock}
      />
    </>
  );
}
