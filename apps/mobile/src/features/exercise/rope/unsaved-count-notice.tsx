import { use, type ReactNode } from 'react';
import { usePreference } from '../../../data';
import { ListPaneContext, useNavigator } from '../../../navigation';
import { Button, Notice } from '../../../ui';
import type { HomeCardProps } from '../../feature';
import { t } from '../strings';
import { getRopeDraft } from './drafts';
import { JumpRopeIcon } from './jump-rope-icon';

export function UnsavedCountNotice({ profile }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  const draft = usePreference(getRopeDraft(profile.id));
  // A tablet shows Home beside the workout in progress.
  const isRopeOpen = use(ListPaneContext)?.detailRoute?.name === 'JumpRope';
  if (!draft || isRopeOpen) return null;
  return (
    <Notice
      icon={JumpRopeIcon}
      tone="exercise"
      message={t('unsavedJumps', { count: draft.count.jumps })}
      action={
        <Button
          compact
          variant="plain"
          tone="exercise"
          label={t('reviewCount')}
          onPress={() => open('JumpRope', { profileId: profile.id })}
        />
      }
    />
  );
}
