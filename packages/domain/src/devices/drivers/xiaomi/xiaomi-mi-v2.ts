import { expandUuid } from '../../bluetooth-uuid';
import type { Driver, DriverContext, DriverSession } from '../../driver';
import { hasName } from '../../wire/advertised-data';
import { hasBit, readU16le } from '../../wire/bytes';
import { decodeDateTime } from '../../wire/clock';
import { createScaleReading, writeTo } from '../../wire/effects';
import { decodeWeightKg, readXiaomiAddress, type XiaomiFrame } from './xiaomi-frames';
import { createHistorySession } from './xiaomi-history';

const SERVICE = expandUuid('181B');
const CONFIGURATION = '00001542-0000-3512-2118-0009af100700';
const FRAME_LENGTH = 13;
const OVERLOAD = 0xfff0;
const FIRST_IMPEDANCE_ERROR = 0xfffd;
const FLAG_BITS = { pounds: 0, smallObject: 2, impedanceReady: 9, stable: 13, steppedOff: 15 };
const UNIT_CODES = { kg: 0, lb: 1, st: 1 };

function decodeFrame(bytes: Uint8Array | undefined): XiaomiFrame | undefined {
  if (bytes?.length !== FRAME_LENGTH) return undefined;
  const flags = readU16le(bytes, 0);
  const rawImpedance = readU16le(bytes, 9);
  const rawWeight = readU16le(bytes, 11);
  if (rawWeight === OVERLOAD) return undefined;

  const isImpedanceReady = hasBit(flags, FLAG_BITS.impedanceReady);
  const hasImpedance = isImpedanceReady && rawImpedance > 0 && rawImpedance < FIRST_IMPEDANCE_ERROR;
  const steppedOff = hasBit(flags, FLAG_BITS.steppedOff);
  return {
    stable: hasBit(flags, FLAG_BITS.stable),
    weightKg: decodeWeightKg(rawWeight, hasBit(flags, FLAG_BITS.pounds)),
    impedanceOhm: hasImpedance ? rawImpedance : undefined,
    awaitsComposition: !isImpedanceReady && !steppedOff && !hasBit(flags, FLAG_BITS.smallObject),
    steppedOff,
    deviceTimeMs: decodeDateTime(bytes, 2),
  };
}

function createSession(context: DriverContext): DriverSession {
  return createHistorySession(context, {
    recordLength: FRAME_LENGTH,
    decodeRecord: decodeFrame,
    setupWrites: [writeTo(CONFIGURATION, [0x06, 0x04, 0, UNIT_CODES[context.weightUnit]])],
  });
}

export const xiaomiMiV2Driver: Driver = {
  protocol: 'xiaomi-mi-v2',
  kind: 'scale',
  brand: 'Xiaomi',
  models: 'Mi Body Composition Scale 1 and 2 (XMTZC02HM, XMTZC05HM)',
  capabilities: ['weight', 'impedance', 'history'],
  evidence: 'recordedFrames',
  transport: 'broadcast',
  matchesAdvertisement: (advertisement) =>
    advertisement.serviceData[SERVICE]?.length === FRAME_LENGTH ||
    hasName(advertisement, /^MIB[CF]S/i),
  readAddress: readXiaomiAddress,
  createBroadcastDecoder: () => (advertisement) =>
    createScaleReading(decodeFrame(advertisement.serviceData[SERVICE])),
  createSession,
};
