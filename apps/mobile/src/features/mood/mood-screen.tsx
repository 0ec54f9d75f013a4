import Smile from 'lucide-react-native/icons/smile';
import type { ReactNode } from 'react';
import { EmptyState, Screen, ScreenHeader } from '../../ui';
import { t } from './strings';

export function MoodScreen(): ReactNode {
  return (
    <Screen tone="mood" header={<ScreenHeader title={t('title')} />}>
      <EmptyState icon={Smile} title={t('emptyTitle')} message={t('prompt')} />
    </Screen>
  );
}
