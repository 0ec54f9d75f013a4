import type { ReactNode } from 'react';
import { Card, Screen, ScreenHeader, Text } from '../../../ui';
import { t } from '../strings';
import { RestoreButton } from './restore-button';
import { SaveBackupCard } from './save-backup-card';

export function BackupScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title={t('backup')} />}>
      <SaveBackupCard />
      <Card gap={12}>
        <Text variant="heading">{t('restoreTitle')}</Text>
        <Text color="muted">{t('restoreMessage')}</Text>
        <RestoreButton />
      </Card>
    </Screen>
  );
}
