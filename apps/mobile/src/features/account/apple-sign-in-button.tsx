import type { ReactNode } from 'react';
import { useCommand, useServices } from '../../data';
import { Column, Divider, ErrorText, HEIGHT, Row, Text, useTheme } from '../../ui';
import { signInWithApple } from './commands';
import { describeError } from './describe-error';
import { t } from './strings';

export function AppleSignInButton(): ReactNode {
  const { appleSignIn } = useServices();
  const { isDark } = useTheme();
  const signIn = useCommand(signInWithApple, { showsErrorInline: true });
  if (!appleSignIn) return null;
  return (
    <>
      <Row gap={12}>
        <Column grow>
          <Divider />
        </Column>
        <Text variant="caption" color="muted">
          {t('or')}
        </Text>
        <Column grow>
          <Divider />
        </Column>
      </Row>
      <appleSignIn.Button isDark={isDark} height={HEIGHT.button} onPress={() => signIn.run()} />
      <ErrorText message={describeError(signIn.error)} />
    </>
  );
}
