import { scaleUserSchema, type ScaleUser } from '@bht/domain/devices';
import type { Profile } from '@bht/domain/profiles';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, Sheet, TextField, useFormField, useSheetDiscardGuard } from '../../../ui';
import { t } from '../strings';

const formSchema = z.object({
  userId: z
    .string()
    .trim()
    .transform((text) => text.replace(/^0+(?=\d)/, ''))
    .pipe(scaleUserSchema.shape.userId),
  consentCode: z
    .string()
    .trim()
    .regex(/^\d*$/)
    .transform((text) => (text === '' ? undefined : Number(text)))
    .pipe(scaleUserSchema.shape.consentCode),
});

interface ScaleUserSheetProps {
  profile: Profile;
  user: ScaleUser | undefined;
  hasConsentCode: boolean;
  /** Receives undefined to unlink the profile. */
  onSave: (user: ScaleUser | undefined) => void;
  onClose: () => void;
}

export function ScaleUserSheet({
  profile,
  user,
  hasConsentCode,
  onSave,
  onClose,
}: ScaleUserSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      userId: user?.userId ?? '',
      consentCode: user?.consentCode?.toString().padStart(4, '0') ?? '',
    },
  });
  const userId = useFormField(control, 'userId', t('userNumberError'));
  const consentCode = useFormField(control, 'consentCode', t('codeError'));
  const { discardPrompt, requestClose } = useSheetDiscardGuard(formState.isDirty, onClose);
  const submitForm = (): void =>
    void handleSubmit((values) =>
      onSave({ ...values, isCreatedByApp: values.userId === user?.userId && user.isCreatedByApp }),
    )();
  return (
    <Sheet
      title={t('scaleUser')}
      subtitle={profile.name}
      onClose={requestClose}
      footer={
        <>
          {user && (
            <Button
              variant="tint"
              tone="neutral"
              label={t('unlink')}
              onPress={() => onSave(undefined)}
            />
          )}
          <Button grow label={t('save')} onPress={submitForm} />
        </>
      }
    >
      <TextField
        {...userId}
        keyboardType="number-pad"
        label={t('userNumber')}
        hint={t('userNumberHint')}
      />
      {hasConsentCode && (
        <TextField
          {...consentCode}
          keyboardType="number-pad"
          label={t('code')}
          hint={t('codeHint')}
          onSubmitEditing={submitForm}
        />
      )}
      {discardPrompt}
    </Sheet>
  );
}
