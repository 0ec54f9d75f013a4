import { cbc } from '@noble/ciphers/aes.js';
import { md5 } from '@noble/hashes/legacy.js';
import { chunk } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import { decodeAscii, encodeAscii } from '../../wire/bytes';
import { appendXor } from '../../wire/checksums';

const PIECE_LENGTH = 15;

const toBytes = (text: string): Uint8Array => Uint8Array.from(encodeAscii(text));

function createCipher(address: string): ReturnType<typeof cbc> {
  return cbc(md5(toBytes(address.toUpperCase())), toBytes('0'.repeat(16)));
}

/** Encrypts `text` for the scale at `address`, and splits its base64 form into frames. */
export function encodeMessage(address: string, tag: number, text: string): number[][] {
  const base64 = btoa(decodeAscii(createCipher(address).encrypt(toBytes(text))));
  const pieces = chunk(encodeAscii(base64), PIECE_LENGTH);
  return pieces.map((piece, index) =>
    appendXor([tag, pieces.length, index, base64.length, ...piece]),
  );
}

/** Null if `base64` is malformed or was encrypted with another key. */
export function decryptMessage(address: string, base64: string): string | null {
  const [, text] = attempt(() => decodeAscii(createCipher(address).decrypt(toBytes(atob(base64)))));
  return text;
}
