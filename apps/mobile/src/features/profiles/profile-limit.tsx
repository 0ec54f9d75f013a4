import { MAX_ACTIVE_PROFILES } from '@bht/domain/profiles';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useCommand, useEntities, type Command } from '../../data';
import { Button, Column, Notice, showToast } from '../../ui';
import { archiveProfile, restoreProfile } from './commands';
import { useActiveProfiles } from './queries';
import { t } from './strings';

const LIMIT = { max: MAX_ACTIVE_PROFILES };

export function useIsAtProfileLimit(): boolean {
  return useActiveProfiles().length >= MAX_ACTIVE_PROFILES;
}

export function useRestoreProfile(): Command<string> {
  return useCommand(restoreProfile, {
    onSuccess(outcome) {
      if (outcome === 'atLimit') showToast(t('limitNote', LIMIT));
    },
  });
}

/** For a footer. At the limit it is disabled, and says why. */
export function AddProfileButton({ onPress }: { onPress: () => void }): ReactNode {
  const isAtLimit = useIsAtProfileLimit();
  return (
    <Column grow gap={8}>
      {isAtLimit && <Notice message={t('limitNote', LIMIT)} />}
      <Button icon={Plus} label={t('addProfile')} disabled={isAtLimit} onPress={onPress} />
    </Column>
  );
}

export function ArchivedAtLimitNotices(): ReactNode {
  const acknowledge = useCommand(archiveProfile);
  return useEntities('profile')
    .filter(({ archived, archivedAtLimit }) => archived && archivedAtLimit)
    .map(({ id, name }) => (
      <Notice
        key={id}
        message={t('archivedAtLimit', { name, ...LIMIT })}
        action={
          <Button compact variant="plain" label={t('ok')} onPress={() => acknowledge.run(id)} />
        }
      />
    ));
}
