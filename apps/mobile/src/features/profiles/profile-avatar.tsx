import type { Profile } from '@bht/domain/profiles';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui';
import { usePhotoUri } from '../photos';

export function ProfileAvatar({ profile, size }: { profile: Profile; size?: number }): ReactNode {
  const photoUri = usePhotoUri(profile.avatarId);
  return <Avatar name={profile.name} photoUri={photoUri} size={size} />;
}
