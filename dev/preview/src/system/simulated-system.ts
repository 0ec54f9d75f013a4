import type { Ports } from '@bht/mobile/src/ports';
import type { Network, Secrets } from '@bht/mobile/src/ports/system';
import type { StoreApi } from 'zustand';
import { createPersistedStore } from '../persisted-store';

export const PERMISSIONS = ['Bluetooth', 'Health', 'Camera', 'Photos', 'Notifications'] as const;
type Permission = (typeof PERMISSIONS)[number];

interface SystemState {
  formFactor: 'phone' | 'tablet';
  fontScale: number;
  isAirplaneMode: boolean;
  deniedPermissions: Permission[];
  /** What the app last asked the operating system to do. */
  lastAction: string | null;
}

export interface SimulatedSystem {
  state: StoreApi<SystemState>;
  ports: Pick<Ports, 'haptics' | 'linking' | 'network' | 'secrets'>;
  isAllowed: (permission: Permission) => boolean;
}

function createNetwork(state: StoreApi<SystemState>): Network {
  return {
    // Expo's fetch rejects with a plain Error when the phone is offline.
    fetch: (input, init) =>
      state.getState().isAirplaneMode
        ? Promise.reject(new Error('fetch failed'))
        : fetch(input, init),
    subscribe(listener) {
      listener(!state.getState().isAirplaneMode);
      return state.subscribe((next, previous) => {
        if (next.isAirplaneMode !== previous.isAirplaneMode) listener(!next.isAirplaneMode);
      });
    },
  };
}

function createSecrets(): Secrets {
  const secrets = createPersistedStore<Record<string, string | null>>('secrets', {});
  return {
    getItem: (key) => Promise.resolve(secrets.getState()[key] ?? null),
    setItem: (key, value) => Promise.resolve(secrets.setState({ [key]: value })),
    deleteItem: (key) => Promise.resolve(secrets.setState({ [key]: null })),
  };
}

export function createSimulatedSystem(): SimulatedSystem {
  const state = createPersistedStore<SystemState>('system', {
    formFactor: 'phone',
    fontScale: 1,
    isAirplaneMode: false,
    deniedPermissions: [],
    lastAction: null,
  });
  const recordAction = (lastAction: string): Promise<void> =>
    Promise.resolve(state.setState({ lastAction }));
  return {
    state,
    isAllowed: (permission) => !state.getState().deniedPermissions.includes(permission),
    ports: {
      haptics: { playSuccess: () => void recordAction('Played a haptic') },
      linking: {
        openSettings: () => recordAction('Opened Settings'),
        openURL: (url) => recordAction(`Opened ${url}`),
      },
      network: createNetwork(state),
      secrets: createSecrets(),
    },
  };
}
