import type { ReactNode } from 'react';
import { formatFullDay, joinCaption, ScreenHeader } from '../../ui';
import { ProfileAvatarButton } from './profile-buttons';
import { useSelection } from './selection';

/** The header of a pushed screen that follows the selected person and day. */
export function SelectionHeader({ title }: { title: string }): ReactNode {
  const { profile, day, today } = useSelection();
  return (
    <ScreenHeader
      title={title}
      subtitle={joinCaption(profile.name, formatFullDay(day, today))}
      actions={<ProfileAvatarButton />}
    />
  );
}
