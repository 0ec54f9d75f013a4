import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { EmptyState, Screen, TabHeader } from '../../ui';
import { ProfilePill } from '../profiles';
import { t } from './strings';

export function DiscoverEmptyState(): ReactNode {
  return <EmptyState icon={Compass} title={t('emptyTitle')} message={t('emptyMessage')} />;
}

export function DiscoverScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title={t('title')} actions={<ProfilePill />} />}>
      <DiscoverEmptyState />
    </Screen>
  );
}
