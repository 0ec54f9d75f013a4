import { getSubject, type Profile } from '@bht/domain/profiles';
import { createTimestampOnDay, timestampSchema, type Day } from '@bht/domain/time';
import { WEIGHT_RANGE_KG } from '@bht/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../../data';
import { useNavigator } from '../../navigation';
import {
  Button,
  NumberField,
  Row,
  Sheet,
  TimestampField,
  useFormField,
  useSheetDiscardGuard,
} from '../../ui';
import { useUnits } from '../profiles';
import { InArmsFields } from './in-arms-fields';
import { useLatestReading } from './queries';
import { createManualReading, readingFormSchema, toFormValues } from './reading-form';
import { t } from './strings';
import { useReadingSubmit } from './use-reading-submit';

interface WeightEntrySheetProps {
  profile: Profile;
  day: Day;
  onClose: () => void;
  /** Called when the entry is saved, or continues on the full form. */
  onSaved?: () => void;
  /** Offers the scale as an alternative to typing. */
  onUseScale?: () => void;
}

export function WeightEntrySheet({
  profile,
  day,
  onClose,
  onSaved,
  onUseScale,
}: WeightEntrySheetProps): ReactNode {
  const { clock, generateId } = useServices();
  const { open } = useNavigator();
  const units = useUnits(profile);
  const latest = useLatestReading(profile.id, day);
  const [original] = useState(() =>
    createManualReading({
      id: generateId(),
      profileId: profile.id,
      measuredAt: createTimestampOnDay(day, clock.now()),
      weightKg: latest?.weightKg,
    }),
  );
  const [isInArms, setIsInArms] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(readingFormSchema),
    defaultValues: toFormValues(original),
  });
  const weight = useFormField(control, 'weightKg');
  const measuredAt = useFormField(control, 'measuredAt');
  const { submit, jumpPrompt } = useReadingSubmit({ profile, original, onSaved: finishEntry });
  const { discardPrompt, requestClose } = useSheetDiscardGuard(formState.isDirty, onClose);
  const submitForm = (): void => void handleSubmit((values) => submit(values))();
  const offersInArms = !isInArms && getSubject(profile, day).category !== 'adult';

  function finishEntry(): void {
    onClose();
    onSaved?.();
  }

  function openFullForm(): void {
    finishEntry();
    const draft = {
      weightKg: weight.value || undefined,
      measuredAt: timestampSchema.parse(measuredAt.value ?? original.measuredAt),
    };
    open('AddReading', { profileId: profile.id, draft });
  }

  return (
    <Sheet
      title={t('addWeight')}
      subtitle={profile.name}
      onClose={requestClose}
      footer={<Button grow label={t('save')} onPress={submitForm} />}
    >
      {onUseScale && (
        <Button
          variant="tint"
          icon={Bluetooth}
          label={t('measureWithScale')}
          onPress={() => {
            onClose();
            onUseScale();
          }}
        />
      )}
      {isInArms && <InArmsFields name={profile.name} onChange={weight.onChange} />}
      <NumberField
        {...weight}
        large
        autoFocus
        label={t('weight')}
        unit={units.weight}
        range={WEIGHT_RANGE_KG}
        onSubmitEditing={submitForm}
      />
      <TimestampField
        label={t('when')}
        initialValue={original.measuredAt}
        clock={clock}
        onChange={measuredAt.onChange}
      />
      <Row wrap justify="center">
        {offersInArms && (
          <Button
            compact
            variant="plain"
            label={t('typeInArms')}
            onPress={() => setIsInArms(true)}
          />
        )}
        {profile.type !== 'pet' && (
          <Button compact variant="plain" label={t('moreValues')} onPress={openFullForm} />
        )}
      </Row>
      {jumpPrompt}
      {discardPrompt}
    </Sheet>
  );
}
