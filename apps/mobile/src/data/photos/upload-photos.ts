import { sql } from 'kysely';
import type { PhotoFiles } from '../../ports/photos';
import { ApiError } from '../api/errors';
import type { HttpClient } from '../api/http-client';
import { IS_PHOTO_REFERENCED } from '../database/photo-table';
import { IS_DIRTY } from '../database/record-table';
import type { PhotoRow } from '../database/schema';
import type { Store } from '../store/store';

const UPLOAD_TIMEOUT_MS = 120_000;
// Too large, or not an image. Every other failure, 403 included, is retried.
const PERMANENT_REFUSAL_STATUSES = [413, 415];

async function uploadPhoto(
  api: HttpClient,
  mediaId: string,
  file: Blob,
): Promise<PhotoRow['status']> {
  const body = new FormData();
  body.append('file', file, `${mediaId}.jpg`);
  try {
    await api.request('media', {
      method: 'post',
      searchParams: { id: mediaId },
      body,
      timeout: UPLOAD_TIMEOUT_MS,
    });
    return 'uploaded';
  } catch (error) {
    if (error instanceof ApiError && PERMANENT_REFUSAL_STATUSES.includes(error.status))
      return 'refused';
    throw error;
  }
}

export async function uploadPhotos(
  store: Store,
  api: HttpClient,
  photoFiles: PhotoFiles,
): Promise<void> {
  // A photo waits for its record, because the server deletes photos that nothing refers to.
  const unsyncedIds = sql<string>`(select value from records, json_each(media_ids) where ${IS_DIRTY})`;
  const photos = await store.db
    .selectFrom('photos')
    .select('id')
    .where('status', '=', 'pending')
    .where(IS_PHOTO_REFERENCED)
    .where('id', 'not in', unsyncedIds)
    .execute();

  for (const { id } of photos) {
    const file = await photoFiles.open(id);
    const status = file ? await uploadPhoto(api, id, file) : 'refused';
    await store.write(async (writer) => {
      await writer.db.updateTable('photos').set({ status }).where('id', '=', id).execute();
      writer.markChanged('photoQueue');
    });
  }
}
