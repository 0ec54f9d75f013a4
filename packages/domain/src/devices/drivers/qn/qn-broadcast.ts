import type { Advertisement } from '../../advertisement';
import type { Driver } from '../../driver';
import { getManufacturerPayload } from '../../wire/advertised-data';
import { hasBit, hasBytesAt, readMacAddress, readU8, readU16le } from '../../wire/bytes';
import { createScaleReading } from '../../wire/effects';
import { QN_COMPANY_ID } from './qn-frames';

// The weight ends at offset 18.
const MIN_FRAME_LENGTH = 19;

function getFrame(advertisement: Advertisement): Uint8Array | undefined {
  const bytes = getManufacturerPayload(advertisement, QN_COMPANY_ID);
  return bytes.length >= MIN_FRAME_LENGTH && hasBytesAt(bytes, 0, [0xaa, 0xbb]) ? bytes : undefined;
}

export const qnBroadcastDriver: Driver = {
  protocol: 'qn-broadcast',
  kind: 'scale',
  brand: 'Renpho',
  models: 'ES-CS20M (FCC ID 2APXUES-CS20M), ES-26M-W',
  capabilities: ['weight'],
  evidence: 'recordedFrames',
  transport: 'broadcast',
  matchesAdvertisement: (advertisement) => getFrame(advertisement) !== undefined,
  readAddress: (advertisement) => readMacAddress(getFrame(advertisement), 2, 'forward'),
  createBroadcastDecoder: () => (advertisement) => {
    const bytes = getFrame(advertisement);
    if (!bytes) return undefined;
    // Bit 5 of the status looks like the final flag, but provisional frames set it too.
    return createScaleReading({
      stable: hasBit(readU8(bytes, 15), 0),
      weightKg: readU16le(bytes, 17) / 100,
    });
  },
};
