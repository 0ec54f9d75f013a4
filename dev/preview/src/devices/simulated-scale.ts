import type { StoreApi } from 'zustand';
import { createJsonPeripheral, sendJsonMessage } from './json-peripheral';
import type { SimulatedPeripheral } from './simulated-radio';

const SAMPLE_MESSAGE = {
  kind: 'scale',
  at: '2026-05-02T07:10:00Z',
  weightKg: 64.2,
  impedanceOhm: 512,
  metrics: { bodyFatPct: 24.1, muscleKg: 45.3 },
};
const SETTLING_FRACTIONS = [0.42, 0.93, 1.012, 0.998];
const MESSAGE_INTERVAL_MS = 300;

export interface ScaleState {
  behavior: 'normal' | 'off' | 'dropping';
  weightKg: number | null;
  impedanceOhm: number | null;
}

export const DEFAULT_SCALE_STATE: ScaleState = {
  behavior: 'normal',
  weightKg: SAMPLE_MESSAGE.weightKg,
  impedanceOhm: SAMPLE_MESSAGE.impedanceOhm,
};

function listMessages({ behavior, weightKg, impedanceOhm }: ScaleState): object[] {
  if (weightKg === null) return [];
  const settling = SETTLING_FRACTIONS.map((fraction) => ({
    kind: 'scale',
    stable: false,
    weightKg: weightKg * fraction,
  }));
  if (behavior === 'dropping') return settling;
  const isSample =
    weightKg === SAMPLE_MESSAGE.weightKg && impedanceOhm === SAMPLE_MESSAGE.impedanceOhm;
  return [
    ...settling,
    isSample
      ? SAMPLE_MESSAGE
      : { kind: 'scale', weightKg, impedanceOhm: impedanceOhm ?? undefined },
  ];
}

export function createSimulatedScale(state: StoreApi<ScaleState>): SimulatedPeripheral {
  return createJsonPeripheral({
    kind: 'scale',
    name: 'Bathroom scale',
    isOn: () => state.getState().behavior !== 'off',
    onConnect(link) {
      const messages = listMessages(state.getState());
      const timer = setInterval(() => {
        const message = messages.shift();
        if (message) sendJsonMessage(link, message);
        else link.drop();
      }, MESSAGE_INTERVAL_MS);
      return { close: () => clearInterval(timer) };
    },
  });
}
