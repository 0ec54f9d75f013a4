import type { Advertisement } from '../../advertisement';
import { getManufacturerPayload } from '../../wire/advertised-data';
import { readMacAddress, readU16be } from '../../wire/bytes';

export const ETEKCITY_COMPANY_ID = 0x06d0;

/** Encrypted scales share the name, and other VeSync products the company id, so this decides. */
export function readEtekcityModel(advertisement: Advertisement): number {
  return readU16be(getManufacturerPayload(advertisement, ETEKCITY_COMPANY_ID), 7);
}

export function readEtekcityAddress(advertisement: Advertisement): string | undefined {
  return readMacAddress(getManufacturerPayload(advertisement, ETEKCITY_COMPANY_ID), 1, 'reversed');
}
