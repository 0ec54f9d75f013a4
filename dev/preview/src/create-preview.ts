import { createSqliteDialect } from '@bht/mobile/src/adapters/expo-sqlite-dialect';
import { createIdGenerator } from '@bht/mobile/src/adapters/id-generator';
import type { Ports } from '@bht/mobile/src/ports';
import * as Crypto from 'expo-crypto';
import * as SQLite from 'expo-sqlite';
import { createContext, use } from 'react';
import { type AppBridge, createAppBridge } from './app-bridge';
import { createSimulatedDevices, type SimulatedDevices } from './devices/simulated-devices';
import { createSimulatedHealth, type SimulatedHealth } from './health/simulated-health';
import { createSimulatedSystem, type SimulatedSystem } from './system/simulated-system';
import { createDownloadSharing } from './system/download-sharing';
import { createSimulatedCharts, type SimulatedCharts } from './charts/simulated-charts';
import { createSimulatedDiet, type SimulatedDiet } from './diet/simulated-diet';
import { createSimulatedReminders, type SimulatedReminders } from './reminders/simulated-reminders';
import { createSimulatedTransfer, type SimulatedTransfer } from './transfer/simulated-transfer';
import { API_URL } from './api-url';
import { createBrowserPhotoPorts } from './photos/browser-photos';
import { simulatedAppleSignIn } from './server/simulated-apple-sign-in';

/** The app's ports, and the state behind each stand-in, which the panel shows and changes. */
interface Preview {
  ports: Ports;
  bridge: AppBridge;
  system: SimulatedSystem;
  devices: SimulatedDevices;
  health: SimulatedHealth;
  transfer: SimulatedTransfer;
  reminders: SimulatedReminders;
  diet: SimulatedDiet;
  charts: SimulatedCharts;
}

export function createPreview(): Preview {
  const system = createSimulatedSystem();
  const devices = createSimulatedDevices(system);
  const health = createSimulatedHealth(system);
  const charts = createSimulatedCharts(system);
  const diet = createSimulatedDiet(system);
  const reminders = createSimulatedReminders(system);
  const transfer = createSimulatedTransfer(system);
  const ports: Ports = {
    apiUrl: API_URL,
    appleSignIn: simulatedAppleSignIn,
    clock: Date,
    database: createSqliteDialect(() => SQLite.openDatabaseAsync('records.db')),
    generateId: createIdGenerator(Crypto),
    sharing: createDownloadSharing(),
    monitoring: { reportError: console.error, recordBluetoothFailure: console.info },
    ...createBrowserPhotoPorts(system),
    ...system.ports,
    ...devices.ports,
    ...health.ports,
    ...transfer.ports,
    ...reminders.ports,
    ...diet.ports,
    ...charts.ports,
  };
  return {
    ports,
    bridge: createAppBridge(),
    system,
    devices,
    health,
    transfer,
    reminders,
    diet,
    charts,
  };
}

export const PreviewContext = createContext<Preview | null>(null);

export function usePreview(): Preview {
  const preview = use(PreviewContext);
  if (!preview) throw new Error('usePreview requires a PreviewContext ancestor');
  return preview;
}
