import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { EmptyState, Screen, ScreenHeader } from '../../ui';
import { t } from './strings';

export function ExerciseScreen(): ReactNode {
  return (
    <Screen tone="exercise" header={<ScreenHeader title={t('title')} />}>
      <EmptyState icon={Dumbbell} title={t('emptyTitle')} message={t('prompt')} />
    </Screen>
  );
}
