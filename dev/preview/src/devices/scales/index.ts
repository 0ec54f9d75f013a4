import type { StoreApi } from 'zustand';
import type { ScaleState } from '../scale-state';
import type { SimulatedPeripheral } from '../simulated-radio';
import { createBeurerScale } from './beurer-scale';
import { createFitdaysScale } from './fitdays-scale';
import { createJsonScale } from './json-scale';
import { createRenphoScale } from './renpho-scale';
import { createUnsupportedScale } from './unsupported-scale';
import { createXiaomiScale } from './xiaomi-scale';

const SCALE_FACTORIES = [
  createJsonScale,
  createRenphoScale,
  createXiaomiScale,
  createBeurerScale,
  createFitdaysScale,
  createUnsupportedScale,
];

/** Only the scale that `state.model` names advertises. */
export function createSimulatedScales(state: StoreApi<ScaleState>): SimulatedPeripheral[] {
  return SCALE_FACTORIES.map((createScale) => createScale(state));
}
