import type * as Crypto from 'expo-crypto';
import { v7 } from 'uuid';

/** Version 7 ids sort by creation time. Hermes has no global `crypto` for uuid to use. */
export function createIdGenerator(library: typeof Crypto): () => string {
  return () => v7({ random: library.getRandomValues(new Uint8Array(16)) });
}
