import type { Driver, DriverContext, DriverEffect, DriverSession } from '../../driver';
import { hasName } from '../../wire/advertised-data';
import {
  createZeros,
  divideOptional,
  encodeU32be,
  hasBit,
  hasBytesAt,
  readU8,
  readU16be,
  readU32be,
} from '../../wire/bytes';
import { appendSum } from '../../wire/checksums';
import { toUnixSeconds } from '../../wire/clock';
import {
  reportLive,
  reportStored,
  subscribeTo,
  writeTo,
  type LiveValues,
} from '../../wire/effects';
import {
  encodeBody,
  endsWithFiveBitSum,
  ICOMON_COMMAND,
  ICOMON_NOTIFY,
  LONG_FRAME_LENGTH,
  readMaskedWeightKg,
} from './icomon-frames';

const HEADERS = { oneByOne: [0xab, 0x2a], runstar: [0xac, 0x27] };
const FRAME_TYPES = { weight: 0xd5, impedance: 0xd6, opening: 0xd7 };
const UNIT_CODES = { kg: 0, lb: 1, st: 2 };
const USER_NUMBER = 1;

function isFrame(bytes: Uint8Array): boolean {
  return (
    bytes.length === LONG_FRAME_LENGTH &&
    Object.values(HEADERS).some((header) => hasBytesAt(bytes, 0, header)) &&
    endsWithFiveBitSum(bytes, 2)
  );
}

function writeOpening(context: DriverContext): DriverEffect {
  const clock = encodeU32be(toUnixSeconds(context.nowMs));
  const settings = [0, UNIT_CODES[context.weightUnit], USER_NUMBER, ...encodeBody(context)];
  return writeTo(ICOMON_COMMAND, [
    ...HEADERS.oneByOne,
    ...appendSum([...clock, ...settings, ...createZeros(5), FRAME_TYPES.opening]),
  ]);
}

function createSession(context: DriverContext): DriverSession {
  let finalValues: LiveValues | undefined;

  function handleWeight(bytes: Uint8Array): DriverEffect[] {
    const weightKg = readMaskedWeightKg(bytes, 3);
    if (!hasBit(readU8(bytes, 2), 7)) return reportLive({ stable: false, weightKg });
    if (finalValues?.weightKg !== weightKg)
      finalValues = { stable: true, weightKg, awaitsComposition: true };
    return reportLive(finalValues);
  }

  return {
    onConnect: () => [
      ...ICOMON_NOTIFY.map(subscribeTo),
      ...(hasName(context.advertisement, /^1byone/i) ? [writeOpening(context)] : []),
    ],
    onNotification(bytes) {
      if (!isFrame(bytes)) return [];
      const isStored = bytes[2] === 0x00 && bytes[7] === 0x80;
      if (isStored)
        return reportStored({
          deviceTimeMs: readU32be(bytes, 3) * 1000,
          weightKg: readMaskedWeightKg(bytes, 8),
          impedanceOhm: divideOptional(readU16be(bytes, 15)),
        });
      if (bytes[18] === FRAME_TYPES.weight) return handleWeight(bytes);
      if (bytes[18] !== FRAME_TYPES.impedance) return [];
      finalValues &&= {
        ...finalValues,
        impedanceOhm: divideOptional(readU16be(bytes, 4)),
        awaitsComposition: false,
      };
      return reportLive(finalValues);
    },
  };
}

export const icomonD5Driver: Driver = {
  protocol: 'icomon-d5',
  kind: 'scale',
  brand: '1byone, Runstar',
  models: 'The scale named "1byone scale"; some Runstar R5',
  capabilities: ['weight', 'impedance', 'history'],
  evidence: 'recordedFrames',
  transport: 'connection',
  matchesAdvertisement: (advertisement) =>
    hasName(advertisement, /^(1byone scale|Runstar[ _-]?R5)/i),
  matchesFrame: (bytes, characteristic) => ICOMON_NOTIFY.includes(characteristic) && isFrame(bytes),
  createSession,
};
