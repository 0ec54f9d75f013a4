import { ENTITY_KINDS, getEntityDefinition } from '@bht/domain/entities';
import { yieldIfDue, type ProgressListener } from '@bht/domain/scheduling';
import type { RecordData } from '@bht/domain/sync';
import { createTimestamp, getDay } from '@bht/domain/time';
import { BackupWriter, MAX_ZIP_BYTES } from '@bht/domain/transfer';
import type { Services } from '../../../data';
import { ApiError, TransportError } from '../../../data/api/errors';
import { loadPhoto } from '../../../data/photos/local-photos';
import { forEachPage } from '../storage/read-pages';

/** Leaves room for the records, so that every file is small enough to restore. */
export const MAX_PHOTO_BYTES_PER_PART = MAX_ZIP_BYTES / 2;

/** Every part holds all records, and the photos from `firstPhotoId` on that fit. */
export interface BackupPart {
  number: number;
  firstPhotoId: string;
}

export interface BackupResult {
  missingPhotoCount: number;
  nextPart?: BackupPart;
}

/** Reads in one transaction, so that a sync cannot change the records midway. Returns their photo ids. */
function addRecords(
  { store }: Services,
  backup: BackupWriter,
  onProgress: ProgressListener,
): Promise<string[]> {
  return store.write(async (snapshot) => {
    const photoIds = new Set<string>();
    for (const [index, kind] of ENTITY_KINDS.entries()) {
      const { mediaField = '' } = getEntityDefinition(kind);
      await forEachPage(snapshot, { kind }, (entities: RecordData[]) => {
        backup.addRecords(kind, entities);
        for (const id of entities.flatMap((entity) => entity[mediaField] ?? []))
          photoIds.add(id as string);
      });
      onProgress((index + 1) / ENTITY_KINDS.length);
    }
    return [...photoIds].sort();
  });
}

/** The reader downloads a photo that this phone lacks, until the server proves unreachable. */
function createPhotoReader(services: Services): (mediaId: string) => Promise<Uint8Array | null> {
  let isServerReachable = true;
  return async (mediaId) => {
    try {
      if (isServerReachable) await loadPhoto(services, mediaId);
    } catch (error) {
      if (error instanceof TransportError) isServerReachable = false;
      else if (!(error instanceof ApiError)) throw error;
    }
    const file = await services.photoFiles.open(mediaId);
    return file && new Uint8Array(await file.arrayBuffer());
  };
}

export async function saveBackup(
  services: Services,
  {
    part = { number: 1, firstPhotoId: '' },
    onProgress,
  }: { part?: BackupPart; onProgress?: ProgressListener },
): Promise<BackupResult> {
  const backup = new BackupWriter();
  const allPhotoIds = await addRecords(services, backup, (fraction) => onProgress?.(fraction / 2));
  const photoIds = allPhotoIds.filter((id) => id >= part.firstPhotoId);

  const readPhoto = createPhotoReader(services);
  let nextPart: BackupPart | undefined;
  let missingPhotoCount = 0;
  let photoBytes = 0;
  for (const [index, mediaId] of photoIds.entries()) {
    if (photoBytes >= MAX_PHOTO_BYTES_PER_PART) {
      nextPart = { number: part.number + 1, firstPhotoId: mediaId };
      break;
    }
    const bytes = await readPhoto(mediaId);
    if (bytes) backup.addPhoto(mediaId, bytes);
    else missingPhotoCount += 1;
    photoBytes += bytes?.length ?? 0;
    onProgress?.((1 + index / photoIds.length) / 2);
    await yieldIfDue();
  }

  const createdAt = createTimestamp(services.clock.now());
  const suffix = nextPart || part.number > 1 ? `-part-${part.number}` : '';
  await services.sharing.shareFile({
    name: `body-health-backup-${getDay(createdAt)}${suffix}.zip`,
    mimeType: 'application/zip',
    bytes: await backup.finish({ createdAt, missingPhotoCount }),
  });
  return { missingPhotoCount, nextPart };
}
