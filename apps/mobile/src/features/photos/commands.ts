import { savePhoto, type Services } from '../../data';
import type { PhotoSource } from '../../ports/photos';

/** Returns the new media id, or null if the user picked nothing. */
export async function addPhoto(services: Services, source: PhotoSource): Promise<string | null> {
  const uri = await services.photoPicker.pickPhoto(source);
  if (!uri) return null;
  const mediaId = services.generateId();
  await savePhoto(services, mediaId, await services.compressPhoto(uri));
  return mediaId;
}
