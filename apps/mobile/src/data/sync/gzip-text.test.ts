import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { gzipText } from './gzip-text';

const TEXT = Array.from({ length: 60_000 }, (_, index) => `é${index * 7919}`).join('');

test.each([
  ['one byte', 'a'],
  ['exactly one chunk', 'a'.repeat(65_536)],
  ['one byte more than a chunk', 'a'.repeat(65_537)],
  ['many chunks with two-byte characters', TEXT],
])('zlib reads back %s', async (_name, text) => {
  expect(gunzipSync(await gzipText(text)).toString()).toBe(text);
});
