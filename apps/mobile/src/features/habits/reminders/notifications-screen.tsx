import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useCommand, useEntities, usePreference } from '../../../data';
import { useNavigator } from '../../../navigation';
import {
  EmptyState,
  ListCard,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
  SwitchRow,
} from '../../../ui';
import { useActiveProfiles } from '../../profiles';
import { formatTitlesByPerson } from '../format-habits';
import { t } from '../strings';
import { ProfileReminders } from './profile-reminders';
import { useReminderPlan } from './queries';
import { ReminderNotices } from './reminder-notices';
import { REMINDER_SETTINGS, saveReminderSettings } from './reminder-settings';
import { useNotificationPermission } from './use-notification-permission';

function useAreRemindersOn(): boolean {
  const { isBlocked } = useNotificationPermission();
  return usePreference(REMINDER_SETTINGS).isEnabled && !isBlocked;
}

export function NotificationsRow(): ReactNode {
  const { open } = useNavigator();
  const caption = t(useAreRemindersOn() ? 'remindersOn' : 'remindersOff');
  return (
    <ListRow
      icon={Bell}
      tone="habit"
      title={t('notifications')}
      caption={caption}
      onPress={() => open('Notifications')}
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const areRemindersOn = useAreRemindersOn();
  const { isBlocked, requestPermission } = useNotificationPermission();
  const { unskippedHabits } = useReminderPlan();
  const save = useCommand(saveReminderSettings);
  const remindedHabits = useEntities('habit').filter(
    ({ reminderTime }) => reminderTime !== undefined,
  );
  const sections = useActiveProfiles()
    .map((profile) => ({
      profile,
      habits: remindedHabits.filter(({ profileId }) => profileId === profile.id),
    }))
    .filter(({ habits }) => habits.length > 0);

  function switchReminders(isEnabled: boolean): void {
    save.run({ isEnabled });
    if (isEnabled && isBlocked) requestPermission();
  }

  return (
    <Screen tone="habit" header={<ScreenHeader title={t('notifications')} />}>
      <ListCard>
        <SwitchRow
          icon={Bell}
          title={t('ringHere')}
          caption={t('ringHereCaption')}
          value={areRemindersOn}
          onChange={switchReminders}
        />
      </ListCard>
      <ReminderNotices alwaysChecksPermission />
      {areRemindersOn && unskippedHabits.length > 0 && (
        <Notice
          message={t('unskipped', { habits: formatTitlesByPerson(unskippedHabits).join('; ') })}
        />
      )}
      {sections.map((section) => (
        <ProfileReminders key={section.profile.id} {...section} disabled={!areRemindersOn} />
      ))}
      {sections.length === 0 && (
        <EmptyState icon={Bell} title={t('noRemindersTitle')} message={t('noRemindersMessage')} />
      )}
    </Screen>
  );
}
