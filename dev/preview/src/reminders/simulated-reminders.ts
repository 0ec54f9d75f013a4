import type { RemindersPorts } from '@bht/mobile/src/ports/reminders';
import type { SimulatedSystem } from '../system/simulated-system';

export interface SimulatedReminders {
  ports: RemindersPorts;
}

export const createSimulatedReminders: (system: SimulatedSystem) => SimulatedReminders = () => ({
  ports: {},
});
