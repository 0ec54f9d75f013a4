import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { ListRow } from '../../ui';
import { usePendingCount, useSyncError } from './queries';
import { t } from './strings';

export function SyncRow(): ReactNode {
  const { open } = useNavigator();
  const count = usePendingCount();
  const status = useSyncError() ? 'failing' : 'upToDate';
  return (
    <ListRow
      icon={RefreshCw}
      title={t('title')}
      caption={t(count > 0 ? 'pending' : status, { count })}
      onPress={() => open('Sync')}
    />
  );
}
