import type * as Crypto from 'expo-crypto';
import { v7 } from 'uuid';

/** Version 7 ids sort in order of creation. Hermes has no global `crypto` for uuid to use. */
export function createIdGenerator(library: typeof Crypto): () => string {
  // When it is given options, uuid keeps no counter, and ids from one millisecond sort at random.
  let sequence = 0;
  return () => v7({ random: library.getRandomValues(new Uint8Array(16)), seq: sequence++ });
}
