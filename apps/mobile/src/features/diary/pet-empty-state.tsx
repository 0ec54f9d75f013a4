import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui';
import { t } from './strings';

export function PetEmptyState(): ReactNode {
  return <EmptyState icon={PawPrint} title={t('petTitle')} message={t('petMessage')} />;
}
