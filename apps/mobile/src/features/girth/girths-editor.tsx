import { findNextPart, listGirthParts, type GirthPart, type MeasureRecord } from '@bht/domain/body';
import { getSubject, type Profile } from '@bht/domain/profiles';
import { createTimestampOnDay, getDay, timestampSchema, type Day } from '@bht/domain/time';
import { LENGTH_RANGE_CM } from '@bht/domain/validation';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useServices, useToday } from '../../data';
import {
  Button,
  formatFullDay,
  joinCaption,
  NumberField,
  Screen,
  ScreenHeader,
  TimestampField,
  useFormField,
} from '../../ui';
import { useDraftForm } from '../forms';
import { useUnits } from '../profiles';
import { RecordMenuButton } from '../records';
import { girthsFormSchema, pickValidGirths, toFormValues } from './girths-form';
import { PartPicker } from './part-picker';
import { useDayGirths } from './queries';
import { RateCard } from './rate-card';
import { t } from './strings';
import { TapeStatus } from './tape-status';
import { useGirthsSubmit } from './use-girths-submit';

interface GirthsEditorProps {
  profile: Profile;
  initialDay: Day;
  initialPart?: GirthPart;
  /** The record being edited. Without it a new one is added. */
  record?: MeasureRecord;
}

export function GirthsEditor({
  profile,
  initialDay,
  initialPart = 'waist',
  record,
}: GirthsEditorProps): ReactNode {
  const { clock, generateId } = useServices();
  const today = useToday();
  const { girth: unit } = useUnits(profile);
  const { form, original, initialValues, draftNotice, discardPrompt, closeScreen } = useDraftForm({
    ownerId: record?.id ?? profile.id,
    name: 'girths',
    getOriginal: () =>
      record ?? {
        id: generateId(),
        profileId: profile.id,
        measuredAt: createTimestampOnDay(initialDay, clock.now()),
        parts: {},
      },
    toFormValues,
    schema: girthsFormSchema,
  });
  const typedParts = useFormField(form.control, 'parts');
  const measuredAt = useFormField(form.control, 'measuredAt');
  const [selected, setSelected] = useState(initialPart);
  const { submit, jumpPrompt } = useGirthsSubmit({ profile, original, onSaved: closeScreen });
  // Deferred, so that loading another day's girths does not replace the form with a spinner.
  const day = useDeferredValue(
    getDay(timestampSchema.parse(measuredAt.value ?? original.measuredAt)),
  );
  const otherGirths = useDayGirths(profile.id, day, record?.id);

  const parts = listGirthParts(profile, original.parts);
  const girths = pickValidGirths(typedParts.value);
  const nextPart = findNextPart(parts, selected, girths);
  const invalidParts = parts.filter((part) => typedParts.value[part] !== null && !(part in girths));
  const submitForm = form.handleSubmit(
    (values) => submit(values),
    () => setSelected(invalidParts[0] ?? selected),
  );

  function changeGirth(girthCm: number | null): void {
    typedParts.onChange({ ...typedParts.value, [selected]: girthCm });
  }

  function selectNextPart(): void {
    setSelected(nextPart ?? selected);
  }

  function captureGirth(girthCm: number): void {
    changeGirth(girthCm);
    selectNextPart();
  }

  return (
    <Screen
      tone="girth"
      header={
        <ScreenHeader
          dismiss="close"
          title={t(record ? 'edit' : 'tapeMeasure')}
          subtitle={joinCaption(profile.name, formatFullDay(day, today))}
          actions={
            record && (
              <RecordMenuButton
                kind="measureRecord"
                recordIds={[record.id]}
                profileId={profile.id}
                title={t('title')}
                onDone={closeScreen}
              />
            )
          }
        />
      }
      footer={
        <>
          {nextPart && (
            <Button
              variant="tint"
              label={t('nextPart', { part: t(`part.${nextPart}`) })}
              onPress={selectNextPart}
            />
          )}
          <Button grow label={t('save')} onPress={() => void submitForm()} />
        </>
      }
    >
      {draftNotice}
      <NumberField
        large
        label={t(`part.${selected}`)}
        hint={t(profile.type === 'pet' ? 'petHint' : `hint.${selected}`)}
        unit={unit}
        range={LENGTH_RANGE_CM}
        value={typedParts.value[selected]}
        invalid={typedParts.invalid && invalidParts.includes(selected)}
        error={typedParts.invalid && invalidParts.length === 0 ? t('nothingEntered') : undefined}
        onChange={changeGirth}
        onSubmitEditing={selectNextPart}
      />
      <PartPicker
        parts={parts}
        girths={typedParts.value}
        unit={unit}
        selected={selected}
        onSelect={setSelected}
      />
      <RateCard girths={{ ...otherGirths, ...girths }} subject={getSubject(profile, day)} />
      {!record && <TapeStatus part={selected} unit={unit} onCapture={captureGirth} />}
      <TimestampField
        key={initialValues.measuredAt}
        label={t('when')}
        initialValue={timestampSchema.parse(initialValues.measuredAt)}
        clock={clock}
        onChange={measuredAt.onChange}
      />
      {discardPrompt}
      {jumpPrompt}
    </Screen>
  );
}
