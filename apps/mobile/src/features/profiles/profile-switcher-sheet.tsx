import Check from 'lucide-react-native/icons/check';
import { startTransition, useState, type ReactNode } from 'react';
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
  const [chosenId, setChosenId] = useState(selection.profile.id);

  /** The sheet stays until the screen behind it has switched, so nothing is recorded for the wrong person. */
  function switchProfile(profileId: string): void {
    setChosenId(profileId);
    startTransition(() => {
      selection.selectProfile(profileId);
      onClose();
    });
  }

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
            value={profile.id === chosenId && <Icon icon={Check} color="strong" />}
            onPress={() => switchProfile(profile.id)}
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
