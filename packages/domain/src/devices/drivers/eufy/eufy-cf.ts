import type { Advertisement } from '../../advertisement';
import { expandUuid } from '../../bluetooth-uuid';
import type { Driver, DriverContext, DriverSession } from '../../driver';
import type { ScaleValues } from '../../reading';
import { getManufacturerPayload, hasName } from '../../wire/advertised-data';
import {
  createZeros,
  divideOptional,
  hasBytesAt,
  readMacAddress,
  readU8,
  readU16le,
} from '../../wire/bytes';
import { appendXor, endsWithXor } from '../../wire/checksums';
import { decodeDateTime, encodeDateTime } from '../../wire/clock';
import {
  createScaleReading,
  reportLive,
  reportStored,
  subscribeTo,
  writeTo,
  type LiveValues,
} from '../../wire/effects';

const NOTIFY = expandUuid('FFF4');
const COMMAND = expandUuid('FFF1');
const MARKER = 0xcf;
const FRAME_LENGTH = 11;
const RECORD_LENGTH = 18;
const ADVERTISEMENT_LENGTH = 18;
const FINAL_STATES = [0x00, 0x36];
const OVERLOAD_STATE = 0x02;
const UNIT_CODES = { kg: 0, lb: 1, st: 2 };
// The scale ends its list with the same two bytes that request it.
const LIST_HISTORY = [0xf2, 0x00];
const ERASE_HISTORY = [0xf2, 0x01];

function decodeValues(bytes: Uint8Array): ScaleValues {
  return {
    weightKg: readU16le(bytes, 3) / 100,
    impedanceOhm: divideOptional(readU16le(bytes, 1), 10),
  };
}

/** Bytes after the frame are a cut-off repeat of it. */
function decodeFrame(bytes: Uint8Array): LiveValues | undefined {
  const frame = bytes.subarray(0, FRAME_LENGTH);
  if (frame.length < FRAME_LENGTH || frame[0] !== MARKER || !endsWithXor(frame)) return undefined;
  if (frame[9] === OVERLOAD_STATE) return undefined;
  return { ...decodeValues(frame), stable: FINAL_STATES.includes(readU8(frame, 9)) };
}

function hasAdvertisedFrame(advertisement: Advertisement): boolean {
  return getManufacturerPayload(advertisement).length === ADVERTISEMENT_LENGTH;
}

function createSession({ nowMs, weightUnit }: DriverContext): DriverSession {
  let hasRecordsToErase = false;
  return {
    onConnect: () => [
      subscribeTo(NOTIFY),
      writeTo(COMMAND, appendXor([0xfd, 0x37, UNIT_CODES[weightUnit], 0x01, ...createZeros(6)])),
      writeTo(COMMAND, [0xf1, ...encodeDateTime(nowMs, 'be')]),
      writeTo(COMMAND, LIST_HISTORY),
    ],
    onNotification(bytes) {
      if (hasBytesAt(bytes, 0, LIST_HISTORY) && hasRecordsToErase) {
        hasRecordsToErase = false;
        return [writeTo(COMMAND, ERASE_HISTORY)];
      }
      const isRecord =
        bytes.length === RECORD_LENGTH && bytes[0] === MARKER && bytes[FRAME_LENGTH] !== MARKER;
      if (!isRecord) return reportLive(decodeFrame(bytes));
      hasRecordsToErase = true;
      return reportStored({
        ...decodeValues(bytes),
        deviceTimeMs: decodeDateTime(bytes, FRAME_LENGTH, 'be'),
      });
    },
  };
}

export const eufyCfDriver: Driver = {
  protocol: 'eufy-cf',
  kind: 'scale',
  brand: 'Eufy, 1byone, Sawpy',
  models: 'Eufy A1, C1, P1; scales named "Health Scale" or LFScale',
  capabilities: ['weight', 'impedance', 'history'],
  evidence: 'recordedFrames',
  transport: 'connection',
  matchesAdvertisement: (advertisement) =>
    hasName(advertisement, /^(eufy T91(20|46|47)|Health Scale|LFScale)/i),
  // The company id is the start of the address.
  readAddress: (advertisement) =>
    hasAdvertisedFrame(advertisement)
      ? readMacAddress(advertisement.manufacturerData, 0, 'forward')
      : undefined,
  createBroadcastDecoder: () => (advertisement) =>
    createScaleReading(decodeFrame(getManufacturerPayload(advertisement).subarray(4))),
  createSession,
};
