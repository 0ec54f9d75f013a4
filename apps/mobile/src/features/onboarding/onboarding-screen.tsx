import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SYNC_STATE, useCommand, useServices, useStoreQuery } from '../../data';
import { Button, Column, EmptyState, Screen, Text } from '../../ui';
import { ProfileFormScreen } from '../profiles';
import { createFirstProfile } from './create-first-profile';
import { t } from './strings';

function FirstPullScreen(): ReactNode {
  const { recordSync } = useServices();
  const { error, isRunning } = useStore(recordSync.status);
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
    </Screen>
  );
}

/** Waits for the first pull, so that a second phone does not create a second "first" profile. */
export function OnboardingScreen(): ReactNode {
  const create = useCommand(createFirstProfile);
  const isAccountEmpty = useStoreQuery({
    key: ['isAccountEmpty'],
    topics: [SYNC_STATE.key, 'profile'],
    load: async (store) =>
      (await store.getPreference(SYNC_STATE)).completedAtMs !== null &&
      (await store.list('profile')).every(({ archived }) => archived),
  });
  if (!isAccountEmpty) return <FirstPullScreen />;
  return (
    <ProfileFormScreen
      offersUnits
      initialType="self"
      submitLabel={t('create')}
      onSubmit={create.run}
      header={
        <Column gap={2} style={{ paddingHorizontal: 4 }}>
          <Text role="heading" variant="title">
            {t('title')}
          </Text>
          <Text color="muted">{t('introduction')}</Text>
        </Column>
      }
    />
  );
}
