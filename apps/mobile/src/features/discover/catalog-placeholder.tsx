import CloudOff from 'lucide-react-native/icons/cloud-off';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { Button, EmptyState, LoadingState } from '../../ui';
import type { CatalogState } from '../catalog';
import { t } from './strings';

interface CatalogPlaceholderProps {
  catalog: CatalogState<unknown>;
  /** What it means if the catalogue is current and still has nothing to show. */
  absence: 'empty' | 'missing';
}

export function CatalogPlaceholder({
  catalog: { status, refresh },
  absence,
}: CatalogPlaceholderProps): ReactNode {
  if (status === 'loading') return <LoadingState />;
  if (status === 'current')
    return (
      <EmptyState icon={Compass} title={t(`${absence}Title`)} message={t(`${absence}Message`)} />
    );
  return (
    <EmptyState icon={CloudOff} title={t('offlineTitle')} message={t('offlineMessage')}>
      <Button label={t('tryAgain')} onPress={refresh} />
    </EmptyState>
  );
}
