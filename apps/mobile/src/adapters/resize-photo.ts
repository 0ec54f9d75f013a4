import { MAX_PHOTO_EDGE_PX } from '@bht/domain/media';
import type * as Manipulator from 'expo-image-manipulator';

export const JPEG_QUALITY = 0.8;

/** Returns the URI of a JPEG copy without metadata, whose longer edge is at most `MAX_PHOTO_EDGE_PX`. */
export async function resizePhoto(
  library: typeof Manipulator,
  uri: string,
  quality = JPEG_QUALITY,
): Promise<string> {
  const context = library.ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const size =
    original.width >= original.height
      ? { width: Math.min(original.width, MAX_PHOTO_EDGE_PX) }
      : { height: Math.min(original.height, MAX_PHOTO_EDGE_PX) };
  const resized = await context.resize(size).renderAsync();
  const result = await resized.saveAsync({ format: library.SaveFormat.JPEG, compress: quality });
  // Each holds a native bitmap, about 50 MB for a camera photo, until it is released.
  for (const sharedObject of [context, original, resized]) sharedObject.release();
  return result.uri;
}
