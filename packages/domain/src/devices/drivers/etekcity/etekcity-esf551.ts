import { expandUuid } from '../../bluetooth-uuid';
import type { Driver } from '../../driver';
import { divideOptional, hasBytesAt, readU16le, readUintLe } from '../../wire/bytes';
import { sumBytes } from '../../wire/checksums';
import { reportLive, subscribeTo, writeTo, type LiveValues } from '../../wire/effects';
import { readEtekcityAddress, readEtekcityModel } from './etekcity-advertisement';

const NOTIFY = expandUuid('FFF1');
const COMMAND = expandUuid('FFF2');
const MODEL_CODES = [1, 2];
const UNIT_CODES = { kg: 0, lb: 1, st: 2 };
const READING_LENGTH = 22;
const READING_TYPE = [0x01, 0x61, 0xa1, 0x00];
// Offset 5 is chosen so that every frame sums to this.
const FRAME_SUM = 0xff;

function encodeUnitCommand(unitCode: number): number[] {
  const header = [0xa5, 0x22, 0x03, 0x05, 0x00];
  const payload = [0x01, 0x63, 0xa1, 0x00, unitCode];
  return [...header, FRAME_SUM - sumBytes([...header, ...payload]), ...payload];
}

function decodeReading(bytes: Uint8Array): LiveValues | undefined {
  const isReading =
    bytes.length === READING_LENGTH &&
    hasBytesAt(bytes, 0, [0xa5, 0x02]) &&
    hasBytesAt(bytes, 6, READING_TYPE);
  if (!isReading || sumBytes(bytes) !== FRAME_SUM) return undefined;
  const isImpedanceReady = bytes[20] === 1;
  return {
    stable: bytes[19] === 1,
    weightKg: readUintLe(bytes, 10, 3) / 1000,
    impedanceOhm: isImpedanceReady ? divideOptional(readU16le(bytes, 13)) : undefined,
    awaitsComposition: !isImpedanceReady,
  };
}

export const etekcityEsf551Driver: Driver = {
  protocol: 'etekcity-esf551',
  kind: 'scale',
  brand: 'Etekcity',
  models: 'ESF-551, ESF-93',
  capabilities: ['weight', 'impedance'],
  evidence: 'recordedFrames',
  transport: 'connection',
  matchesAdvertisement: (advertisement) => MODEL_CODES.includes(readEtekcityModel(advertisement)),
  readAddress: readEtekcityAddress,
  createSession: ({ weightUnit }) => ({
    onConnect: () => [
      subscribeTo(NOTIFY),
      writeTo(COMMAND, encodeUnitCommand(UNIT_CODES[weightUnit])),
    ],
    onNotification: (bytes) => reportLive(decodeReading(bytes)),
  }),
};
