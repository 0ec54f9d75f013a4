import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { EmptyKindCard } from '../../ui';
import { t } from './strings';

export function ExerciseCard(): ReactNode {
  const { open } = useNavigator();
  return (
    <EmptyKindCard
      title={t('title')}
      icon={Dumbbell}
      tone="exercise"
      prompt={t('prompt')}
      onOpen={() => open('Exercise')}
      onRecord={() => open('Exercise')}
    />
  );
}
