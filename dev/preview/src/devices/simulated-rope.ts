import type { StoreApi } from 'zustand';
import { createJsonPeripheral, sendJsonMessage } from './json-peripheral';
import type { PeripheralBehavior, SimulatedPeripheral } from './simulated-radio';

const JUMPS_PER_SECOND = 2;
const DROP_AFTER_SEC = 6;
const FAST_SPEED_FACTOR = 20;

export interface RopeState {
  behavior: PeripheralBehavior;
  /** Plays a minute of jumping in three seconds. */
  isFast: boolean;
}

export const DEFAULT_ROPE_STATE: RopeState = { behavior: 'normal', isFast: false };

export function createSimulatedRope(state: StoreApi<RopeState>): SimulatedPeripheral {
  return createJsonPeripheral({
    kind: 'rope',
    name: 'Smart rope',
    isOn: () => state.getState().behavior !== 'off',
    onConnect(link) {
      const intervalMs = state.getState().isFast ? 1000 / FAST_SPEED_FACTOR : 1000;
      let sec = 0;
      const timer = setInterval(() => {
        sec += 1;
        if (state.getState().behavior === 'dropping' && sec > DROP_AFTER_SEC) link.drop();
        else sendJsonMessage(link, { kind: 'rope', jumps: sec * JUMPS_PER_SECOND, sec });
      }, intervalMs);
      return { close: () => clearInterval(timer) };
    },
  });
}
