import { expandUuid } from '../../bluetooth-uuid';
import type { Driver, DriverContext, DriverEffect, DriverSession } from '../../driver';
import { hasName } from '../../wire/advertised-data';
import {
  createZeros,
  divideOptional,
  encodeU16be,
  encodeU32be,
  readU16be,
  readU32be,
} from '../../wire/bytes';
import { appendXor, endsWithXor } from '../../wire/checksums';
import { toUnixSeconds } from '../../wire/clock';
import { reportLive, subscribeTo, writeTo } from '../../wire/effects';
import { PLACEHOLDER_PERSON } from '../../wire/person';

const NOTIFY = expandUuid('FFE4');
const COMMAND = expandUuid('FFE9');
const MARKER = 0x0d;
const FRAME_TYPES = { settling: 0x01, final: 0x02 };
const MIN_LENGTHS = { settling: 11, final: 18, finalWithFat: 20 };
const UNIT_CODES = { kg: 1, lb: 2, st: 2 };

function writeCommand(body: number[]): DriverEffect {
  return writeTo(COMMAND, [MARKER, ...appendXor([body.length + 3, ...body])]);
}

function createSession({ nowMs, person, weightUnit, advertisement }: DriverContext): DriverSession {
  const { profileId, heightCm, sex, ageYears } = person ?? PLACEHOLDER_PERSON;
  const userId = Number.parseInt(profileId.slice(-4), 16);
  const body = [Math.round(heightCm), sex === 'male' ? 1 : 2, ageYears];
  const settings = [0x55, 0x5a, 0, 0, UNIT_CODES[weightUnit], 0];

  // The resistance at offset 15 is far below whole-body ohms, so it is not reported as impedance.
  function reportFinal(bytes: Uint8Array): DriverEffect[] {
    const isForOtherPerson = person !== undefined && readU32be(bytes, 9) !== userId;
    const hasFat =
      bytes.length >= MIN_LENGTHS.finalWithFat &&
      !isForOtherPerson &&
      !hasName(advertisement, /^YUNMAI-ISSE/i);
    return reportLive({
      stable: true,
      weightKg: readU16be(bytes, 13) / 100,
      metrics: { bodyFatPct: hasFat ? divideOptional(readU16be(bytes, 17), 100) : undefined },
    });
  }

  return {
    onConnect: () => [
      writeCommand([0x10, 0x01, 0, 0, ...encodeU16be(userId), ...body, ...settings]),
      writeCommand([0x11, ...encodeU32be(toUnixSeconds(nowMs)), ...createZeros(5)]),
      subscribeTo(NOTIFY),
      writeCommand([0x13, 0x00]),
    ],
    onNotification(bytes) {
      if (bytes[0] !== MARKER || bytes[2] !== bytes.length || !endsWithXor(bytes.subarray(1)))
        return [];
      if (bytes[3] === FRAME_TYPES.settling && bytes.length >= MIN_LENGTHS.settling)
        return reportLive({ stable: false, weightKg: readU16be(bytes, 8) / 100 });
      return bytes[3] === FRAME_TYPES.final && bytes.length >= MIN_LENGTHS.final
        ? reportFinal(bytes)
        : [];
    },
  };
}

export const yunmaiDriver: Driver = {
  protocol: 'yunmai',
  kind: 'scale',
  brand: 'Yunmai',
  models: 'Mini, Premium, SE (weight only)',
  capabilities: ['weight', 'bodyFat'],
  evidence: 'recordedFrames',
  sendsPerson: true,
  transport: 'connection',
  matchesAdvertisement: (advertisement) =>
    hasName(advertisement, /^YUNMAI-(SIGNAL|ISM|ISC2P|Scale-3|ISSE)/i),
  createSession,
};
