import type { PhotoFiles } from '../../ports/photos';
import { IS_PHOTO_REFERENCED } from '../database/photo-table';
import type { PhotoRow } from '../database/schema';
import type { Session } from '../session/session';
import type { Store } from '../store/store';

interface PhotoServices {
  store: Store;
  session: Session;
  photoFiles: PhotoFiles;
}

/** A draft joins the upload queue when a record that refers to it is saved. */
export async function savePhoto(
  { store, photoFiles }: PhotoServices,
  mediaId: string,
  bytes: Uint8Array,
  status: PhotoRow['status'] = 'draft',
): Promise<void> {
  await photoFiles.write(mediaId, bytes);
  await store.db.insertInto('photos').orIgnore().values({ id: mediaId, status }).execute();
}

/** Returns the photo's local URI, downloading it first if this phone does not have it. */
export async function loadPhoto(services: PhotoServices, mediaId: string): Promise<string | null> {
  const { session, photoFiles } = services;
  const localUri = await photoFiles.getUri(mediaId);
  if (localUri) return localUri;
  const bytes = await session
    .getApi()
    .request<Uint8Array>(`media/${mediaId}`, { responseType: 'bytes' });
  await savePhoto(services, mediaId, bytes, 'uploaded');
  return photoFiles.getUri(mediaId);
}

/** Call only at start, when no open form or pending Undo can still refer to a photo. */
export async function deleteUnreferencedPhotos({
  store,
  photoFiles,
}: PhotoServices): Promise<void> {
  const photos = await store.db
    .selectFrom('photos')
    .select('id')
    .where((expression) => expression.not(IS_PHOTO_REFERENCED))
    .execute();
  for (const { id } of photos) {
    await photoFiles.delete(id);
    await store.db.deleteFrom('photos').where('id', '=', id).execute();
  }
}
