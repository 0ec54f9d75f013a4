import { KG_PER_LB } from '../../units';
import { expandUuid } from '../bluetooth-uuid';
import { createView, hasBit } from '../bytes';
import type { Advertisement, Driver, DriverEffect } from '../driver';

const SERVICE = expandUuid('181B');
const FRAME_LENGTH = 13;
const OVERLOAD = 0xfff0;
const FIRST_IMPEDANCE_ERROR = 0xfffd;
const FLAG_BITS = { pounds: 0, impedanceReady: 9, stable: 13, steppedOff: 15 };

function decodeAdvertisement({ serviceData }: Advertisement): DriverEffect[] {
  const bytes = serviceData[SERVICE];
  if (bytes?.length !== FRAME_LENGTH) return [];
  const view = createView(bytes);
  const flags = view.getUint16(0, true);
  const rawImpedance = view.getUint16(9, true);
  const rawWeight = view.getUint16(11, true);
  if (rawWeight === 0 || rawWeight === OVERLOAD) return [];

  const isImpedanceReady = hasBit(flags, FLAG_BITS.impedanceReady);
  const hasImpedance = isImpedanceReady && rawImpedance > 0 && rawImpedance < FIRST_IMPEDANCE_ERROR;
  const steppedOff = hasBit(flags, FLAG_BITS.steppedOff);
  return [
    {
      type: 'reading',
      reading: {
        kind: 'scale',
        stable: hasBit(flags, FLAG_BITS.stable),
        // A hundredth of a jin equals the kilogram step of 1/200.
        weightKg: hasBit(flags, FLAG_BITS.pounds) ? (rawWeight / 100) * KG_PER_LB : rawWeight / 200,
        impedanceOhm: hasImpedance ? rawImpedance : undefined,
        awaitsComposition: !isImpedanceReady && !steppedOff,
        steppedOff,
      },
    },
  ];
}

export const xiaomiMiV2Driver: Driver = {
  protocol: 'xiaomi-mi-v2',
  kind: 'scale',
  transport: 'broadcast',
  matches: ({ serviceData }) => serviceData[SERVICE]?.length === FRAME_LENGTH,
  createSession: () => ({ onAdvertisement: decodeAdvertisement }),
};
