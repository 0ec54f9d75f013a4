import { MAX_PHOTO_EDGE_PX } from '@bht/domain/media';
import type * as FileSystem from 'expo-file-system';
import type * as Manipulator from 'expo-image-manipulator';
import type * as Compressor from 'react-native-compressor';
import type { CompressPhoto } from '../ports/photos';
import { resizePhoto } from './resize-photo';

export function createPhotoCompressor(
  compressor: typeof Compressor,
  manipulator: typeof Manipulator,
  { File }: typeof FileSystem,
): CompressPhoto {
  return async (uri) => {
    const input = new File(uri);
    const options = {
      compressionMethod: 'auto',
      maxWidth: MAX_PHOTO_EDGE_PX,
      maxHeight: MAX_PHOTO_EDGE_PX,
    } as const;
    const compressed = new File(await compressor.Image.compress(uri, options));
    // Android returns the input, at its original size, whenever the output would have more bytes.
    const output =
      compressed.name === input.name ? new File(await resizePhoto(manipulator, uri)) : compressed;
    const bytes = await output.bytes();
    input.delete();
    output.delete();
    return bytes;
  };
}
