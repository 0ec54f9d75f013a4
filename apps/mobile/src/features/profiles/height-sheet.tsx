import { getHeightCm, type Profile } from '@bht/domain/profiles';
import { createPastDaySchema, daySchema, type Day } from '@bht/domain/time';
import { LENGTH_RANGE_CM, lengthCmSchema, requireValue } from '@bht/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCommand, useToday } from '../../data';
import {
  Button,
  DateField,
  formatRelativeDay,
  NumberField,
  Sheet,
  useFormField,
  useSheetDiscardGuard,
} from '../../ui';
import { saveHeight } from './commands';
import { useUnits } from './queries';
import { t } from './strings';

interface HeightSheetProps {
  profile: Profile;
  /** The day of the height to edit. Without it the sheet adds a height. */
  editedDay?: Day;
  onClose: () => void;
}

export function HeightSheet({ profile, editedDay, onClose }: HeightSheetProps): ReactNode {
  const today = useToday();
  const units = useUnits(profile);
  const initialDay = editedDay ?? today;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        heightCm: requireValue(lengthCmSchema),
        // After travel westwards, `editedDay` can be later than `today`.
        day: requireValue(editedDay ? daySchema : createPastDaySchema(today)),
      }),
    ),
    defaultValues: { heightCm: getHeightCm(profile, initialDay) ?? null, day: initialDay },
  });
  const height = useFormField(control, 'heightCm');
  const day = useFormField(control, 'day', t('dateError'));
  const save = useCommand(saveHeight, { onSuccess: onClose });
  const { discardPrompt, requestClose } = useSheetDiscardGuard(formState.isDirty, onClose);
  const submitForm = (): void =>
    void handleSubmit((values) => save.run({ ...values, profileId: profile.id }))();
  return (
    <Sheet
      title={editedDay ? formatRelativeDay(editedDay, today) : t('addHeight')}
      subtitle={profile.name}
      onClose={requestClose}
      footer={<Button grow label={t('save')} onPress={submitForm} />}
    >
      <NumberField
        {...height}
        large
        autoFocus
        label={t('height')}
        unit={units.height}
        range={LENGTH_RANGE_CM}
        onSubmitEditing={submitForm}
      />
      {!editedDay && <DateField {...day} label={t('measuredOn')} />}
      {discardPrompt}
    </Sheet>
  );
}
