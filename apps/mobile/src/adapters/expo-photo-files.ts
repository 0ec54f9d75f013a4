import type * as FileSystem from 'expo-file-system';
import type { PhotoFiles } from '../ports/photos';

export function createPhotoFiles({ Directory, File, Paths }: typeof FileSystem): PhotoFiles {
  // Resolved at each start, because the iOS container path changes between app updates.
  const directory = new Directory(Paths.document, 'photos');
  const getFile = (mediaId: string): FileSystem.File => new File(directory, `${mediaId}.jpg`);

  function findFile(mediaId: string): FileSystem.File | null {
    const file = getFile(mediaId);
    return file.exists ? file : null;
  }

  return {
    write(mediaId, bytes) {
      directory.create({ idempotent: true });
      return Promise.resolve(getFile(mediaId).write(bytes));
    },
    open: (mediaId) => Promise.resolve(findFile(mediaId)),
    getUri: (mediaId) => Promise.resolve(findFile(mediaId)?.uri ?? null),
    delete: (mediaId) => Promise.resolve(findFile(mediaId)?.delete()),
    clear: () => Promise.resolve(directory.exists ? directory.delete() : undefined),
  };
}
