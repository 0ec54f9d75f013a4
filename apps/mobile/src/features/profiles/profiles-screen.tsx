import { MAX_ACTIVE_PROFILES } from '@bht/domain/profiles';
import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useEntities } from '../../data';
import { useNavigator } from '../../navigation';
import { Button, ListCard, Screen, ScreenHeader, SectionHeading } from '../../ui';
import {
  AddProfileButton,
  ArchivedAtLimitNotices,
  useIsAtProfileLimit,
  useRestoreProfile,
} from './profile-limit';
import { ProfileRow } from './profile-row';
import { t } from './strings';

export function ProfilesScreen(): ReactNode {
  const { open } = useNavigator();
  const [archived, active] = partition(useEntities('profile'), (profile) => profile.archived);
  const isAtLimit = useIsAtProfileLimit();
  const restore = useRestoreProfile();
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
      {archived.length > 0 && (
        <>
          <SectionHeading title={t('archived')} />
          <ListCard>
            {archived.map((profile) => (
              <ProfileRow
                key={profile.id}
                profile={profile}
                onPress={() => open('EditProfile', { profileId: profile.id })}
                action={
                  <Button
                    compact
                    variant="tint"
                    label={t('restore')}
                    accessibleName={t('restoreProfile', { name: profile.name })}
                    disabled={isAtLimit}
                    onPress={() => restore.run(profile.id)}
                  />
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
