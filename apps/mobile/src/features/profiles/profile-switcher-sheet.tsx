import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { Button, Icon, ListCard, Sheet } from '../../ui';
import { AddProfileButton } from './profile-limit';
import { ProfileRow } from './profile-row';
import { useActiveProfiles } from './queries';
import { useSelection } from './selection';
import { t } from './strings';

export function ProfileSwitcherSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { open } = useNavigator();
  const selection = useSelection();
  const profiles = useActiveProfiles();

  function openScreen(name: 'AddProfile' | 'Profiles'): void {
    onClose();
    open(name);
  }

  return (
    <Sheet
      title={t('switchProfile')}
      onClose={onClose}
      footer={<AddProfileButton onPress={() => openScreen('AddProfile')} />}
    >
      <ListCard>
        {profiles.map((profile) => (
          <ProfileRow
            key={profile.id}
            profile={profile}
            value={profile.id === selection.profile.id && <Icon icon={Check} color="strong" />}
            onPress={() => {
              selection.selectProfile(profile.id);
              onClose();
            }}
          />
        ))}
      </ListCard>
      <Button
        compact
        variant="plain"
        label={t('manageProfiles')}
        onPress={() => openScreen('Profiles')}
      />
    </Sheet>
  );
}
