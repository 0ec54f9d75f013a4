import { isInRange } from '../../../validation';
import type { Driver } from '../../driver';
import { getManufacturerPayload, hasName } from '../../wire/advertised-data';
import { readMacAddress, readU8, readU16le } from '../../wire/bytes';
import { createScaleReading } from '../../wire/effects';

const FRAME_LENGTH = { min: 18, max: 24 };
const STATES = { settling: 0x1, final: 0x5 };

/** Offsets 17 and 18 may be impedance, but sources disagree, so they are not read. */
export const eufyC20Driver: Driver = {
  protocol: 'eufy-c20',
  kind: 'scale',
  brand: 'Eufy',
  models: 'C20, P3',
  capabilities: ['weight'],
  evidence: 'recordedFrames',
  transport: 'broadcast',
  // The company id's low byte drifts, and its high byte is the start of the address.
  matchesAdvertisement: (advertisement) => hasName(advertisement, /^eufy T91[35]0/i),
  readAddress: ({ manufacturerData }) => readMacAddress(manufacturerData, 1, 'forward'),
  createBroadcastDecoder: () => (advertisement) => {
    const bytes = getManufacturerPayload(advertisement);
    const state = readU8(bytes, 10) & 0x0f;
    if (!isInRange(bytes.length, FRAME_LENGTH) || !Object.values(STATES).includes(state))
      return undefined;
    return createScaleReading({
      stable: state === STATES.final,
      weightKg: readU16le(bytes, 12) / 100,
    });
  },
};
