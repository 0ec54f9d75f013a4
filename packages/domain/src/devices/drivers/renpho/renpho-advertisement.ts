import type { Advertisement } from '../../advertisement';
import { getManufacturerPayload } from '../../wire/advertised-data';
import { hasBytesAt, readMacAddress, readU16be } from '../../wire/bytes';

const COMPANY_ID = 0x1a10;
const PRODUCT_PREFIXES = { scale: [0x00, 0x04], tape: [0x00, 0x08] };

export function isRenphoProduct(advertisement: Advertisement, product: 'scale' | 'tape'): boolean {
  return hasBytesAt(
    getManufacturerPayload(advertisement, COMPANY_ID),
    0,
    PRODUCT_PREFIXES[product],
  );
}

export function readRenphoModel(advertisement: Advertisement): number {
  return readU16be(getManufacturerPayload(advertisement, COMPANY_ID), 2);
}

export function readRenphoAddress(advertisement: Advertisement): string | undefined {
  return readMacAddress(getManufacturerPayload(advertisement, COMPANY_ID), 4, 'forward');
}
