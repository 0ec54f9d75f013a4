import type { Profile } from '@bht/domain/profiles';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui';

export function ProfileAvatar({ profile, size }: { profile: Profile; size?: number }): ReactNode {
  return <Avatar name={profile.name} size={size} />;
}
