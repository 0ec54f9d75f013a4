import { KG_PER_LB } from '../../../units';
import type { Advertisement } from '../../advertisement';
import type { StoredReading } from '../../reading';
import { getManufacturerPayload } from '../../wire/advertised-data';
import { readMacAddress } from '../../wire/bytes';
import type { LiveValues } from '../../wire/effects';

const COMPANY_ID = 0x0157;

export type XiaomiFrame = LiveValues & StoredReading;

export function readXiaomiAddress(advertisement: Advertisement): string | undefined {
  return readMacAddress(getManufacturerPayload(advertisement, COMPANY_ID), 0, 'forward');
}

/** Jin mode needs no case, because a hundredth of a jin equals the kilogram step of 1/200. */
export function decodeWeightKg(rawWeight: number, isInPounds: boolean): number {
  return isInPounds ? (rawWeight / 100) * KG_PER_LB : rawWeight / 200;
}
