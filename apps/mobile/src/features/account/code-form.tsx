import { signInCodeSchema } from '@bht/domain/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCommand } from '../../data';
import { Button, ErrorText, Row, showToast, TextField, useFormField } from '../../ui';
import { requestSignInCode, signInWithCode } from './commands';
import { describeError } from './describe-error';
import { t } from './strings';

const formSchema = z.object({ code: signInCodeSchema });

export function CodeForm({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const code = useFormField(control, 'code', t('codeError'));
  const signIn = useCommand(signInWithCode, { showsErrorInline: true });
  const resend = useCommand(requestSignInCode, {
    showsErrorInline: true,
    onSuccess: () => showToast(t('codeResent')),
  });
  const submitForm = (): void => void handleSubmit((values) => signIn.run({ ...values, email }))();
  return (
    <>
      <TextField
        {...code}
        large
        autoFocus
        label={t('code')}
        hint={t('codeHint', { email })}
        error={code.error ?? describeError(signIn.error)}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submitForm}
      />
      <Button label={t('signIn')} busy={signIn.isPending} onPress={submitForm} />
      <Row wrap justify="center">
        <Button
          compact
          variant="plain"
          label={t('resendCode')}
          busy={resend.isPending}
          onPress={() => resend.run({ email })}
        />
        <Button compact variant="plain" label={t('changeEmail')} onPress={onChangeEmail} />
      </Row>
      <ErrorText message={describeError(resend.error)} />
    </>
  );
}
