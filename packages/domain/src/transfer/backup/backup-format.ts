import { z } from 'zod';
import { timestampSchema } from '../../time';

export const BACKUP_FORMAT = 'body-health-tracker-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'body-health-backup.json';

export const RECORDS_PATH_PATTERN = /^records\/(\w+)\/\d+\.json$/;
export const PHOTO_PATH_PATTERN = /^photos\/([\da-f-]{36})\.jpg$/;

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: timestampSchema,
  missingPhotoCount: z.int().min(0),
  /** The CRC-32 of every other file, by path. fflate does not verify a ZIP's own checksums. */
  checksums: z.record(z.string(), z.uint32()),
});

export type BackupManifest = z.infer<typeof manifestSchema>;
