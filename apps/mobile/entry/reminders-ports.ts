import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createReminders } from '../src/adapters/expo-reminders';
import type { RemindersPorts } from '../src/ports/reminders';
import { createTranslator } from '../src/ui/translator';

const t = createTranslator({ channelName: 'Habit reminders' });

export function createRemindersPorts(): RemindersPorts {
  return {
    reminders: createReminders(Notifications, {
      platform: Platform.OS === 'android' ? 'android' : 'ios',
      channelName: t('channelName'),
    }),
  };
}
