import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { EmptyState, Screen, TabHeader } from '../../ui';
import { ProfilePill } from '../profiles';
import { t } from './strings';

export function HabitsEmptyState(): ReactNode {
  return <EmptyState icon={Sprout} title={t('emptyTitle')} message={t('emptyMessage')} />;
}

export function HabitsScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title={t('title')} actions={<ProfilePill />} />}>
      <HabitsEmptyState />
    </Screen>
  );
}
