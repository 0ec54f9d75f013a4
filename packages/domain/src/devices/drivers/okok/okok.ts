import { KG_PER_LB } from '../../../units';
import type { Advertisement } from '../../advertisement';
import type { BroadcastDecoder, Driver } from '../../driver';
import { getManufacturerPayload } from '../../wire/advertised-data';
import { hasBit, readMacAddress, readU8, readU16be, readU16le } from '../../wire/bytes';
import { xorBytes } from '../../wire/checksums';
import { createScaleReading } from '../../wire/effects';

const DIVISORS = [10, 1, 100];
const UNIT_CODES = { kg: 0, jin: 1, lb: 2 };
const STEADY_DURATION_MS = 2000;

/** These scales send a filler in place of impedance, so no layout reads one. */
interface OkokLayout extends Pick<Driver, 'protocol' | 'models'> {
  addressOffset: number;
  getFrame: (advertisement: Advertisement) => Uint8Array | undefined;
  readWeightKg: (bytes: Uint8Array) => number;
  /** Absent if the layout has no final flag. */
  finalFlagOffset?: number;
}

/** Reads a weight in the unit and resolution that the properties byte states. */
function readWeightWithProperties(
  bytes: Uint8Array,
  offset: number,
  propertiesOffset: number,
): number {
  const properties = readU8(bytes, propertiesOffset);
  const divisor = DIVISORS[(properties >> 1) & 0b11];
  if (divisor === undefined) return 0;
  const weight = readU16be(bytes, offset) / divisor;
  switch ((properties >> 3) & 0b11) {
    case UNIT_CODES.kg:
      return weight;
    case UNIT_CODES.jin:
      return weight / 2;
    case UNIT_CODES.lb:
      return weight * KG_PER_LB;
    default:
      return (readU8(bytes, offset) * 14 + readU8(bytes, offset + 1) / divisor) * KG_PER_LB;
  }
}

function createDecoder({ getFrame, readWeightKg, finalFlagOffset }: OkokLayout): BroadcastDecoder {
  let steady = { weightKg: 0, sinceMs: 0 };
  return (advertisement, nowMs) => {
    const bytes = getFrame(advertisement);
    if (!bytes) return undefined;
    const weightKg = readWeightKg(bytes);
    if (weightKg !== steady.weightKg) steady = { weightKg, sinceMs: nowMs };
    const stable =
      finalFlagOffset === undefined
        ? nowMs - steady.sinceMs >= STEADY_DURATION_MS
        : hasBit(readU8(bytes, finalFlagOffset), 0);
    return createScaleReading({ stable, weightKg });
  };
}

function createOkokDriver(layout: OkokLayout): Driver {
  return {
    protocol: layout.protocol,
    kind: 'scale',
    brand: 'OKOK (Chipsea)',
    models: layout.models,
    capabilities: ['weight'],
    evidence: 'recordedFrames',
    transport: 'broadcast',
    matchesAdvertisement: (advertisement) => layout.getFrame(advertisement) !== undefined,
    readAddress: (advertisement) =>
      readMacAddress(layout.getFrame(advertisement), layout.addressOffset, 'forward'),
    createBroadcastDecoder: () => createDecoder(layout),
  };
}

export const okokC0Driver = createOkokDriver({
  protocol: 'okok-c0',
  models: 'Scales for the OKOK app with no name, or named Yoda0 or Yoda1',
  addressOffset: 7,
  finalFlagOffset: 6,
  // The company id's high byte is a counter and there is no checksum, so every other sign is checked.
  getFrame(advertisement) {
    const bytes = getManufacturerPayload(advertisement);
    if (advertisement.manufacturerData?.[0] !== 0xc0 || bytes.length !== 13) return undefined;
    const addresses = [readMacAddress(bytes, 7, 'forward'), readMacAddress(bytes, 7, 'reversed')];
    const isOtherSender =
      advertisement.address && addresses[0] && !addresses.includes(advertisement.address);
    return isOtherSender ? undefined : bytes;
  },
  readWeightKg: (bytes) => readWeightWithProperties(bytes, 0, 6),
});

export const okokV20Driver = createOkokDriver({
  protocol: 'okok-v20',
  models: 'Scales for the OKOK app named ADV',
  addressOffset: 13,
  finalFlagOffset: 6,
  getFrame(advertisement) {
    const bytes = getManufacturerPayload(advertisement, 0x20ca);
    return bytes.length === 19 && xorBytes(bytes.subarray(0, 13)) === 0x20 ? bytes : undefined;
  },
  readWeightKg: (bytes) => readU16be(bytes, 8) / (hasBit(readU8(bytes, 6), 2) ? 100 : 10),
});

export const okokV11Driver = createOkokDriver({
  protocol: 'okok-v11',
  models: 'Scales for the OKOK app named Chipsea-BLE',
  addressOffset: 17,
  getFrame(advertisement) {
    const bytes = getManufacturerPayload(advertisement, 0x11ca);
    return bytes.length === 23 && xorBytes(bytes.subarray(0, 17)) === 0xdb ? bytes : undefined;
  },
  readWeightKg: (bytes) => readWeightWithProperties(bytes, 3, 9),
});

export const okokF0ffDriver = createOkokDriver({
  protocol: 'okok-f0ff',
  models: 'Scales for the OKOK app named Chipsea-BLE',
  addressOffset: 12,
  getFrame(advertisement) {
    const bytes = getManufacturerPayload(advertisement, 0xf0ff);
    return bytes.length === 18 ? bytes : undefined;
  },
  readWeightKg: (bytes) => readU16le(bytes, 2) / 10,
});
