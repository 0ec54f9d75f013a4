import crc32 from 'crc/calculators/crc32';
import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { getEntityDefinition, isEntityKind } from '../../entities';
import { forEachSliced } from '../../scheduling';
import { idSchema } from '../../validation';
import { FileRefusedError } from '../file-refusal';
import type { PlannedRecord } from '../plan/plan-builder';
import { forEachZipFile, isZip, listZipEntries, type ZipEntry } from '../zip-archive';
import {
  BACKUP_VERSION,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  PHOTO_PATH_PATTERN,
  RECORDS_PATH_PATTERN,
  type BackupManifest,
} from './backup-format';

const pageSchema = z.array(z.looseObject({ id: idSchema }));

export interface Backup extends Pick<BackupManifest, 'createdAt' | 'missingPhotoCount'> {
  records: PlannedRecord[];
  /** Records that break a limit of their schema, as a merge of two phones' edits can. */
  invalidRecordCount: number;
  photoIds: string[];
  forEachPhoto: (callback: (mediaId: string, bytes: Uint8Array) => Promise<void>) => Promise<void>;
}

export function isBackup(bytes: Uint8Array): boolean {
  return isZip(bytes) && listZipEntries(bytes).some(({ name }) => name === MANIFEST_PATH);
}

function parseJson<Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch {
    throw new FileRefusedError('damagedBackup');
  }
}

async function readManifest(zipBytes: Uint8Array, entries: ZipEntry[]): Promise<BackupManifest> {
  let manifestBytes: Uint8Array = new Uint8Array();
  const manifestEntries = entries.filter(({ name }) => name === MANIFEST_PATH);
  await forEachZipFile(zipBytes, manifestEntries, ({ bytes }) => {
    manifestBytes = bytes;
  });
  if (parseJson(manifestBytes, manifestHeaderSchema).version > BACKUP_VERSION)
    throw new FileRefusedError('newerBackup');
  return parseJson(manifestBytes, manifestSchema);
}

function getPhotoId(path: string): string {
  return path.replace(PHOTO_PATH_PATTERN, '$1');
}

/** Verifies every file before it returns, so a damaged backup restores nothing. */
export async function readBackup(zipBytes: Uint8Array): Promise<Backup> {
  if (!isBackup(zipBytes)) throw new FileRefusedError('notBackup');
  const allEntries = listZipEntries(zipBytes);
  const { checksums, createdAt, missingPhotoCount } = await readManifest(zipBytes, allEntries);
  const entries = allEntries.filter(
    ({ name }) => RECORDS_PATH_PATTERN.test(name) || PHOTO_PATH_PATTERN.test(name),
  );

  const unverifiedPaths = new Set(Object.keys(checksums));
  const records: PlannedRecord[] = [];
  let invalidRecordCount = 0;
  await forEachZipFile(zipBytes, entries, async ({ name, bytes }) => {
    if (crc32(bytes) >>> 0 !== checksums[name]) throw new FileRefusedError('damagedBackup');
    unverifiedPaths.delete(name);
    const kind = RECORDS_PATH_PATTERN.exec(name)?.[1];
    if (kind === undefined) return;
    if (!isEntityKind(kind)) throw new FileRefusedError('newerBackup');
    await forEachSliced(parseJson(bytes, pageSchema), (entity) => {
      if (getEntityDefinition(kind).schema.safeParse(entity).success)
        records.push({ kind, entity });
      else invalidRecordCount += 1;
    });
  });
  if (unverifiedPaths.size > 0) throw new FileRefusedError('damagedBackup');

  const photoEntries = entries.filter(({ name }) => PHOTO_PATH_PATTERN.test(name));
  return {
    createdAt,
    missingPhotoCount,
    records,
    invalidRecordCount,
    photoIds: photoEntries.map(({ name }) => getPhotoId(name)),
    forEachPhoto: (callback) =>
      forEachZipFile(zipBytes, photoEntries, ({ name, bytes }) =>
        callback(getPhotoId(name), bytes),
      ),
  };
}
