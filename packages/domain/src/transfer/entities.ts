import { importBatchSchema, importPageSchema } from './import-batch';

export const TRANSFER_ENTITIES = {
  importBatch: {
    path: 'import-batches',
    owner: 'account',
    schema: importBatchSchema,
    timeField: 'importedAt',
  },
  importPage: {
    path: 'import-pages',
    owner: 'account',
    schema: importPageSchema,
    lookupField: 'batchId',
  },
} as const;
