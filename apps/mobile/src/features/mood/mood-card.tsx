import Smile from 'lucide-react-native/icons/smile';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { EmptyKindCard } from '../../ui';
import { t } from './strings';

export function MoodCard(): ReactNode {
  const { open } = useNavigator();
  return (
    <EmptyKindCard
      title={t('title')}
      icon={Smile}
      tone="mood"
      prompt={t('prompt')}
      onOpen={() => open('Mood')}
      onRecord={() => open('Mood')}
    />
  );
}
