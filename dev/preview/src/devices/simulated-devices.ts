import type { Ports } from '@bht/mobile/src/ports';
import type { StoreApi } from 'zustand';
import { createPersistedStore } from '../persisted-store';
import type { SimulatedSystem } from '../system/simulated-system';
import { createSimulatedRadio } from './simulated-radio';
import { createSimulatedScale, DEFAULT_SCALE_STATE, type ScaleState } from './simulated-scale';

export interface SimulatedDevices {
  bluetooth: StoreApi<{ isOn: boolean }>;
  scale: StoreApi<ScaleState>;
  ports: Pick<Ports, 'radio'>;
}

export function createSimulatedDevices(system: SimulatedSystem): SimulatedDevices {
  const bluetooth = createPersistedStore('bluetooth', { isOn: true });
  const scale = createPersistedStore('scale', DEFAULT_SCALE_STATE);
  const radio = createSimulatedRadio([createSimulatedScale(scale)], () => {
    if (!system.isAllowed('Bluetooth')) return 'denied';
    return bluetooth.getState().isOn ? 'ready' : 'off';
  });
  return { bluetooth, scale, ports: { radio } };
}
