import { sum } from 'es-toolkit/math';
import { deriveId } from '../validation';

const BARCODE_PATTERN = /^(\d{8}|\d{12,14})$/;
const UPC_E_PATTERN = /^[01]\d{7}$/;

function hasValidCheckDigit(code: string): boolean {
  const weightedDigits = Array.from(code, Number)
    .reverse()
    .map((digit, index) => (index % 2 === 0 ? digit : digit * 3));
  return sum(weightedDigits) % 10 === 0;
}

/** The last of a UPC-E's six data digits says where its zeros were removed. */
function restoreZeros(data: string): string {
  const mode = data.charAt(5);
  if (mode <= '2') return `${data.slice(0, 2)}${mode}0000${data.slice(2, 5)}`;
  if (mode === '3') return `${data.slice(0, 3)}00000${data.slice(3, 5)}`;
  if (mode === '4') return `${data.slice(0, 4)}00000${data.charAt(4)}`;
  return `${data.slice(0, 5)}0000${mode}`;
}

/** The UPC-A form of `code`, or undefined if `code` is not a valid UPC-E. */
function expandUpcE(code: string): string | undefined {
  if (!UPC_E_PATTERN.test(code)) return undefined;
  const expanded = `${code.charAt(0)}${restoreZeros(code.slice(1, 7))}${code.charAt(7)}`;
  return hasValidCheckDigit(expanded) ? expanded : undefined;
}

/** The digits of `text`, or undefined unless it is a valid EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14. */
export function parseBarcode(text: string): string | undefined {
  const code = text.replace(/[\s-]/g, '');
  if (!BARCODE_PATTERN.test(code)) return undefined;
  return hasValidCheckDigit(code) || expandUpcE(code) !== undefined ? code : undefined;
}

/**
 * One key for every form of a product's code. Eight digits that are valid as both UPC-E and EAN-8
 * are read as UPC-E, so a typed and a scanned code always agree.
 */
export function normalizeBarcode(code: string): string {
  const digits = (expandUpcE(code) ?? code).replace(/^0+/, '');
  return digits.padStart(digits.length <= 8 ? 8 : 13, '0');
}

/** Two phones that save the same product derive the same id. */
export function getBarcodeFoodId(code: string): string {
  return deriveId('barcodeFood', normalizeBarcode(code));
}
