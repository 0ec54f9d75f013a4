import { useState, type ReactNode } from 'react';
import { Column } from '../../ui';
import { AppleSignInButton } from './apple-sign-in-button';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

export function SignInForm({ initialEmail = '' }: { initialEmail?: string }): ReactNode {
  const [{ email, isCodeSent }, setStep] = useState({ email: initialEmail, isCodeSent: false });
  return (
    <Column gap={12}>
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
      ) : (
        <EmailForm
          initialEmail={email}
          onCodeSent={(sentTo) => setStep({ email: sentTo, isCodeSent: true })}
        />
      )}
      {!isCodeSent && <AppleSignInButton />}
    </Column>
  );
}
