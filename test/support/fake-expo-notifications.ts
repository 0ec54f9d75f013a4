import { vi } from 'vitest';

/** The part of expo-notifications that the adapter calls, written from the library's types. */
export function createFakeExpoNotifications({
  launchResponse = null,
  permission,
  isChannelBlocked,
} = {}) {
  const pending = new Map();
  let lastResponse = launchResponse;
  const library = {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted' },
    SchedulableTriggerInputTypes: {
      CALENDAR: 'calendar',
      DAILY: 'daily',
      DATE: 'date',
      WEEKLY: 'weekly',
    },
    setNotificationHandler: vi.fn(),
    setNotificationChannelAsync: vi.fn(),
    getNotificationChannelAsync: async () => ({ importance: isChannelBlocked ? 2 : 6 }),
    setNotificationCategoryAsync: vi.fn(),
    dismissNotificationAsync: vi.fn().mockResolvedValue(),
    dismissAllNotificationsAsync: vi.fn(),
    getPermissionsAsync: async () => permission,
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
    scheduleNotificationAsync: async (request) => void pending.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => void pending.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => pending.clear(),
    addNotificationResponseReceivedListener: () => ({ remove: vi.fn() }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
  };
  return { library, pending };
}
