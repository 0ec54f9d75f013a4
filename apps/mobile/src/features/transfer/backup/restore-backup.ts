import { getEntityDefinition } from '@bht/domain/entities';
import { isSameName, type Profile } from '@bht/domain/profiles';
import { forEachSliced, type ProgressListener } from '@bht/domain/scheduling';
import { type Backup, type PlannedRecord } from '@bht/domain/transfer';
import type { Services, StoreReader, StoreWriter } from '../../../data';
import { toSqlList } from '../../../data/database/record-table';
import { savePhoto } from '../../../data/photos/local-photos';
import { flatMapPages, insertAbsentRecords, selectAbsentRecords } from '../storage/insert-records';

export interface RestorePreview {
  backup: Backup;
  newRecordCount: number;
  /** The names of the profiles that restoring would archive. */
  replacedNames: string[];
}

/** A new account's first profile, if it has no records, gives way to the backup's of that name. */
async function listEmptyNamesakes(store: StoreReader, added: PlannedRecord[]): Promise<Profile[]> {
  const addedProfiles = added
    .filter(({ kind, entity }) => kind === 'profile' && !entity.archived)
    .map(({ entity }) => entity as Profile);
  const namesakes: Profile[] = [];
  for (const profile of await store.list('profile')) {
    const isNamesake =
      addedProfiles.every(({ id }) => id !== profile.id) &&
      addedProfiles.some(({ name }) => isSameName(name, profile.name));
    if (profile.archived || !isNamesake) continue;
    const ownRecords = store.db.selectFrom('records').where('profile_id', '=', profile.id);
    if (!(await ownRecords.select('id').limit(1).executeTakeFirst())) namesakes.push(profile);
  }
  return namesakes;
}

export async function previewRestore(store: StoreReader, backup: Backup): Promise<RestorePreview> {
  const absent = await flatMapPages(backup.records, (kind, page) =>
    selectAbsentRecords(store, kind, page),
  );
  const namesakes = await listEmptyNamesakes(store, absent);
  return {
    backup,
    newRecordCount: absent.length,
    replacedNames: namesakes.map(({ name }) => name),
  };
}

/** A restored record's photo is queued even if this phone has it, because the server may not. */
async function queuePhotos(
  writer: StoreWriter,
  savedIds: string[],
  restored: PlannedRecord[],
): Promise<void> {
  const mediaIds = [...savedIds];
  await forEachSliced(restored, ({ kind, entity }) => {
    const media = entity[getEntityDefinition(kind).mediaField ?? ''] ?? [];
    mediaIds.push(...([media].flat() as string[]));
  });
  await writer.db
    .updateTable('photos')
    .set({ status: 'pending' })
    .where('id', 'in', toSqlList(mediaIds))
    .execute();
  writer.markChanged('photoQueue');
}

/** Adds what the account lacks and leaves every live record as it is. Returns the number added. */
export async function restoreBackup(
  services: Services,
  { backup, onProgress }: { backup: Backup; onProgress?: ProgressListener },
): Promise<number> {
  // Photos are saved as drafts, which the next start deletes if the transaction fails.
  const savedPhotoIds: string[] = [];
  await backup.forEachPhoto(async (mediaId, bytes) => {
    if (await services.photoFiles.open(mediaId)) return;
    await savePhoto(services, mediaId, bytes);
    savedPhotoIds.push(mediaId);
  });

  return services.store.write(async (writer) => {
    const restored = await insertAbsentRecords(writer, backup.records, onProgress);
    for (const { id } of await listEmptyNamesakes(writer, restored))
      await writer.update('profile', id, { archived: true });
    await queuePhotos(writer, savedPhotoIds, restored);
    return restored.length;
  });
}
