import type { ReactNode } from 'react';
import { SYNC_STATE, usePreference } from '../../data';
import { Card, ProgressBar, Text } from '../../ui';
import { t } from './strings';

export function FirstSyncProgress(): ReactNode {
  const { cursor, latestVersion, completedAtMs } = usePreference(SYNC_STATE);
  if (completedAtMs !== null) return null;
  return (
    <Card>
      <Text color="muted">{t('firstSyncMessage')}</Text>
      <ProgressBar label={t('firstSync')} fraction={cursor / Math.max(latestVersion, 1)} />
    </Card>
  );
}
