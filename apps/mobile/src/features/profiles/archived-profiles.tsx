import type { ReactNode } from 'react';
import { useEntities } from '../../data';
import { Button, ListSection } from '../../ui';
import { useIsAtProfileLimit, useRestoreProfile } from './profile-limit';
import { ProfileRow } from './profile-row';
import { t } from './strings';

/** Renders nothing if no profile is archived. */
export function ArchivedProfiles({ onOpen }: { onOpen?: (profileId: string) => void }): ReactNode {
  const profiles = useEntities('profile').filter(({ archived }) => archived);
  const isAtLimit = useIsAtProfileLimit();
  const restore = useRestoreProfile();
  return (
    <ListSection title={t('archived')}>
      {profiles.map((profile) => (
        <ProfileRow
          key={profile.id}
          profile={profile}
          onPress={onOpen && (() => onOpen(profile.id))}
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
    </ListSection>
  );
}
