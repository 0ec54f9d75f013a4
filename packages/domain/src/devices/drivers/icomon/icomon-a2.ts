import type { Driver, DriverContext, DriverEffect, DriverSession } from '../../driver';
import { hasName } from '../../wire/advertised-data';
import {
  createZeros,
  divideOptional,
  encodeU16be,
  encodeU32be,
  readU8,
  readU16be,
  readU32be,
} from '../../wire/bytes';
import { getUtcOffsetMinutes, toUnixSeconds } from '../../wire/clock';
import { reportLive, reportStored, subscribeTo, writeTo } from '../../wire/effects';
import {
  computeFiveBitSum,
  encodeBody,
  endsWithFiveBitSum,
  ICOMON_COMMAND,
  ICOMON_NOTIFY,
  LONG_FRAME_LENGTH,
  readMaskedWeightKg,
} from './icomon-frames';

const FRAME_TYPES = { acknowledgement: 0xa0, hello: 0xa1, live: 0xa2, result: 0xa3, stored: 0xa4 };
// The type and the data that fit in one frame.
const MESSAGE_LENGTH = 16;
const WEST_OF_GREENWICH = 0x8000;

const encodeAcknowledgement = (sequenceNumber: number): number[] => [0xb0, sequenceNumber, 0];

/** A later fragment holds limb impedances, which are not read. */
function isFirstFragment(bytes: Uint8Array): boolean {
  return (
    bytes.length === LONG_FRAME_LENGTH &&
    bytes[2] === 0 &&
    Object.values(FRAME_TYPES).includes(readU8(bytes, 3)) &&
    endsWithFiveBitSum(bytes, 3)
  );
}

function listHandshakeMessages(context: DriverContext): number[][] {
  const offsetMinutes = getUtcOffsetMinutes(context.nowMs);
  const zone = Math.abs(offsetMinutes) | (offsetMinutes < 0 ? WEST_OF_GREENWICH : 0);
  const clock = [...encodeU32be(toUnixSeconds(context.nowMs)), ...encodeU16be(zone)];
  const body = encodeBody(context);
  if (hasName(context.advertisement, /^Relaxmedic/i))
    return [[0xba, ...clock, ...createZeros(4), ...body, 0x2f]];
  if (!hasName(context.advertisement, /^Robi/i)) return [];

  // The Robi disconnects unless it receives its maker's sequence, repeats included.
  const profile = [0xb1, ...clock, 0x01, ...body, 0x0f, 0x1b, 0x58, 0x14];
  const user = [0xb2, 0x01, ...body];
  return [
    encodeAcknowledgement(0),
    profile,
    profile,
    user,
    [0xbd, 0x09],
    profile,
    profile,
    user,
    profile,
    encodeAcknowledgement(1),
    encodeAcknowledgement(2),
  ];
}

function createSession(context: DriverContext): DriverSession {
  let sequenceNumber = 0;

  function writeMessage(message: number[]): DriverEffect {
    const header = [sequenceNumber++ & 0xff, message.length, 0];
    const padding = createZeros(MESSAGE_LENGTH - message.length);
    return writeTo(ICOMON_COMMAND, [...header, ...message, ...padding, computeFiveBitSum(message)]);
  }

  const acknowledgeFrame = (bytes: Uint8Array): DriverEffect =>
    writeMessage(encodeAcknowledgement(readU8(bytes, 0)));

  function reportResult(bytes: Uint8Array): DriverEffect[] {
    const hasLimbImpedances =
      readU8(bytes, 1) > MESSAGE_LENGTH || hasName(context.advertisement, /^Relaxmedic/i);
    return reportLive({
      stable: true,
      weightKg: readMaskedWeightKg(bytes, 5),
      impedanceOhm: hasLimbImpedances ? undefined : divideOptional(readU16be(bytes, 9)),
    });
  }

  return {
    onConnect: () => [
      ...ICOMON_NOTIFY.map(subscribeTo),
      ...listHandshakeMessages(context).map(writeMessage),
    ],
    onNotification(bytes) {
      if (!isFirstFragment(bytes)) return [];
      switch (bytes[3]) {
        case FRAME_TYPES.hello:
          return [acknowledgeFrame(bytes)];
        case FRAME_TYPES.live:
          return reportLive({ stable: false, weightKg: readMaskedWeightKg(bytes, 6) });
        case FRAME_TYPES.result:
          return [...reportResult(bytes), acknowledgeFrame(bytes)];
        case FRAME_TYPES.stored: {
          const record = {
            deviceTimeMs: readU32be(bytes, 4) * 1000,
            weightKg: readMaskedWeightKg(bytes, 9),
          };
          return [...reportStored(record), acknowledgeFrame(bytes)];
        }
        default:
          return [];
      }
    },
  };
}

export const icomonA2Driver: Driver = {
  protocol: 'icomon-a2',
  kind: 'scale',
  brand: 'Robi, Runstar, Relaxmedic, Insmart',
  models: 'Robi S9; Runstar R6; some Insmart scales',
  capabilities: ['weight', 'impedance', 'history'],
  evidence: 'recordedFrames',
  transport: 'connection',
  matchesAdvertisement: (advertisement) =>
    hasName(advertisement, /^(Robi[ _-]?S9|Runstar[ _-]?R6|Relaxmedic)/i),
  matchesFrame: (bytes, characteristic) =>
    ICOMON_NOTIFY.includes(characteristic) && isFirstFragment(bytes),
  createSession,
};
