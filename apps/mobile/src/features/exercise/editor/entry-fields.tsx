import type { ExerciseDef } from '@bht/domain/exercise';
import type { Timestamp } from '@bht/domain/time';
import type { DisplayUnit } from '@bht/domain/units';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useServices } from '../../../data';
import { Segmented, TimestampField, useFormField } from '../../../ui';
import { LAYOUT_OPTIONS } from '../fields/layout-options';
import { t } from '../strings';
import { DurationFields } from './duration-fields';
import {
  createEntryFormSchema,
  toFormValues,
  type EntryFormOutput,
  type EntryFormValues,
} from './entry-form';
import { SetsFields } from './sets-fields';

type EntryForm = UseFormReturn<EntryFormValues, unknown, EntryFormOutput>;

export function useEntryForm(
  initial: EntryFormOutput,
  tracking: ExerciseDef['tracking'],
): EntryForm {
  const { generateId } = useServices();
  const [defaultValues] = useState(() => toFormValues(initial, tracking, generateId));
  return useForm({ resolver: zodResolver(createEntryFormSchema(tracking)), defaultValues });
}

interface EntryFieldsProps {
  form: EntryForm;
  defId: string;
  tracking: ExerciseDef['tracking'];
  unit: DisplayUnit;
  initialStart: Timestamp;
  isNew: boolean;
}

export function EntryFields({ defId, initialStart, ...setsProps }: EntryFieldsProps): ReactNode {
  const { control } = setsProps.form;
  const { clock } = useServices();
  const layout = useFormField(control, 'layout');
  const startedAt = useFormField(control, 'startedAt');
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
        label={t('when')}
        initialValue={initialStart}
        onChange={startedAt.onChange}
        clock={clock}
      />
    </>
  );
}
