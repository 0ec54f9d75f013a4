import type { Driver } from '../../driver';
import { getManufacturerPayload } from '../../wire/advertised-data';
import { divideOptional, readU16le, readUintLe } from '../../wire/bytes';
import { createScaleReading } from '../../wire/effects';
import {
  ETEKCITY_COMPANY_ID,
  readEtekcityAddress,
  readEtekcityModel,
} from './etekcity-advertisement';

const MODEL_CODE = 0xc0a9;
const FRAME_LENGTH = 20;

export const etekcityFit8sDriver: Driver = {
  protocol: 'etekcity-fit8s',
  kind: 'scale',
  brand: 'Etekcity',
  models: 'Fit 8S',
  capabilities: ['weight', 'impedance'],
  evidence: 'recordedFrames',
  transport: 'broadcast',
  matchesAdvertisement: (advertisement) => readEtekcityModel(advertisement) === MODEL_CODE,
  readAddress: readEtekcityAddress,
  createBroadcastDecoder: () => (advertisement) => {
    const bytes = getManufacturerPayload(advertisement, ETEKCITY_COMPANY_ID);
    if (bytes.length !== FRAME_LENGTH) return undefined;
    const impedanceOhm = divideOptional(readU16le(bytes, 13));
    return createScaleReading({
      stable: bytes[15] === 1,
      weightKg: readUintLe(bytes, 10, 3) / 1000,
      impedanceOhm,
      awaitsComposition: impedanceOhm === undefined,
    });
  },
};
