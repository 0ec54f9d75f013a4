import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { EmptyState, Screen, ScreenHeader } from '../../ui';
import { t } from './strings';

export function DietScreen(): ReactNode {
  return (
    <Screen tone="diet" header={<ScreenHeader title={t('title')} />}>
      <EmptyState icon={Utensils} title={t('emptyTitle')} message={t('prompt')} />
    </Screen>
  );
}
