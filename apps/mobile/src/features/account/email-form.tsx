import { emailSchema } from '@bht/domain/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCommand } from '../../data';
import { Button, TextField, useFormField } from '../../ui';
import { requestSignInCode } from './commands';
import { describeError } from './describe-error';
import { t } from './strings';

const formSchema = z.object({ email: emailSchema });

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const email = useFormField(control, 'email', t('emailError'));
  const request = useCommand(requestSignInCode, {
    showsErrorInline: true,
    onSuccess: (_, input) => onCodeSent(input.email),
  });
  const submitForm = (): void => void handleSubmit(request.run)();
  return (
    <>
      <TextField
        {...email}
        label={t('email')}
        icon={Mail}
        error={email.error ?? describeError(request.error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      <Button label={t('sendCode')} busy={request.isPending} onPress={submitForm} />
    </>
  );
}
