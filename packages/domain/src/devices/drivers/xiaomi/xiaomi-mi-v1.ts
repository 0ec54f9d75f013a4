import { expandUuid } from '../../bluetooth-uuid';
import type { Driver, DriverContext, DriverSession } from '../../driver';
import { hasName } from '../../wire/advertised-data';
import { hasBit, readU8, readU16le } from '../../wire/bytes';
import { decodeDateTime } from '../../wire/clock';
import { createScaleReading, reportLive, subscribeTo } from '../../wire/effects';
import { decodeWeightKg, readXiaomiAddress, type XiaomiFrame } from './xiaomi-frames';
import { createHistorySession } from './xiaomi-history';

const SERVICE = expandUuid('181D');
const MEASUREMENT = expandUuid('2A9D');
const FRAME_LENGTH = 10;
const FLAG_BITS = { pounds: 0, stable: 5, steppedOff: 7 };

function decodeFrame(bytes: Uint8Array | undefined): XiaomiFrame | undefined {
  if (bytes?.length !== FRAME_LENGTH) return undefined;
  const flags = readU8(bytes, 0);
  const rawWeight = readU16le(bytes, 1);
  return {
    stable: hasBit(flags, FLAG_BITS.stable),
    weightKg: decodeWeightKg(rawWeight, hasBit(flags, FLAG_BITS.pounds)),
    steppedOff: hasBit(flags, FLAG_BITS.steppedOff),
    deviceTimeMs: decodeDateTime(bytes, 3),
  };
}

function createSession(context: DriverContext): DriverSession {
  const history = createHistorySession(context, {
    recordLength: FRAME_LENGTH,
    decodeRecord: decodeFrame,
  });
  return {
    onConnect: () => [subscribeTo(MEASUREMENT), ...history.onConnect()],
    onNotification: (bytes, characteristic) =>
      characteristic === MEASUREMENT
        ? reportLive(decodeFrame(bytes))
        : history.onNotification(bytes, characteristic),
  };
}

export const xiaomiMiV1Driver: Driver = {
  protocol: 'xiaomi-mi-v1',
  kind: 'scale',
  brand: 'Xiaomi',
  models: 'Mi Smart Scale 1 and 2 (XMTZC01HM, XMTZC04HM)',
  capabilities: ['weight', 'history'],
  evidence: 'recordedFrames',
  transport: 'broadcast',
  matchesAdvertisement: (advertisement) =>
    advertisement.serviceData[SERVICE]?.length === FRAME_LENGTH ||
    hasName(advertisement, /^MI[_ ]SCALE/i),
  readAddress: readXiaomiAddress,
  createBroadcastDecoder: () => (advertisement) =>
    createScaleReading(decodeFrame(advertisement.serviceData[SERVICE])),
  createSession,
};
