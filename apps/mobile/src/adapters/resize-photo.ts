import { MAX_PHOTO_EDGE_PX } from '@bht/domain/media';
import type * as Manipulator from 'expo-image-manipulator';

/** Returns the URI of a JPEG copy whose longer edge is at most `MAX_PHOTO_EDGE_PX`. */
export async function resizePhoto(library: typeof Manipulator, uri: string): Promise<string> {
  const { width, height } = await library.ImageManipulator.manipulate(uri).renderAsync();
  const size =
    width >= height
      ? { width: Math.min(width, MAX_PHOTO_EDGE_PX) }
      : { height: Math.min(height, MAX_PHOTO_EDGE_PX) };
  const image = await library.ImageManipulator.manipulate(uri).resize(size).renderAsync();
  return (await image.saveAsync({ format: library.SaveFormat.JPEG, compress: 0.8 })).uri;
}
