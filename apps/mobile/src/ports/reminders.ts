import type { ReminderSchedule } from '@bht/domain/habits';
import type { Unsubscribe } from './system';

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderRequest {
  id: string;
  title: string;
  body: string;
  /** The label of the notification's button. */
  doneLabel: string;
  schedule: ReminderSchedule;
  habitIds: string[];
}

export interface ReminderResponse extends Pick<ReminderRequest, 'schedule' | 'habitIds'> {
  /** `done` is the notification's button, and `open` is a tap on the notification itself. */
  action: 'done' | 'open';
  deliveredAtMs: number;
}

export interface Reminders {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Makes `requests` the only pending notifications. */
  replaceAll(requests: ReminderRequest[]): Promise<void>;
  /** Cancels the pending notifications and removes the delivered ones. */
  clear(): Promise<void>;
  /** Calls `listener` once for each response, including the one that launched the app. */
  subscribe(listener: (response: ReminderResponse) => void): Unsubscribe;
}
