import { yieldIfDue } from '@bht/domain/scheduling';
import { Gzip, strToU8 } from 'fflate';

const CHUNK_BYTES = 64 * 1024;

/** Compresses a chunk at a time, so that a large body does not block the screen. */
export async function gzipText(text: string): Promise<Uint8Array<ArrayBuffer>> {
  const input = strToU8(text);
  const output: number[][] = [];
  const gzip = new Gzip({ level: 3 }, (bytes) => output.push(Array.from(bytes)));
  for (let offset = 0; offset < input.length; offset += CHUNK_BYTES) {
    // Not before the first chunk: Android pauses timers in the background, and one save must still go out.
    if (offset > 0) await yieldIfDue();
    const end = offset + CHUNK_BYTES;
    gzip.push(input.subarray(offset, end), end >= input.length);
  }
  return Uint8Array.from(output.flat());
}
