import type { Services } from '../../../data';
import { definePreference } from '../../../data/store/preferences';

/** Kept per phone, so that two people who share an account each hear their own reminders. */
interface ReminderSettings {
  isEnabled: boolean;
  mutedProfileIds: string[];
}

export const REMINDER_SETTINGS = definePreference<ReminderSettings>('reminderSettings', {
  isEnabled: true,
  mutedProfileIds: [],
});

export function isProfileAudible(
  { isEnabled, mutedProfileIds }: ReminderSettings,
  profileId: string,
): boolean {
  return isEnabled && !mutedProfileIds.includes(profileId);
}

export function saveReminderSettings(
  { store }: Services,
  patch: Partial<ReminderSettings>,
): Promise<void> {
  return store.write(async (writer) => {
    const settings = await writer.getPreference(REMINDER_SETTINGS);
    await writer.setPreference(REMINDER_SETTINGS, { ...settings, ...patch });
  });
}
