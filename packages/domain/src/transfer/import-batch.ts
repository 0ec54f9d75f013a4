import { z } from 'zod';
import { timestampSchema } from '../time';
import { createTextSchema, idSchema } from '../validation';

export const IMPORT_PAGE_SIZE = 1000;
export const FILE_NAME_LENGTH = { min: 0, max: 255 };

/** One completed import. It syncs, so any phone of the account can undo it. */
export const importBatchSchema = z.object({
  fileName: createTextSchema(FILE_NAME_LENGTH),
  importedAt: timestampSchema,
  recordCount: z.int32().min(1),
});

/** Ids that a batch created. They are paged so that no synced record grows with the file. */
export const importPageSchema = z.object({
  batchId: idSchema,
  recordKind: createTextSchema({ min: 1, max: 40 }),
  recordIds: z.array(idSchema).max(IMPORT_PAGE_SIZE),
});
