import { useEffect, type ReactNode } from 'react';
import { ACCOUNT, IS_SESSION_EXPIRED, usePreference } from '../../data';
import { useNavigator } from '../../navigation';
import { Notice, Screen, ScreenHeader } from '../../ui';
import { SignInForm } from './sign-in-form';
import { t } from './strings';

export function SignInAgainScreen(): ReactNode {
  const { goBack } = useNavigator();
  const account = usePreference(ACCOUNT);
  const isExpired = usePreference(IS_SESSION_EXPIRED);
  useEffect(() => {
    if (!isExpired) goBack();
  }, [isExpired, goBack]);

  return (
    <Screen narrow header={<ScreenHeader dismiss="close" title={t('signInAgain')} />}>
      <Notice message={t('signInAgainMessage')} />
      <SignInForm initialEmail={account?.email ?? ''} />
    </Screen>
  );
}
