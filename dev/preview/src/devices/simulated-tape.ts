import type { StoreApi } from 'zustand';
import { createJsonPeripheral, sendJsonMessage } from './json-peripheral';
import type { PeripheralBehavior, SimulatedPeripheral } from './simulated-radio';

export interface TapeState {
  /** `dropping` disconnects after each measurement, as a Renpho tape does. */
  behavior: PeripheralBehavior;
  lengthCm: number | null;
  pressCount: number;
}

export const DEFAULT_TAPE_STATE: TapeState = { behavior: 'normal', lengthCm: 78.5, pressCount: 0 };

export function createSimulatedTape(state: StoreApi<TapeState>): SimulatedPeripheral {
  return createJsonPeripheral({
    kind: 'tape',
    name: 'Smart tape',
    isOn: () => state.getState().behavior !== 'off',
    onConnect: (link) => ({
      close: state.subscribe(({ behavior, lengthCm, pressCount }, previous) => {
        if (pressCount === previous.pressCount || lengthCm === null) return;
        sendJsonMessage(link, { kind: 'tape', cm: lengthCm });
        if (behavior === 'dropping') link.drop();
      }),
    }),
  });
}
