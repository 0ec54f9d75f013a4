import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactNode } from 'react';
import { EmptyState, Screen, TabHeader } from '../../ui';
import { ProfilePill } from '../profiles';
import { t } from './strings';

export function RecordsEmptyState(): ReactNode {
  return <EmptyState icon={NotebookText} title={t('emptyTitle')} message={t('emptyMessage')} />;
}

export function RecordsScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title={t('title')} actions={<ProfilePill />} />}>
      <RecordsEmptyState />
    </Screen>
  );
}
