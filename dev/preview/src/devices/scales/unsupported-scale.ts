import { expandUuid } from '@bht/domain/devices';
import type { StoreApi } from 'zustand';
import { encodeBigEndian } from '../frame-encoding';
import { playSteps } from '../frame-player';
import { isPlaying, SETTLING_FRACTIONS, type ScaleState } from '../scale-state';
import type { SimulatedPeripheral } from '../simulated-radio';

const NOTIFY = expandUuid('A621');
const ADVERTISEMENT = {
  name: 'Acme Scale',
  serviceUuids: [expandUuid('A620')],
  serviceData: {},
  manufacturerData: Uint8Array.of(0x34, 0x12, 0x01),
};

/** A made-up protocol that no driver knows. */
export function createUnsupportedScale(state: StoreApi<ScaleState>): SimulatedPeripheral {
  return {
    bleId: 'simulated-unsupported',
    characteristics: [NOTIFY],
    getAdvertisement: () => (isPlaying(state.getState(), 'unknown') ? ADVERTISEMENT : undefined),
    onConnect(link) {
      const weightKg = state.getState().weightKg ?? 0;
      const frames = [...SETTLING_FRACTIONS, 1].map((fraction) =>
        Uint8Array.of(0x7e, ...encodeBigEndian(weightKg * fraction * 100, 2)),
      );
      return { close: playSteps(frames.map((frame) => () => link.notify(NOTIFY, frame))) };
    },
  };
}
