import { reminderScheduleSchema } from '@bht/domain/habits';
import { uniq } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { Mutex } from 'es-toolkit/promise';
import { camelCase } from 'es-toolkit/string';
import type * as ExpoNotifications from 'expo-notifications';
import { z } from 'zod';
import type { NotificationPermission, ReminderRequest, Reminders } from '../ports/reminders';
import { CHANNEL_ID, createTrigger } from './expo-reminder-trigger';

const DONE_ACTION_ID = 'done';

// A delivered notification can come from an earlier version of the app.
const payloadSchema = z.object({ schedule: reminderScheduleSchema, habitIds: z.array(z.string()) });

interface RemindersOptions {
  platform: 'ios' | 'android';
  /** Shown in Android's notification settings. */
  channelName: string;
}

/** A category fixes its button's label, so each label needs its own. */
function getCategoryId(doneLabel: string): string {
  return camelCase(`habit ${doneLabel}`);
}

export function createReminders(
  library: typeof ExpoNotifications,
  { platform, channelName }: RemindersOptions,
): Reminders {
  const mutex = new Mutex();

  // Without a handler, nothing is shown while the app is in the foreground.
  library.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  /** Keeps a `replaceAll` that is in progress from scheduling after a `clear`. */
  async function runExclusive(task: () => Promise<void>): Promise<void> {
    await mutex.acquire();
    await task().finally(() => mutex.release());
  }

  /** Android lets the user turn off one channel while the app's permission stays granted. */
  async function isChannelBlocked(): Promise<boolean> {
    if (platform !== 'android') return false;
    const channel = await library.getNotificationChannelAsync(CHANNEL_ID);
    return channel?.importance === library.AndroidImportance.NONE;
  }

  async function resolvePermission({
    status,
    canAskAgain,
  }: ExpoNotifications.NotificationPermissionsStatus): Promise<NotificationPermission> {
    if (status === library.PermissionStatus.GRANTED)
      return (await isChannelBlocked()) ? 'denied' : 'granted';
    // Android 13 reports `denied` before the first prompt, so `status` cannot tell the two apart.
    return canAskAgain ? 'undetermined' : 'denied';
  }

  async function createChannel(): Promise<void> {
    if (platform !== 'android') return;
    await library.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: library.AndroidImportance.HIGH,
    });
  }

  async function createCategory(doneLabel: string): Promise<void> {
    // The response listener of a terminated app runs only if the action opens the app.
    await library.setNotificationCategoryAsync(getCategoryId(doneLabel), [
      {
        identifier: DONE_ACTION_ID,
        buttonTitle: doneLabel,
        options: { opensAppToForeground: true },
      },
    ]);
  }

  async function replaceRequests(requests: ReminderRequest[]): Promise<void> {
    await createChannel();
    for (const label of uniq(requests.map(({ doneLabel }) => doneLabel)))
      await createCategory(label);

    // Obsolete requests are cancelled first, so that the pending count never exceeds the iOS limit.
    for (const { identifier } of await library.getAllScheduledNotificationsAsync()) {
      if (!requests.some(({ id }) => id === identifier))
        await library.cancelScheduledNotificationAsync(identifier);
    }
    // Unchanged requests are scheduled again, because Android keeps their instants after a time-zone change.
    for (const { id, title, body, doneLabel, schedule, habitIds } of requests) {
      await library.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          categoryIdentifier: getCategoryId(doneLabel),
          data: { schedule, habitIds },
        },
        trigger: createTrigger(library.SchedulableTriggerInputTypes, platform, schedule),
      });
    }
  }

  return {
    getPermission: async () => resolvePermission(await library.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return resolvePermission(await library.requestPermissionsAsync());
    },
    replaceAll: (requests) => runExclusive(() => replaceRequests(requests)),
    clear: () =>
      runExclusive(async () => {
        await library.cancelAllScheduledNotificationsAsync();
        await library.dismissAllNotificationsAsync();
      }),
    subscribe(listener) {
      function handleResponse({
        actionIdentifier,
        notification: { date, request },
      }: ExpoNotifications.NotificationResponse): void {
        library.clearLastNotificationResponse();
        // Android leaves a notification in the tray after its button is pressed.
        library.dismissNotificationAsync(request.identifier).catch(noop);
        const payload = payloadSchema.safeParse(request.content.data).data;
        if (!payload) return;
        listener({
          ...payload,
          action: actionIdentifier === DONE_ACTION_ID ? 'done' : 'open',
          // The library reports `date` in seconds on iOS and in milliseconds on Android.
          deliveredAtMs: platform === 'ios' ? date * 1000 : date,
        });
      }
      const subscription = library.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = library.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
