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

/** The app's ports, and the state behind each stand-in, which the panel shows and changes. */
interface Preview {
  ports: Ports;
  bridge: AppBridge;
  system: SimulatedSystem;
  devices: SimulatedDevices;
  health: SimulatedHealth;
}

export function createPreview(): Preview {
  const system = createSimulatedSystem();
  const devices = createSimulatedDevices(system);
  const health = createSimulatedHealth(system);
  const ports: Ports = {
    // The browser tests serve the exported app from the API's own origin.
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? location.origin,
    clock: Date,
    database: createSqliteDialect(() => SQLite.openDatabaseAsync('records.db')),
    generateId: createIdGenerator(Crypto),
    ...system.ports,
    ...devices.ports,
    ...health.ports,
  };
  return { ports, bridge: createAppBridge(), system, devices, health };
}

export const PreviewContext = createContext<Preview | null>(null);

export function usePreview(): Preview {
  const preview = use(PreviewContext);
  if (!preview) throw new Error('usePreview requires a PreviewContext ancestor');
  return preview;
}
