import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { EmptyKindCard } from '../../ui';
import { t } from './strings';

export function DietCard(): ReactNode {
  const { open } = useNavigator();
  return (
    <EmptyKindCard
      title={t('title')}
      icon={Utensils}
      tone="diet"
      prompt={t('prompt')}
      onOpen={() => open('Diet')}
      onRecord={() => open('Diet')}
    />
  );
}
