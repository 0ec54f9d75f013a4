import type { Profile } from '@bht/domain/profiles';
import type { ComponentProps, ReactNode } from 'react';
import { ListRow } from '../../ui';
import { ProfileAvatar } from './profile-avatar';
import { t } from './strings';

interface ProfileRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'caption' | 'value' | 'action' | 'onPress'
> {
  profile: Profile;
}

/** `caption` defaults to the profile's type. */
export function ProfileRow({
  profile,
  caption = t(`type.${profile.type}`),
  ...row
}: ProfileRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      leading={<ProfileAvatar profile={profile} size={40} />}
      title={profile.name}
      caption={caption}
    />
  );
}
