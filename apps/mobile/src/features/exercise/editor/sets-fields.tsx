import { estimateSetsSec, SET_COUNT_RANGE, type ExerciseDef } from '@bht/domain/exercise';
import type { DisplayUnit } from '@bht/domain/units';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useServices } from '../../../data';
import { Button, Card, Row, Text, useFormField, useHasLargeText } from '../../../ui';
import { DurationField } from '../fields/number-fields';
import { formatDuration } from '../format-exercise';
import { t } from '../strings';
import type { EntryForm } from './entry-form';
import { SET_COLUMNS, SetRow } from './set-row';

interface SetsFieldsProps {
  form: EntryForm;
  tracking: ExerciseDef['tracking'];
  unit: DisplayUnit;
  isNew: boolean;
}

export function SetsFields({ form, tracking, unit, isNew }: SetsFieldsProps): ReactNode {
  const { control, getValues, setValue } = form;
  const { generateId } = useServices();
  const { fields, append, remove } = useFieldArray({ control, name: 'sets' });
  const sets = useWatch({ control, name: 'sets' });
  const duration = useFormField(control, 'durationSec');
  const hasLargeText = useHasLargeText();
  const typedFieldsRef = useRef(new Set<string>());
  const estimatedSec = estimateSetsSec(sets.map(({ reps }) => ({ reps: Math.max(0, reps || 0) })));

  /** Carries a typed value down to the later sets that matched it, unless done or typed in. */
  function fillDown(index: number, field: 'reps' | 'weightKg', value: number | null): void {
    const { id, [field]: previousValue } = getValues(`sets.${index}`);
    typedFieldsRef.current.add(`${id}.${field}`);
    for (const [laterIndex, set] of getValues('sets').entries()) {
      const isOpen = (isNew || set.planned) && !typedFieldsRef.current.has(`${set.id}.${field}`);
      if (laterIndex > index && isOpen && Object.is(set[field], previousValue))
        setValue(`sets.${laterIndex}.${field}`, value, {
          shouldValidate: form.formState.isSubmitted,
        });
    }
  }

  function addSet(): void {
    const lastSet = getValues('sets').at(-1);
    append({ reps: null, weightKg: null, ...lastSet, id: generateId() }, { shouldFocus: false });
  }

  return (
    <>
      <Card role="group" aria-label={t('sets')}>
        <Row aria-hidden gap={6} style={{ paddingLeft: 30, paddingRight: 38 }}>
          <Text variant="smallLabel" color="muted" style={SET_COLUMNS.reps}>
            {t('reps')}
          </Text>
          {!hasLargeText && (
            <Text variant="smallLabel" color="muted" style={SET_COLUMNS.load}>
              {t(tracking === 'weight' ? 'load' : 'addedLoad')}
            </Text>
          )}
        </Row>
        {fields.map(({ id }, index) => (
          <SetRow
            key={id}
            control={control}
            index={index}
            unit={unit}
            onEdit={(field, value) => fillDown(index, field, value)}
            canRemove={fields.length > SET_COUNT_RANGE.min}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          compact
          variant="tint"
          icon={Plus}
          label={t('addSet')}
          disabled={fields.length >= SET_COUNT_RANGE.max}
          onPress={addSet}
        />
      </Card>
      <DurationField
        {...duration}
        label={t('duration')}
        hint={t('setsDurationHint', { duration: formatDuration(estimatedSec) })}
      />
    </>
  );
}
