import { DAILY_TARGET_RANGE_KCAL, dietTargetSchema } from '@bht/domain/diet';
import type { Profile } from '@bht/domain/profiles';
import { KCAL_UNIT } from '@bht/domain/units';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCommand } from '../../../data';
import { Button, NumberField, Sheet, useFormField, useSheetDiscardGuard } from '../../../ui';
import { t } from '../strings';
import { saveTarget } from './commands';

const formSchema = z.object({ dailyKcal: dietTargetSchema.shape.dailyKcal.unwrap().nullable() });

interface TargetSheetProps {
  profile: Profile;
  targetKcal: number | undefined;
  onClose: () => void;
}

export function TargetSheet({ profile, targetKcal, onClose }: TargetSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { dailyKcal: targetKcal ?? null },
  });
  const dailyKcal = useFormField(control, 'dailyKcal');
  const { discardPrompt, requestClose } = useSheetDiscardGuard(formState.isDirty, onClose);
  const save = useCommand(saveTarget, { onSuccess: onClose });
  const submitForm = handleSubmit((values) => save.run({ ...values, profileId: profile.id }));
  return (
    <Sheet
      tone="diet"
      title={t('setTarget')}
      subtitle={profile.name}
      onClose={requestClose}
      footer={<Button grow label={t('save')} onPress={() => void submitForm()} />}
    >
      <NumberField
        {...dailyKcal}
        large
        autoFocus
        label={t('target')}
        hint={t('targetHint')}
        unit={KCAL_UNIT}
        range={DAILY_TARGET_RANGE_KCAL}
        onSubmitEditing={() => void submitForm()}
      />
      {discardPrompt}
    </Sheet>
  );
}
