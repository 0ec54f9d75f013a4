import { MAX_ACTIVE_PROFILES } from '@bht/domain/profiles';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { ListCard, Screen, ScreenHeader } from '../../ui';
import { ArchivedProfiles } from './archived-profiles';
import { AddProfileButton, ArchivedAtLimitNotices } from './profile-limit';
import { ProfileRow } from './profile-row';
import { useActiveProfiles } from './queries';
import { t } from './strings';

export function ProfilesScreen(): ReactNode {
  const { open } = useNavigator();
  const active = useActiveProfiles();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('profiles')}
          subtitle={t('profileCount', { count: active.length, max: MAX_ACTIVE_PROFILES })}
        />
      }
      footer={<AddProfileButton onPress={() => open('AddProfile')} />}
    >
      <ArchivedAtLimitNotices />
      <ListCard>
        {active.map((profile) => (
          <ProfileRow
            key={profile.id}
            profile={profile}
            onPress={() => open('EditProfile', { profileId: profile.id })}
          />
        ))}
      </ListCard>
      <ArchivedProfiles onOpen={(profileId) => open('EditProfile', { profileId })} />
    </Screen>
  );
}
