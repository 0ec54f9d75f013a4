import { MAX_PHOTO_EDGE_PX } from '@bht/domain/media';
import type * as FileSystem from 'expo-file-system';
import type * as Manipulator from 'expo-image-manipulator';
import type * as Compressor from 'react-native-compressor';
import type { CompressPhoto } from '../ports/photos';
import { JPEG_QUALITY, resizePhoto } from './resize-photo';

const INTERMEDIATE_QUALITY = 1;
const COMPRESSOR_OPTIONS = {
  compressionMethod: 'auto',
  maxWidth: MAX_PHOTO_EDGE_PX,
  maxHeight: MAX_PHOTO_EDGE_PX,
  quality: JPEG_QUALITY,
} as const;

/**
 * The compressor never receives the picked file: it would copy its GPS tags, can return it at its
 * original size on Android, and crashes the app on iOS if it cannot be decoded.
 */
export function createPhotoCompressor(
  compressor: typeof Compressor,
  manipulator: typeof Manipulator,
  { File }: typeof FileSystem,
): CompressPhoto {
  return async (uri) => {
    const temporaryFiles = [new File(uri)];
    try {
      const resizedUri = await resizePhoto(manipulator, uri, INTERMEDIATE_QUALITY);
      temporaryFiles.push(new File(resizedUri));
      const compressed = new File(await compressor.Image.compress(resizedUri, COMPRESSOR_OPTIONS));
      temporaryFiles.push(compressed);
      return await compressed.bytes();
    } finally {
      for (const file of temporaryFiles) if (file.exists) file.delete();
    }
  };
}
