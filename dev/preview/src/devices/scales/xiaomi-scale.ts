import { expandUuid } from '@bht/domain/devices';
import { noop } from 'es-toolkit/function';
import type { StoreApi } from 'zustand';
import { encodeLittleEndian, encodeLocalTime } from '../frame-encoding';
import { isPlaying, SETTLING_FRACTIONS, type ScaleState, type StoredWeight } from '../scale-state';
import type { SimulatedPeripheral } from '../simulated-radio';

const SERVICE = expandUuid('181B');
const HISTORY = '00002a2f-0000-3512-2118-0009af100700';
const FLAGS = { settling: 0x04, stable: 0x24, withImpedance: 0x26, steppedOff: 0x80 };
const OPCODES = { count: 0x01, send: 0x02, end: 0x03, markRead: 0x04 };
const MANUFACTURER_DATA = Uint8Array.of(0x57, 0x01, 0x02, 0xa1, 0xb2, 0xc3, 0xd4, 0x02);

function encodeFrame(
  flags: number,
  { weightKg, timeMs }: StoredWeight,
  impedanceOhm: number | null = null,
): Uint8Array {
  return Uint8Array.of(
    0x02,
    flags,
    ...encodeLocalTime(timeMs),
    ...encodeLittleEndian(impedanceOhm ?? 0, 2),
    ...encodeLittleEndian(weightKg * 200, 2),
  );
}

function listFrames({ weightKg, impedanceOhm, behavior }: ScaleState): Uint8Array[] {
  const final = { weightKg: weightKg ?? 0, timeMs: Date.now() };
  const settling = SETTLING_FRACTIONS.map((fraction) =>
    encodeFrame(FLAGS.settling, { ...final, weightKg: final.weightKg * fraction }),
  );
  if (behavior === 'dropping')
    return [...settling, encodeFrame(FLAGS.settling | FLAGS.steppedOff, final)];
  const resultFlags = impedanceOhm === null ? FLAGS.stable : FLAGS.withImpedance;
  return [
    ...settling,
    encodeFrame(FLAGS.stable, final),
    encodeFrame(resultFlags, final, impedanceOhm),
    encodeFrame(resultFlags | FLAGS.steppedOff, final, impedanceOhm),
  ];
}

/** A broadcast scale. Each scan sees one weigh-in, and a connection gives its memory. */
export function createXiaomiScale(state: StoreApi<ScaleState>): SimulatedPeripheral {
  return {
    bleId: 'simulated-xiaomi',
    characteristics: [HISTORY, expandUuid('2A2B')],
    getAdvertisement(reportIndex) {
      const frames = listFrames(state.getState());
      const frame = frames[reportIndex] ?? frames.at(-1);
      if (!frame || !isPlaying(state.getState(), 'xiaomi')) return undefined;
      return {
        name: 'MIBFS',
        serviceUuids: [SERVICE],
        serviceData: { [SERVICE]: frame },
        manufacturerData: MANUFACTURER_DATA,
      };
    },
    onConnect: (link) => ({
      onWrite(characteristic, [opcode, parameter]) {
        if (characteristic !== HISTORY) return;
        const { memory, impedanceOhm } = state.getState();
        if (opcode === OPCODES.count && parameter === 0xff)
          link.notify(HISTORY, Uint8Array.of(OPCODES.count, memory.length, 0));
        if (opcode === OPCODES.markRead) state.setState({ memory: [] });
        if (opcode !== OPCODES.send) return;
        for (const stored of memory)
          link.notify(HISTORY, encodeFrame(FLAGS.withImpedance, stored, impedanceOhm));
        link.notify(HISTORY, Uint8Array.of(OPCODES.end));
      },
      close: noop,
    }),
  };
}
