import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  IS_SESSION_EXPIRED,
  SYNC_STATE,
  usePreference,
  useServices,
  useStoreQuery,
} from '../../data';
import { Button, EmptyState, ListCard, Screen } from '../../ui';
import { SignInScreen, SignOutRow } from '../account';
import { FirstProfileScreen } from './first-profile-screen';
import { t } from './strings';

function FirstPullScreen(): ReactNode {
  const { recordSync } = useServices();
  const { error, isRunning } = useStore(recordSync.status);
  const isSessionExpired = usePreference(IS_SESSION_EXPIRED);
  if (isSessionExpired) return <SignInScreen />;
  return (
    <Screen narrow>
      {error ? (
        <EmptyState icon={CloudOff} title={t('unreachableTitle')} message={t('unreachableMessage')}>
          <Button label={t('tryAgain')} busy={isRunning} onPress={recordSync.trigger} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={CloudDownload}
          title={t('fetchingTitle')}
          message={t('fetchingMessage')}
        />
      )}
      <ListCard>
        <SignOutRow />
      </ListCard>
    </Screen>
  );
}

/** Waits for the first pull, so that a second phone does not create a second "first" profile. */
export function OnboardingScreen(): ReactNode {
  const isAccountEmpty = useStoreQuery({
    key: ['isAccountEmpty'],
    topics: [SYNC_STATE.key, 'profile'],
    load: async (store) =>
      (await store.getPreference(SYNC_STATE)).completedAtMs !== null &&
      (await store.list('profile')).every(({ archived }) => archived),
  });
  return isAccountEmpty ? <FirstProfileScreen /> : <FirstPullScreen />;
}
