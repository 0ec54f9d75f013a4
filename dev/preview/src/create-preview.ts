import { createSqliteDialect } from '@bht/mobile/src/adapters/expo-sqlite-dialect';
import { createIdGenerator } from '@bht/mobile/src/adapters/id-generator';
import { captureView } from '@bht/mobile/src/adapters/view-shot-capture';
import type { Ports } from '@bht/mobile/src/ports';
import * as Crypto from 'expo-crypto';
import * as SQLite from 'expo-sqlite';
import { createContext, use } from 'react';
import { API_URL } from './api-url';
import { createAppBridge, type AppBridge } from './app-bridge';
import { createSimulatedDevices, type SimulatedDevices } from './devices/simulated-devices';
import { createSimulatedDiet, type SimulatedDiet } from './diet/simulated-diet';
import { createSimulatedHealth, type SimulatedHealth } from './health/simulated-health';
import { createBrowserPhotoPorts } from './photos/browser-photos';
import { createSimulatedReminders, type SimulatedReminders } from './reminders/simulated-reminders';
import { simulatedAppleSignIn } from './server/simulated-apple-sign-in';
import { pickFile } from './system/browser-file-picker';
import { createDownloadSharing } from './system/download-sharing';
import { createSimulatedSystem, type SimulatedSystem } from './system/simulated-system';

/** The app's ports, and the state behind each stand-in, which the panel shows and changes. */
interface Preview {
  ports: Ports;
  bridge: AppBridge;
  system: SimulatedSystem;
  devices: SimulatedDevices;
  health: SimulatedHealth;
  reminders: SimulatedReminders;
  diet: SimulatedDiet;
}

export function createPreview(): Preview {
  const system = createSimulatedSystem();
  const devices = createSimulatedDevices(system);
  const health = createSimulatedHealth(system);
  const diet = createSimulatedDiet(system);
  const reminders = createSimulatedReminders(system);
  const ports: Ports = {
    apiUrl: API_URL,
    appleSignIn: simulatedAppleSignIn,
    captureView,
    // Late-bound, so that a browser test can replace `Date` while the app runs.
    clock: { now: () => Date.now() },
    database: createSqliteDialect(() => SQLite.openDatabaseAsync('records.db')),
    generateId: createIdGenerator(Crypto),
    loadChartRenderer: async () => (await import('./charts/browser-renderer')).browserRenderer,
    pickFile,
    sharing: createDownloadSharing(),
    monitoring: { reportError: console.error, recordBluetoothFailure: console.info },
    ...createBrowserPhotoPorts(system),
    ...system.ports,
    ...devices.ports,
    ...health.ports,
    ...reminders.ports,
    ...diet.ports,
  };
  return {
    ports,
    bridge: createAppBridge(),
    system,
    devices,
    health,
    reminders,
    diet,
  };
}

export const PreviewContext = createContext<Preview | null>(null);

export function usePreview(): Preview {
  const preview = use(PreviewContext);
  if (!preview) throw new Error('usePreview requires a PreviewContext ancestor');
  return preview;
}
