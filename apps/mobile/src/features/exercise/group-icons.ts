import type { ExerciseGroup } from '@bht/domain/exercise';
import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Volleyball from 'lucide-react-native/icons/volleyball';

export const GROUP_ICONS: Record<ExerciseGroup, LucideIcon> = {
  strength: Dumbbell,
  aerobic: HeartPulse,
  sports: Volleyball,
};
