import type { Ports } from '@bht/mobile/src/ports';
import type { StoreApi } from 'zustand';
import { createPersistedStore } from '../persisted-store';
import type { SimulatedSystem } from '../system/simulated-system';
import { DEFAULT_SCALE_STATE, type ScaleState } from './scale-state';
import { createSimulatedScales } from './scales';
import { createSimulatedRadio } from './simulated-radio';
import { createSimulatedRopes, DEFAULT_ROPE_STATE, type RopeState } from './simulated-rope';
import { createSimulatedTape, DEFAULT_TAPE_STATE, type TapeState } from './simulated-tape';

export interface SimulatedDevices {
  bluetooth: StoreApi<{ isOn: boolean }>;
  scale: StoreApi<ScaleState>;
  tape: StoreApi<TapeState>;
  rope: StoreApi<RopeState>;
  ports: Pick<Ports, 'radio'>;
}

export function createSimulatedDevices(system: SimulatedSystem): SimulatedDevices {
  const bluetooth = createPersistedStore('bluetooth', { isOn: true });
  const scale = createPersistedStore('scale', DEFAULT_SCALE_STATE);
  const tape = createPersistedStore('tape', DEFAULT_TAPE_STATE);
  const rope = createPersistedStore('rope', DEFAULT_ROPE_STATE);
  const peripherals = [
    ...createSimulatedScales(scale),
    createSimulatedTape(tape),
    ...createSimulatedRopes(rope),
  ];
  const radio = createSimulatedRadio(peripherals, () => {
    if (!system.isAllowed('Bluetooth')) return 'denied';
    return bluetooth.getState().isOn ? 'ready' : 'off';
  });
  return { bluetooth, scale, tape, rope, ports: { radio } };
}
