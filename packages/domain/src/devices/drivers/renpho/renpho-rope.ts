import type { Driver, DriverContext, DriverEffect, DriverSession } from '../../driver';
import { hasName } from '../../wire/advertised-data';
import { encodeU16be, encodeU32be, readU8 } from '../../wire/bytes';
import { appendCrc, endsWithCrc } from '../../wire/checksums';
import { getLocalTimeParts } from '../../wire/clock';
import { subscribeTo, writeTo } from '../../wire/effects';
import { createFragmentJoiner } from '../../wire/fragments';

const COMMAND = '00005302-0000-0041-4c50-574953450000';
const NOTIFY = '00005303-0000-0041-4c50-574953450000';
const OPCODES = { clock: 0x01, workout: 0x02 };
const MODE_CODES = { free: 0x80, countdown: 0x81, timer: 0x82, stop: 0x01 };
const COUNTER_PACKET = { marker: 0xad, length: 20, counterOffset: 14 };
// The counter was seen to wrap near 250. It wraps at 256 if it is the low byte of a larger number.
const OBSERVED_MODULUS = 250;
const BYTE_MODULUS = 256;

function writeCommand(opcode: number, payload: number[]): DriverEffect {
  return writeTo(COMMAND, appendCrc([opcode, ...encodeU16be(payload.length), ...payload]));
}

function writeMode(mode: keyof typeof MODE_CODES, target = 0): DriverEffect {
  return writeCommand(OPCODES.workout, [MODE_CODES[mode], ...encodeU32be(target)]);
}

function createSession({ nowMs, ropeGoal = { mode: 'free' } }: DriverContext): DriverSession {
  const joinFragments = createFragmentJoiner();
  let modulus = OBSERVED_MODULUS;
  let previousCounter: number | undefined;
  let jumps = 0;

  return {
    onConnect() {
      const { year, month, day, hour, minute, second } = getLocalTimeParts(nowMs);
      // Subscribing last keeps the previous workout's counter from becoming the baseline.
      return [
        writeCommand(OPCODES.clock, [second, minute, hour, day, month, year - 2000]),
        writeMode(ropeGoal.mode, ropeGoal.mode === 'free' ? 0 : ropeGoal.target),
        subscribeTo(NOTIFY),
      ];
    },
    onNotification(bytes) {
      const frame = joinFragments(bytes);
      if (frame && endsWithCrc(frame)) modulus = BYTE_MODULUS;
      if (bytes[0] !== COUNTER_PACKET.marker || bytes.length !== COUNTER_PACKET.length) return [];

      const counter = readU8(bytes, COUNTER_PACKET.counterOffset);
      const hasHighByte = readU8(bytes, COUNTER_PACKET.counterOffset + 1) > 0;
      if (counter > OBSERVED_MODULUS || hasHighByte) modulus = BYTE_MODULUS;
      // The counter climbs or falls with the mode, and a leap between its ends is a wrap.
      const change = Math.abs(counter - (previousCounter ?? counter));
      jumps += Math.min(change, modulus - change);
      previousCounter = counter;
      return [{ type: 'reading', reading: { kind: 'rope', jumps } }];
    },
    onClose: () => [writeMode('stop')],
  };
}

export const renphoRopeDriver: Driver = {
  protocol: 'renpho-rope',
  kind: 'rope',
  brand: 'Renpho',
  models: 'R-Q001, R-Q008',
  capabilities: ['jumps'],
  evidence: 'layoutOnly',
  isExperimental: true,
  transport: 'connection',
  // Unrelated products use the same service.
  matchesAdvertisement: (advertisement) => hasName(advertisement, /^R-Q0/i),
  createSession,
};
