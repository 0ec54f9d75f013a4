import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { EmptyKindCard } from '../../ui';
import { t } from './strings';

export function GirthCard(): ReactNode {
  const { open } = useNavigator();
  return (
    <EmptyKindCard
      title={t('title')}
      icon={Ruler}
      tone="girth"
      prompt={t('prompt')}
      onOpen={() => open('Girth')}
      onRecord={() => open('Girth')}
    />
  );
}
