import { sql, type UpdateQueryBuilder, type UpdateResult } from 'kysely';
import type { Database, PhotoRow, Tables } from './schema';

/** A live record refers to the photo. The unary plus keeps SQLite on the index by status. */
export const IS_PHOTO_REFERENCED = sql<boolean>`+id in (select value from records, json_each(media_ids) where media_ids is not null)`;

/** An update that adds the photos with `status` to the upload queue. */
export function buildPhotoEnqueue(
  db: Database,
  status: PhotoRow['status'],
): UpdateQueryBuilder<Tables, 'photos', 'photos', UpdateResult> {
  return db.updateTable('photos').set({ status: 'pending' }).where('status', '=', status);
}
