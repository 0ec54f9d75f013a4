import { expandUuid } from '@bht/domain/devices';
import { noop } from 'es-toolkit/function';
import type { StoreApi } from 'zustand';
import { encodeLittleEndian, encodeLocalTime } from '../frame-encoding';
import { playSteps } from '../frame-player';
import { isPlaying, SAMPLE_MESSAGE, type ScaleState, type StoredWeight } from '../scale-state';
import type { PeripheralLink, PeripheralSession, SimulatedPeripheral } from '../simulated-radio';

const WEIGHT = expandUuid('2A9D');
const COMPOSITION = expandUuid('2A9C');
const USER_CONTROL = expandUuid('2A9F');
const USER_LIST = expandUuid('0001');
const MEASURE = expandUuid('0006');
const SLOT_COUNT = 8;
const OPCODES = { create: 1, consent: 2, reply: 0x20 };
const RESULTS = { success: 1, full: 4, wrongCode: 5 };

function createSession(state: StoreApi<ScaleState>, link: PeripheralLink): PeripheralSession {
  let consentedSlot: number | undefined;
  let cancelSteps = noop;

  const sendReply = (...bytes: number[]): void =>
    link.notify(USER_CONTROL, Uint8Array.of(OPCODES.reply, ...bytes));

  function sendResult({ weightKg, timeMs }: StoredWeight, slot: number): void {
    const fat = encodeLittleEndian(SAMPLE_MESSAGE.metrics.bodyFatPct * 10, 2);
    const impedance = encodeLittleEndian((state.getState().impedanceOhm ?? 0) * 10, 2);
    link.notify(
      WEIGHT,
      Uint8Array.of(
        0x06,
        ...encodeLittleEndian(weightKg * 200, 2),
        ...encodeLocalTime(timeMs),
        slot,
      ),
    );
    link.notify(COMPOSITION, Uint8Array.of(0x00, 0x02, ...fat, ...impedance));
  }

  function sendUserList(): void {
    const { users } = state.getState();
    for (const [index, { initials }] of users.entries())
      link.notify(
        USER_LIST,
        Uint8Array.of(
          0,
          index + 1,
          ...new TextEncoder().encode(initials),
          0xc6,
          0x07,
          1,
          1,
          170,
          1,
          3,
        ),
      );
    link.notify(USER_LIST, Uint8Array.of(users.length > 0 ? 1 : 2));
  }

  function handleUserControl(bytes: Uint8Array): void {
    const { users } = state.getState();
    const [opcode, slot = 0] = bytes;
    const [lowByte = 0, highByte = 0] = bytes.subarray(-2);
    const consentCode = highByte * 256 + lowByte;
    if (opcode === OPCODES.consent) {
      consentedSlot = users[slot - 1]?.consentCode === consentCode ? slot : undefined;
      return sendReply(opcode, consentedSlot ? RESULTS.success : RESULTS.wrongCode);
    }
    if (users.length === SLOT_COUNT) return sendReply(OPCODES.create, RESULTS.full);
    state.setState({ users: [...users, { initials: 'NEW', consentCode }] });
    sendReply(OPCODES.create, RESULTS.success, users.length + 1);
  }

  function startWeighIn(slot: number): void {
    const { memory, weightKg, behavior } = state.getState();
    for (const stored of memory) sendResult(stored, slot);
    state.setState({ memory: [] });
    const sendLiveResult = (): void => {
      if (weightKg !== null && behavior !== 'dropping')
        sendResult({ weightKg, timeMs: Date.now() }, slot);
    };
    cancelSteps = playSteps([sendLiveResult, () => link.drop()]);
  }

  return {
    onWrite(characteristic, bytes) {
      if (characteristic === USER_LIST) sendUserList();
      else if (characteristic === USER_CONTROL) handleUserControl(bytes);
      else if (consentedSlot) startWeighIn(consentedSlot);
    },
    close: () => cancelSteps(),
  };
}

/** A standards-based scale, which says nothing until one of its users has consented. */
export function createBeurerScale(state: StoreApi<ScaleState>): SimulatedPeripheral {
  return {
    bleId: 'simulated-beurer',
    characteristics: [WEIGHT, COMPOSITION, USER_CONTROL, USER_LIST, MEASURE],
    getAdvertisement: () =>
      isPlaying(state.getState(), 'beurer')
        ? { name: 'BF720', serviceUuids: [expandUuid('181D')], serviceData: {} }
        : undefined,
    onConnect: (link) => createSession(state, link),
  };
}
