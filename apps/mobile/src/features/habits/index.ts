import Sprout from 'lucide-react-native/icons/sprout';
import type { Feature } from '../feature';
import { HabitsEmptyState, HabitsScreen } from './habits-screen';
import { t } from './strings';

export { loadHabitsDone } from './load-habits';

declare module '../../navigation' {
  interface Routes {
    NewHabit: { profileId: string; templateId?: string };
  }
}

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
