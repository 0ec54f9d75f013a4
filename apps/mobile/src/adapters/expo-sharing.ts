import type * as FileSystem from 'expo-file-system';
import type * as ExpoSharing from 'expo-sharing';
import type { Sharing } from '../ports/sharing';

export function createSharing(
  library: typeof ExpoSharing,
  { Directory, File, Paths }: typeof FileSystem,
): Sharing {
  const directory = new Directory(Paths.cache, 'shared');

  function clearFiles(): void {
    if (directory.exists) directory.delete();
  }

  return {
    clearFiles,
    async shareFile({ name, mimeType, bytes }) {
      // The receiving app may read a file after the sheet closes, so it is deleted at the next share.
      clearFiles();
      directory.create();
      const file = new File(directory, name);
      file.write(bytes);
      await library.shareAsync(file.uri, { mimeType });
    },
  };
}
