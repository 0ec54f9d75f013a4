import type { ReactNode } from 'react';
import { Column, Screen, Text } from '../../ui';
import { PrivacyButton } from '../privacy';
import { SignInArtwork } from './sign-in-artwork';
import { SignInForm } from './sign-in-form';
import { t } from './strings';

export function SignInScreen(): ReactNode {
  return (
    <Screen narrow>
      <Column gap={8} justify="center" style={{ flexGrow: 1, paddingVertical: 16 }}>
        <SignInArtwork />
        <Text role="heading" variant="title" align="center">
          {t('appName')}
        </Text>
        <Text color="muted" align="center">
          {t('tagline')}
        </Text>
      </Column>
      <SignInForm />
      <Column>
        <Text variant="caption" color="muted" align="center">
          {t('footnote')}
        </Text>
        <PrivacyButton />
      </Column>
    </Screen>
  );
}
