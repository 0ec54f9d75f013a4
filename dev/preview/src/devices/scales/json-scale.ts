import type { StoreApi } from 'zustand';
import { playSteps } from '../frame-player';
import { createJsonPeripheral, sendJsonMessage } from '../json-peripheral';
import { isPlaying, SAMPLE_MESSAGE, SETTLING_FRACTIONS, type ScaleState } from '../scale-state';
import type { SimulatedPeripheral } from '../simulated-radio';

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

export function createJsonScale(state: StoreApi<ScaleState>): SimulatedPeripheral {
  return createJsonPeripheral({
    kind: 'scale',
    name: 'Bathroom scale',
    isOn: () => isPlaying(state.getState(), 'json'),
    onConnect(link) {
      const steps = listMessages(state.getState()).map(
        (message) => () => sendJsonMessage(link, message),
      );
      return { close: playSteps([...steps, () => link.drop()]) };
    },
  });
}
