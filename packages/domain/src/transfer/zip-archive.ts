import { sumBy } from 'es-toolkit/math';
import { unzipSync, type UnzipFileFilter, type Unzipped } from 'fflate';
import { yieldIfDue } from '../scheduling';
import { BYTES_PER_MB, FileRefusedError, MAX_UNPACKED_BYTES, MAX_ZIP_BYTES } from './file-refusal';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const BYTES_PER_EXTRACTION = BYTES_PER_MB;

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export interface ZipEntry {
  name: string;
  /** The declared unpacked size. fflate allocates no more than this for the entry. */
  originalSize: number;
}

export function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function isZip(bytes: Uint8Array): boolean {
  return hasSignature(bytes, ZIP_SIGNATURE);
}

function unzipOrRefuse(bytes: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch {
    throw new FileRefusedError('damagedZip');
  }
}

/** Reads only the central directory. */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  if (bytes.length > MAX_ZIP_BYTES) throw new FileRefusedError('tooLarge');
  const entries: ZipEntry[] = [];
  unzipOrRefuse(bytes, (entry) => {
    entries.push(entry);
    return false;
  });
  return entries;
}

/** Extracts `entries` a few at a time, so that the archive is never in memory unpacked. */
export async function forEachZipFile(
  bytes: Uint8Array,
  entries: ZipEntry[],
  callback: (file: NamedFile) => Promise<void> | void,
): Promise<void> {
  if (sumBy(entries, ({ originalSize }) => originalSize) > MAX_UNPACKED_BYTES)
    throw new FileRefusedError('tooLarge');

  const pendingNames = new Set<string>();
  let pendingBytes = 0;
  for (const entry of entries) {
    pendingNames.add(entry.name);
    pendingBytes += entry.originalSize;
    if (pendingBytes < BYTES_PER_EXTRACTION && entry !== entries.at(-1)) continue;

    const files = unzipOrRefuse(bytes, ({ name }) => pendingNames.delete(name));
    pendingBytes = 0;
    for (const [name, fileBytes] of Object.entries(files)) {
      await yieldIfDue();
      await callback({ name, bytes: fileBytes });
    }
  }
}
