import type { Profile } from '@bht/domain/profiles';
import { WEIGHT_RANGE_KG, weightKgSchema } from '@bht/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCommand } from '../../data';
import { Button, NumberField, Sheet, useFormField, useSheetDiscardGuard } from '../../ui';
import { updateProfile, useUnits } from '../profiles';
import { t } from './strings';

const formSchema = z.object({ goalWeightKg: weightKgSchema.nullable() });

export function GoalSheet({
  profile,
  onClose,
}: {
  profile: Profile;
  onClose: () => void;
}): ReactNode {
  const units = useUnits(profile);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { goalWeightKg: profile.goalWeightKg ?? null },
  });
  const goalWeight = useFormField(control, 'goalWeightKg');
  const save = useCommand(updateProfile, { onSuccess: onClose });
  const { discardPrompt, requestClose } = useSheetDiscardGuard(formState.isDirty, onClose);
  const submitForm = (): void =>
    void handleSubmit((values) => save.run({ ...values, profileId: profile.id }))();
  return (
    <Sheet
      title={t('setGoal')}
      subtitle={profile.name}
      onClose={requestClose}
      footer={<Button grow label={t('save')} onPress={submitForm} />}
    >
      <NumberField
        {...goalWeight}
        large
        autoFocus
        label={t('goalWeight')}
        hint={t('goalHint')}
        unit={units.weight}
        range={WEIGHT_RANGE_KG}
        onSubmitEditing={submitForm}
      />
      {discardPrompt}
    </Sheet>
  );
}
