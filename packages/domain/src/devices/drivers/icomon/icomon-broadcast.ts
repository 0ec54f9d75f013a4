import type { Advertisement } from '../../advertisement';
import type { Driver } from '../../driver';
import { getManufacturerPayload } from '../../wire/advertised-data';
import { hasBit, readMacAddress, readU8 } from '../../wire/bytes';
import { createScaleReading } from '../../wire/effects';
import { endsWithFiveBitSum, readMaskedWeightKg } from './icomon-frames';

const COMPANY_ID = 0xa0ac;
const FRAME_LENGTH = 12;
const XOR_KEY = 0xa0;
const WEIGHT_FRAME_TYPE = 0x0d;

function getFrame(advertisement: Advertisement): Uint8Array | undefined {
  const bytes = getManufacturerPayload(advertisement, COMPANY_ID);
  return bytes.length === FRAME_LENGTH && endsWithFiveBitSum(bytes, 6) ? bytes : undefined;
}

export const icomonBroadcastDriver: Driver = {
  protocol: 'icomon-broadcast',
  kind: 'scale',
  brand: 'Silvergear',
  models: 'Smart Scale 108',
  capabilities: ['weight'],
  evidence: 'recordedFrames',
  transport: 'broadcast',
  matchesAdvertisement: (advertisement) => getFrame(advertisement) !== undefined,
  readAddress: (advertisement) => readMacAddress(getFrame(advertisement), 0, 'reversed'),
  createBroadcastDecoder: () => (advertisement) => {
    const frame = getFrame(advertisement);
    if (frame?.[10] !== WEIGHT_FRAME_TYPE) return undefined;
    const bytes = frame.map((byte) => byte ^ XOR_KEY);
    return createScaleReading({
      stable: hasBit(readU8(bytes, 6), 7),
      weightKg: readMaskedWeightKg(bytes, 7),
    });
  },
};
