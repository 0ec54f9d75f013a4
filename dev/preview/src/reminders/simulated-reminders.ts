import type { Ports } from '@bht/mobile/src/ports';
import type {
  NotificationPermission,
  ReminderRequest,
  ReminderResponse,
} from '@bht/mobile/src/ports/reminders';
import type { StoreApi } from 'zustand';
import { createPersistedStore } from '../persisted-store';
import type { SimulatedSystem } from '../system/simulated-system';

export interface DeliveredReminder extends ReminderRequest {
  deliveredAtMs: number;
}

interface RemindersState {
  scheduled: ReminderRequest[];
  delivered: DeliveredReminder[];
}

export interface SimulatedReminders {
  ports: Pick<Ports, 'reminders'>;
  state: StoreApi<RemindersState>;
  deliverReminder: (reminder: DeliveredReminder) => void;
  respondToReminder: (reminder: DeliveredReminder, action: ReminderResponse['action']) => void;
}

export function createSimulatedReminders(system: SimulatedSystem): SimulatedReminders {
  const state = createPersistedStore<RemindersState>('reminders', { scheduled: [], delivered: [] });
  const listeners = new Set<(response: ReminderResponse) => void>();
  const getPermission = (): Promise<NotificationPermission> =>
    Promise.resolve(system.isAllowed('Notifications') ? 'granted' : 'denied');
  const listDeliveredExcept = (reminderId: string): DeliveredReminder[] =>
    state.getState().delivered.filter(({ id }) => id !== reminderId);

  return {
    state,
    deliverReminder(reminder) {
      state.setState({ delivered: [reminder, ...listDeliveredExcept(reminder.id)] });
    },
    respondToReminder({ id, schedule, habitIds, deliveredAtMs }, action) {
      state.setState({ delivered: listDeliveredExcept(id) });
      for (const listener of listeners) listener({ action, schedule, habitIds, deliveredAtMs });
    },
    ports: {
      reminders: {
        getPermission,
        requestPermission: getPermission,
        replaceAll: (scheduled) => Promise.resolve(state.setState({ scheduled })),
        clear: () => Promise.resolve(state.setState({ scheduled: [], delivered: [] })),
        subscribe(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
    },
  };
}
