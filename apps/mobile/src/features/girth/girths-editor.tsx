import type { GirthPart, MeasureRecord } from '@bht/domain/body';
import { getSubject, type Profile } from '@bht/domain/profiles';
import { createTimestampOnDay, getDay, type Day, type Timestamp } from '@bht/domain/time';
import { LENGTH_RANGE_CM } from '@bht/domain/validation';
import { isEqual } from 'es-toolkit/predicate';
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
  useDiscardGuard,
} from '../../ui';
import { useUnits } from '../profiles';
import { RecordMenuButton } from '../records';
import { PartPicker } from './part-picker';
import { useDayGirths } from './queries';
import { RateCard } from './rate-card';
import { t } from './strings';
import { TapeStatus } from './tape-status';
import { useGirthsDraft } from './use-girths-draft';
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
  initialPart,
  record,
}: GirthsEditorProps): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  const { girth: unit } = useUnits(profile);
  const [initial] = useState(
    () => record ?? { parts: {}, measuredAt: createTimestampOnDay(initialDay, clock.now()) },
  );
  const [measuredAt, setMeasuredAt] = useState<Timestamp | null>(initial.measuredAt);
  const [showsErrors, setShowsErrors] = useState(false);
  const draft = useGirthsDraft(profile, initial.parts, initialPart);
  const { selected, nextPart, girths, invalidParts } = draft;
  // Deferred, so that loading another day's girths does not replace the form with a spinner.
  const day = useDeferredValue(getDay(measuredAt ?? initial.measuredAt));
  const otherGirths = useDayGirths(profile.id, day, record?.id);
  const { discardPrompt, closeScreen } = useDiscardGuard(
    measuredAt !== initial.measuredAt || !isEqual(girths, initial.parts),
  );
  const { submit, jumpPrompt } = useGirthsSubmit({ profile, record, onSaved: closeScreen });
  const isEmpty = Object.keys(girths).length === 0;

  function submitForm(): void {
    const [invalidPart] = invalidParts;
    setShowsErrors(true);
    if (invalidPart) draft.selectPart(invalidPart);
    else if (measuredAt && !isEmpty) submit({ measuredAt, parts: girths });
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
              onPress={() => draft.selectPart(nextPart)}
            />
          )}
          <Button grow label={t('save')} onPress={submitForm} />
        </>
      }
    >
      <NumberField
        large
        label={t(`part.${selected}`)}
        hint={t(profile.type === 'pet' ? 'petHint' : `hint.${selected}`)}
        unit={unit}
        range={LENGTH_RANGE_CM}
        value={girths[selected] ?? null}
        invalid={showsErrors && invalidParts.includes(selected)}
        error={showsErrors && isEmpty ? t('nothingEntered') : undefined}
        onChange={draft.typeGirth}
        onSubmitEditing={() => draft.selectPart(nextPart ?? selected)}
      />
      <PartPicker
        parts={draft.parts}
        girths={girths}
        unit={unit}
        selected={selected}
        onSelect={draft.selectPart}
      />
      <RateCard
        girths={{ ...otherGirths, ...draft.validGirths }}
        subject={getSubject(profile, day)}
      />
      {!record && <TapeStatus part={selected} unit={unit} onCapture={draft.captureGirth} />}
      <TimestampField
        label={t('when')}
        initialValue={initial.measuredAt}
        clock={clock}
        onChange={setMeasuredAt}
      />
      {discardPrompt}
      {jumpPrompt}
    </Screen>
  );
}
