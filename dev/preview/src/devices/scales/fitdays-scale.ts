import { expandUuid } from '@bht/domain/devices';
import { noop } from 'es-toolkit/function';
import { sum } from 'es-toolkit/math';
import type { StoreApi } from 'zustand';
import { encodeBigEndian } from '../frame-encoding';
import { playSteps } from '../frame-player';
import { isPlaying, SETTLING_FRACTIONS, type ScaleState } from '../scale-state';
import type { SimulatedPeripheral } from '../simulated-radio';

const NOTIFY = expandUuid('FFB2');
const FRAME_KINDS = { final: 0xca, impedance: 0xcb, settling: 0xce };

function encodeFrame(kind: number, payload: number[]): Uint8Array {
  return Uint8Array.of(0xac, 0x02, ...payload, kind, sum(payload) + kind);
}

function encodeWeight(kind: number, weightKg: number): Uint8Array {
  return encodeFrame(kind, [...encodeBigEndian(weightKg * 10, 2), 0, 0]);
}

function listFrames({ weightKg, impedanceOhm, behavior }: ScaleState): Uint8Array[] {
  if (weightKg === null) return [];
  const settling = SETTLING_FRACTIONS.map((fraction) =>
    encodeWeight(FRAME_KINDS.settling, weightKg * fraction),
  );
  if (behavior === 'dropping') return settling;
  const impedance = impedanceOhm ? [0x01, ...encodeBigEndian(impedanceOhm, 2)] : [0xff, 0, 0];
  return [
    ...settling,
    encodeWeight(FRAME_KINDS.final, weightKg),
    encodeFrame(FRAME_KINDS.impedance, [0xfd, ...impedance]),
  ];
}

/** A connected scale whose frames do not state their resolution, so the app asks once. */
export function createFitdaysScale(state: StoreApi<ScaleState>): SimulatedPeripheral {
  return {
    bleId: 'simulated-fitdays',
    characteristics: [expandUuid('FFB1'), NOTIFY],
    getAdvertisement: () =>
      isPlaying(state.getState(), 'fitdays')
        ? { name: 'SWAN', serviceUuids: [], serviceData: {} }
        : undefined,
    onConnect(link) {
      const steps = listFrames(state.getState()).map((frame) => () => link.notify(NOTIFY, frame));
      return { onWrite: noop, close: playSteps([...steps, () => link.drop()]) };
    },
  };
}
