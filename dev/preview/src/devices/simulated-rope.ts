import { noop } from 'es-toolkit/function';
import type { StoreApi } from 'zustand';
import { createJsonPeripheral, sendJsonMessage } from './json-peripheral';
import type { PeripheralBehavior, PeripheralLink, SimulatedPeripheral } from './simulated-radio';

const JUMPS_PER_SECOND = 2;
const DROP_AFTER_SEC = 6;
const FAST_SPEED_FACTOR = 20;

const RENPHO = {
  command: '00005302-0000-0041-4c50-574953450000',
  notify: '00005303-0000-0041-4c50-574953450000',
  workoutOpcode: 0x02,
  stopMode: 0x01,
  packetMarker: 0xad,
  packetLength: 20,
  counterOffset: 14,
  counterModulus: 250,
};

export interface RopeState {
  model: 'json' | 'renpho';
  behavior: PeripheralBehavior;
  /** Plays a minute of jumping in three seconds. */
  isFast: boolean;
}

export const DEFAULT_ROPE_STATE: RopeState = { model: 'json', behavior: 'normal', isFast: false };

function isOn({ model, behavior }: RopeState, expectedModel: RopeState['model']): boolean {
  return model === expectedModel && behavior !== 'off';
}

/** Calls `sendCount` once per simulated second. Returns a function that stops it. */
function playWorkout(
  state: StoreApi<RopeState>,
  link: PeripheralLink,
  sendCount: (jumps: number, sec: number) => void,
): () => void {
  const intervalMs = state.getState().isFast ? 1000 / FAST_SPEED_FACTOR : 1000;
  let sec = 0;
  const timer = setInterval(() => {
    sec += 1;
    if (state.getState().behavior === 'dropping' && sec > DROP_AFTER_SEC) link.drop();
    else sendCount(sec * JUMPS_PER_SECOND, sec);
  }, intervalMs);
  return () => clearInterval(timer);
}

function createJsonRope(state: StoreApi<RopeState>): SimulatedPeripheral {
  return createJsonPeripheral({
    kind: 'rope',
    name: 'Smart rope',
    isOn: () => isOn(state.getState(), 'json'),
    onConnect: (link) => ({
      close: playWorkout(state, link, (jumps, sec) =>
        sendJsonMessage(link, { kind: 'rope', jumps, sec }),
      ),
    }),
  });
}

/** It counts only after the start command, and reports a wrapping counter and no time. */
function createRenphoRope(state: StoreApi<RopeState>): SimulatedPeripheral {
  const advertisement = { name: 'R-Q001', serviceUuids: [], serviceData: {} };
  return {
    bleId: 'simulated-renpho-rope',
    characteristics: [RENPHO.command, RENPHO.notify],
    getAdvertisement: () => (isOn(state.getState(), 'renpho') ? advertisement : undefined),
    onConnect(link) {
      let stopWorkout = noop;
      function sendCount(jumps: number): void {
        const packet = new Uint8Array(RENPHO.packetLength);
        packet[0] = RENPHO.packetMarker;
        packet[RENPHO.counterOffset] = jumps % RENPHO.counterModulus;
        link.notify(RENPHO.notify, packet);
      }
      return {
        onWrite(_characteristic, [opcode, , , mode]) {
          if (opcode !== RENPHO.workoutOpcode) return;
          stopWorkout();
          if (mode !== RENPHO.stopMode) stopWorkout = playWorkout(state, link, sendCount);
        },
        close: () => stopWorkout(),
      };
    },
  };
}

export function createSimulatedRopes(state: StoreApi<RopeState>): SimulatedPeripheral[] {
  return [createJsonRope(state), createRenphoRope(state)];
}
