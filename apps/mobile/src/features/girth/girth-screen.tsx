import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { EmptyState, Screen, ScreenHeader } from '../../ui';
import { t } from './strings';

export function GirthScreen(): ReactNode {
  return (
    <Screen tone="girth" header={<ScreenHeader title={t('title')} />}>
      <EmptyState icon={Ruler} title={t('emptyTitle')} message={t('prompt')} />
    </Screen>
  );
}
