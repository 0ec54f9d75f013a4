import type { Advertisement, Driver } from './driver';
import { jsonRopeDriver, jsonScaleDriver, jsonTapeDriver } from './drivers/json-message';
import { sigWeightDriver } from './drivers/sig-weight';
import { xiaomiMiV2Driver } from './drivers/xiaomi-mi-v2';

/** In recognition order: protocols share service UUIDs, so the most specific match comes first. */
export const DRIVERS: Driver[] = [
  jsonScaleDriver,
  jsonTapeDriver,
  jsonRopeDriver,
  xiaomiMiV2Driver,
  sigWeightDriver,
];

export function findDriver(advertisement: Advertisement): Driver | undefined {
  return DRIVERS.find((driver) => driver.matches(advertisement));
}
