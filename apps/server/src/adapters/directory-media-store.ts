import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaKey, MediaStore } from '../ports/media-store';

export function createDirectoryMediaStore(rootDirectory: string): MediaStore {
  const getPath = ({ accountId, mediaId }: MediaKey): string =>
    join(rootDirectory, accountId, `${mediaId}.jpg`);
  return {
    async write(key, bytes) {
      await mkdir(join(rootDirectory, key.accountId), { recursive: true, mode: 0o700 });
      await writeFile(getPath(key), bytes, { flush: true });
    },
    async read(key) {
      try {
        return await readFile(getPath(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    delete: (key) => rm(getPath(key), { force: true }),
    deleteAccount: (accountId) =>
      rm(join(rootDirectory, accountId), { recursive: true, force: true }),
  };
}
