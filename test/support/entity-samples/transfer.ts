import { v7 } from 'uuid';

export const ENTITY_SAMPLES = {
  importBatch: {
    create: async () => ({
      fileName: 'weight.csv',
      importedAt: '2026-05-02T07:10:00Z',
      recordCount: 3,
    }),
    update: { fileName: 'weights.csv' },
    invalid: { recordCount: 0 },
  },
  importPage: {
    create: async () => ({ batchId: v7(), recordKind: 'bodyRecord', recordIds: [v7()] }),
    update: { recordKind: 'meal' },
    invalid: { batchId: 'not-a-uuid' },
  },
};
