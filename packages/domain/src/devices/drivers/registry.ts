import type { Advertisement } from '../advertisement';
import type { Driver, DriverContext } from '../driver';
import { beurerBf700Driver } from './beurer/beurer-bf700';
import { etekcityEsf551Driver } from './etekcity/etekcity-esf551';
import { etekcityFit8sDriver } from './etekcity/etekcity-fit8s';
import { eufyC20Driver } from './eufy/eufy-c20';
import { eufyCfDriver } from './eufy/eufy-cf';
import { eufyP2Driver } from './eufy/eufy-p2';
import { icomonA2Driver } from './icomon/icomon-a2';
import { icomonAc02Driver } from './icomon/icomon-ac02';
import { icomonBroadcastDriver } from './icomon/icomon-broadcast';
import { icomonD5Driver } from './icomon/icomon-d5';
import { jsonRopeDriver, jsonScaleDriver, jsonTapeDriver } from './json/json-message';
import { medisanaBs44xDriver } from './medisana/medisana-bs44x';
import { okokC0Driver, okokF0ffDriver, okokV11Driver, okokV20Driver } from './okok/okok';
import { qnBroadcastDriver } from './qn/qn-broadcast';
import { qnGattDriver } from './qn/qn-gatt';
import { renpho55aaDriver } from './renpho/renpho-55aa';
import { renphoRopeDriver } from './renpho/renpho-rope';
import { renphoTapeDriver } from './renpho/renpho-tape';
import { sigRenphoWbe28Driver } from './sig/sig-renpho-wbe28';
import { sigWeightDriver } from './sig/sig-weight';
import { soehnleDriver } from './sig/soehnle';
import { xiaomiMiV1Driver } from './xiaomi/xiaomi-mi-v1';
import { xiaomiMiV2Driver } from './xiaomi/xiaomi-mi-v2';
import { yunmaiDriver } from './yunmai/yunmai';

export const DRIVERS: Driver[] = [
  xiaomiMiV1Driver,
  xiaomiMiV2Driver,
  renphoTapeDriver,
  renphoRopeDriver,
  eufyCfDriver,
  eufyP2Driver,
  eufyC20Driver,
  qnBroadcastDriver,
  renpho55aaDriver,
  etekcityEsf551Driver,
  etekcityFit8sDriver,
  icomonBroadcastDriver,
  okokV20Driver,
  okokV11Driver,
  okokF0ffDriver,
  okokC0Driver,
  sigRenphoWbe28Driver,
  qnGattDriver,
  icomonAc02Driver,
  icomonA2Driver,
  icomonD5Driver,
  yunmaiDriver,
  beurerBf700Driver,
  medisanaBs44xDriver,
  soehnleDriver,
  jsonScaleDriver,
  jsonTapeDriver,
  jsonRopeDriver,
  // Last, because scales with protocols of their own advertise the standard services too.
  sigWeightDriver,
];

export function findDriverByProtocol(protocol: string | undefined): Driver | undefined {
  return DRIVERS.find((driver) => driver.protocol === protocol);
}

export function findDriverByAdvertisement(advertisement: Advertisement): Driver | undefined {
  return DRIVERS.find((driver) => driver.matchesAdvertisement(advertisement));
}

export function findDriverByCharacteristics(
  device: Pick<DriverContext, 'advertisement' | 'characteristics'>,
): Driver | undefined {
  return DRIVERS.find((driver) => driver.matchesCharacteristics?.(device));
}

export function findDriverByFrame(bytes: Uint8Array, characteristic: string): Driver | undefined {
  return DRIVERS.find((driver) => driver.matchesFrame?.(bytes, characteristic));
}
