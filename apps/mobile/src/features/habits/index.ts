import Sprout from 'lucide-react-native/icons/sprout';
import type { Feature } from '../feature';
import { HabitsEmptyState, HabitsScreen } from './habits-screen';
import { t } from './strings';

export const habitsFeature: Feature = {
  name: 'habits',
  tab: {
    name: 'Habits',
    label: t('title'),
    icon: Sprout,
    Screen: HabitsScreen,
    DefaultDetail: HabitsEmptyState,
  },
};
