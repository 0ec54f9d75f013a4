import type { Advertisement } from '../advertisement';
import { expandUuid } from '../bluetooth-uuid';
import { readU16le } from './bytes';

const NO_BYTES = new Uint8Array();

/** The manufacturer data after the company id. Empty if `companyId` is given and differs. */
export function getManufacturerPayload(
  { manufacturerData = NO_BYTES }: Advertisement,
  companyId?: number,
): Uint8Array {
  const isOtherCompany = companyId !== undefined && readU16le(manufacturerData, 0) !== companyId;
  return isOtherCompany ? NO_BYTES : manufacturerData.subarray(2);
}

export function hasName({ name = '' }: Advertisement, pattern: RegExp): boolean {
  return pattern.test(name.trim());
}

export function hasService({ serviceUuids }: Advertisement, ...shortUuids: string[]): boolean {
  return shortUuids.some((uuid) => serviceUuids.includes(expandUuid(uuid)));
}
