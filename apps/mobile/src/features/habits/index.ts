import type { Day } from '@bht/domain/time';
import Sprout from 'lucide-react-native/icons/sprout';
import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { FirstHabitPane, HabitScreen } from './detail/habit-screen';
import { EditHabitScreen, NewHabitScreen } from './editor/habit-screens';
import { TemplatesScreen } from './editor/templates-screen';
import { HabitDayScreen } from './habit-day-screen';
import { HabitsCard } from './habits-card';
import { HabitsScreen } from './habits-screen';
import { NotificationsRow, NotificationsScreen } from './reminders/notifications-screen';
import { ReminderResponseListener } from './reminders/reminder-response-listener';
import { ReminderScheduler } from './reminders/reminder-scheduler';
import { t } from './strings';
import { habitsTimelineSource } from './timeline-source';
import { HABITS_DONE_METRIC } from './trend-metric';

export { loadHabitsDone } from './load-habits';

declare module '../../navigation' {
  interface Routes {
    Habit: { habitId: string };
    HabitDay: { profileId: string; day: Day };
    HabitTemplates: { profileId: string };
    NewHabit: { profileId: string; templateId?: string };
    EditHabit: { habitId: string };
    Notifications: NoParams;
  }
}

export const habitsFeature: Feature = {
  name: 'habits',
  tab: {
    name: 'Habits',
    label: t('title'),
    icon: Sprout,
    Screen: HabitsScreen,
    DefaultDetail: FirstHabitPane,
  },
  screens: {
    Habit: HabitScreen,
    HabitDay: HabitDayScreen,
    HabitTemplates: TemplatesScreen,
    NewHabit: NewHabitScreen,
    EditHabit: EditHabitScreen,
    Notifications: NotificationsScreen,
  },
  homeCards: [{ id: 'habits', section: 'bottom', appliesToPets: false, Component: HabitsCard }],
  timelineSources: [habitsTimelineSource],
  trendMetrics: [HABITS_DONE_METRIC],
  settingsRows: [{ id: 'notifications', section: 'preferences', Component: NotificationsRow }],
  Background: ReminderScheduler,
  NavigationListener: ReminderResponseListener,
};
