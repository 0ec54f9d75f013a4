import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { countPendingRecords, useServices, useStoreQuery } from '../../data';
import { Button } from '../../ui';
import { t } from './strings';

export function PendingBadge(): ReactNode {
  const { recordSync } = useServices();
  const count = useStoreQuery({
    key: ['pendingCount'],
    topics: ['outbox'],
    load: countPendingRecords,
  });
  if (count === 0) return null;
  return (
    <Button
      compact
      variant="tint"
      tone="neutral"
      icon={CloudUpload}
      label={t('pending', { count })}
      onPress={recordSync.trigger}
    />
  );
}
