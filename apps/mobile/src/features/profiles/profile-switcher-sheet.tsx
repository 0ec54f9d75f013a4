import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon, ListCard, ListRow, Sheet } from '../../ui';
import { ProfileAvatar } from './profile-avatar';
import { useActiveProfiles } from './queries';
import { useSelection } from './selection';
import { t } from './strings';

export function ProfileSwitcherSheet({ onClose }: { onClose: () => void }): ReactNode {
  const selection = useSelection();
  const profiles = useActiveProfiles();
  return (
    <Sheet title={t('switchProfile')} onClose={onClose}>
      <ListCard>
        {profiles.map((profile) => (
          <ListRow
            key={profile.id}
            leading={<ProfileAvatar profile={profile} size={40} />}
            title={profile.name}
            caption={t(`type.${profile.type}`)}
            value={profile.id === selection.profile.id && <Icon icon={Check} color="strong" />}
            onPress={() => {
              selection.selectProfile(profile.id);
              onClose();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
