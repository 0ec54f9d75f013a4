import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { IS_SESSION_EXPIRED, usePreference } from '../../data';
import { useNavigator } from '../../navigation';
import { Button, Notice } from '../../ui';
import { t } from './strings';

export function SessionExpiredNotice(): ReactNode {
  const { open } = useNavigator();
  if (!usePreference(IS_SESSION_EXPIRED)) return null;
  return (
    <Notice
      tone="habit"
      icon={KeyRound}
      message={t('expired')}
      action={<Button compact label={t('signIn')} onPress={() => open('SignInAgain')} />}
    />
  );
}
