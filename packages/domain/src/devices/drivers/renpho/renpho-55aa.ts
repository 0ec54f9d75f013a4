import { expandUuid } from '../../bluetooth-uuid';
import type { Driver, DriverContext, DriverEffect, DriverSession } from '../../driver';
import { hasName, hasService } from '../../wire/advertised-data';
import { readU8, readU16be, readU32be } from '../../wire/bytes';
import { reportLive, reportStored, subscribeTo, writeTo } from '../../wire/effects';
import { createFragmentJoiner } from '../../wire/fragments';
import {
  decodeBasicValues,
  decodeExtendedValues,
  encodeClock,
  encodeFrame,
  encodeGuestProfile,
  encodeUnit,
  parseFrame,
} from './renpho-55aa-frames';
import { isRenphoProduct, readRenphoAddress, readRenphoModel } from './renpho-advertisement';

const NOTIFY = expandUuid('2A10');
const COMMAND = expandUuid('2A11');
const RESULT = expandUuid('2A12');
const NAME_PATTERN = /^(ES-CS20M|ES-26BB-B|ES-32MD|113360_|R-MSC04)/i;
const BASIC_MODEL = 0x0003;
const EXTENDED_MODELS = [0x0030, 0x0031];
const FRAME_TYPES = {
  status: 0x11,
  live: 0x14,
  basicStored: 0x15,
  extendedFinal: 0x18,
  extendedStored: 0x19,
  msc04Live: 0x21,
  msc04Final: 0x24,
};
const MIN_PAYLOAD_LENGTHS = {
  [FRAME_TYPES.status]: 4,
  [FRAME_TYPES.live]: 5,
  [FRAME_TYPES.basicStored]: 10,
  [FRAME_TYPES.extendedFinal]: 13,
  [FRAME_TYPES.extendedStored]: 20,
  [FRAME_TYPES.msc04Live]: 2,
  [FRAME_TYPES.msc04Final]: 2,
};
const ACKNOWLEDGE_ALL = writeTo(COMMAND, encodeFrame(0x95, [0x01]));
const ACKNOWLEDGE_ONE = writeTo(COMMAND, encodeFrame(0x99, [0x01]));

function createSession(context: DriverContext): DriverSession {
  const model = readRenphoModel(context.advertisement);
  const joinFragments = createFragmentJoiner();
  let announcedCount = 0;
  let receivedCount = 0;
  let isSwitchingOff = false;

  const readTimeMs = (payload: Uint8Array, offset: number): number =>
    context.nowMs - readU32be(payload, offset) * 1000;

  // One acknowledgement erases a basic scale's whole store, so it waits for every announced record.
  function acknowledgeIfComplete(): DriverEffect[] {
    if (announcedCount === 0 || receivedCount < announcedCount) return [];
    announcedCount = 0;
    receivedCount = 0;
    return [ACKNOWLEDGE_ALL];
  }

  function handleFrame(command: number, payload: Uint8Array): DriverEffect[] {
    const stable = (readU8(payload, 0) & 0x0f) === 1;
    switch (command) {
      case FRAME_TYPES.status:
        isSwitchingOff = payload[0] === 0;
        announcedCount = readU8(payload, 3);
        return acknowledgeIfComplete();
      case FRAME_TYPES.live:
        // A scale that switches off repeats its last weight as a settling frame.
        if (isSwitchingOff && !stable) return [];
        return reportLive({
          ...decodeBasicValues(payload, 1),
          stable,
          awaitsComposition: EXTENDED_MODELS.includes(model),
        });
      case FRAME_TYPES.extendedFinal:
        return reportLive({ ...decodeExtendedValues(payload, 3), stable });
      case FRAME_TYPES.basicStored: {
        receivedCount += 1;
        const record = { ...decodeBasicValues(payload, 0), deviceTimeMs: readTimeMs(payload, 6) };
        return [...reportStored(record), ...acknowledgeIfComplete()];
      }
      case FRAME_TYPES.extendedStored: {
        const record = {
          ...decodeExtendedValues(payload, 4),
          userId: String(payload[3]),
          deviceTimeMs: readTimeMs(payload, 16),
        };
        return [...reportStored(record), ACKNOWLEDGE_ONE];
      }
      case FRAME_TYPES.msc04Live:
      case FRAME_TYPES.msc04Final:
        return reportLive({
          stable: command === FRAME_TYPES.msc04Final,
          weightKg: readU16be(payload, payload.length - 2) / 100,
        });
      default:
        return [];
    }
  }

  return {
    onConnect() {
      const encoders =
        model === BASIC_MODEL ? [encodeUnit] : [encodeClock, encodeGuestProfile, encodeUnit];
      return [
        subscribeTo(NOTIFY),
        subscribeTo(RESULT),
        ...encoders.map((encode) => writeTo(COMMAND, encode(context))),
      ];
    },
    onNotification(bytes) {
      const joined = joinFragments(bytes);
      const frame = joined && parseFrame(joined);
      if (!frame || frame.payload.length < (MIN_PAYLOAD_LENGTHS[frame.command] ?? 0)) return [];
      return handleFrame(frame.command, frame.payload);
    },
  };
}

export const renpho55aaDriver: Driver = {
  protocol: 'renpho-55aa',
  kind: 'scale',
  brand: 'Renpho',
  models: 'Elis 1 (ES-CS20M revisions B1, B2), ES-26BB-B, ES-32MD, R-A012, R-A016, R-MSC04',
  capabilities: ['weight', 'impedance', 'bodyFat', 'history'],
  evidence: 'recordedFrames',
  sendsPerson: true,
  transport: 'connection',
  matchesAdvertisement: (advertisement) =>
    isRenphoProduct(advertisement, 'scale') ||
    hasService(advertisement, '1A10') ||
    // QN scales are sold under the same names, and advertise another company id.
    (hasName(advertisement, NAME_PATTERN) && !advertisement.manufacturerData),
  matchesCharacteristics: ({ characteristics }) =>
    characteristics.includes(NOTIFY) && characteristics.includes(COMMAND),
  readAddress: readRenphoAddress,
  createSession,
};
