import { expect, test } from 'vitest';
import { normalizeBarcode, parseBarcode } from '.';

test.each([
  ['012345678905', '0012345678905'],
  ['00012345678905', '0012345678905'],
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '0012345000065'],
])('%s and %s are the same product', (first, second) => {
  expect(normalizeBarcode(first)).toBe(normalizeBarcode(second));
});

test('an EAN-8 keeps its eight digits', () => {
  expect(normalizeBarcode('96385074')).toBe('96385074');
});

test('spaces and hyphens in a typed code are ignored', () => {
  expect(parseBarcode(' 0 12345-67890 5')).toBe('012345678905');
});

test.each(['', '12345', '012345678906', '01234567890x', '04252615'])('refuses "%s"', (text) => {
  expect(parseBarcode(text)).toBeUndefined();
});
