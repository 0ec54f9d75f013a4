import { expandUuid } from '@bht/domain/devices';
import { noop } from 'es-toolkit/function';
import { sum } from 'es-toolkit/math';
import type { StoreApi } from 'zustand';
import { encodeBigEndian } from '../frame-encoding';
import { playSteps } from '../frame-player';
import { isPlaying, SETTLING_FRACTIONS, type ScaleState } from '../scale-state';
import type { SimulatedPeripheral } from '../simulated-radio';

const NOTIFY = expandUuid('2A10');
const COMMANDS = { status: 0x11, live: 0x14, stored: 0x15, unit: 0x90, eraseStore: 0x95 };
const MANUFACTURER_DATA = Uint8Array.of(0x10, 0x1a, 0, 4, 0, 3, 0x02, 0xa1, 0xb2, 0xc3, 0xd4, 0x01);

function encodeFrame(command: number, payload: number[]): Uint8Array {
  const bytes = [0x55, 0xaa, command, 0, payload.length, ...payload];
  return Uint8Array.of(...bytes, sum(bytes));
}

function encodeValues(weightKg: number, impedanceOhm: number | null): number[] {
  return [...encodeBigEndian(weightKg * 100, 4), ...encodeBigEndian(impedanceOhm ?? 0, 2)];
}

function listFrames({ memory, weightKg, impedanceOhm, behavior }: ScaleState): Uint8Array[] {
  const frames = [encodeFrame(COMMANDS.status, [1, 1, 1, memory.length, 0])];
  for (const stored of memory) {
    const secondsAgo = encodeBigEndian((Date.now() - stored.timeMs) / 1000, 4);
    frames.push(
      encodeFrame(COMMANDS.stored, [
        ...encodeValues(stored.weightKg, impedanceOhm),
        ...secondsAgo,
        0,
        0,
      ]),
    );
  }
  if (weightKg === null) return frames;
  for (const fraction of SETTLING_FRACTIONS)
    frames.push(encodeFrame(COMMANDS.live, [0, ...encodeValues(weightKg * fraction, null)]));
  if (behavior !== 'dropping')
    frames.push(encodeFrame(COMMANDS.live, [1, ...encodeValues(weightKg, impedanceOhm)]));
  return frames;
}

/** A connected scale. It waits for its unit, and resends its memory until that is acknowledged. */
export function createRenphoScale(state: StoreApi<ScaleState>): SimulatedPeripheral {
  return {
    bleId: 'simulated-renpho',
    characteristics: [NOTIFY, expandUuid('2A11')],
    getAdvertisement: () =>
      isPlaying(state.getState(), 'renpho')
        ? {
            name: 'ES-26BB-B',
            serviceUuids: [],
            serviceData: {},
            manufacturerData: MANUFACTURER_DATA,
          }
        : undefined,
    onConnect(link) {
      let cancelSteps = noop;
      return {
        onWrite(_characteristic, [, , command]) {
          if (command === COMMANDS.eraseStore) state.setState({ memory: [] });
          if (command !== COMMANDS.unit) return;
          const steps = listFrames(state.getState()).map(
            (frame) => () => link.notify(NOTIFY, frame),
          );
          cancelSteps = playSteps([...steps, noop, () => link.drop()]);
        },
        close: () => cancelSteps(),
      };
    },
  };
}
