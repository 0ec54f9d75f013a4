export const ENTITY_SAMPLES = {
  device: {
    create: async () => ({
      kind: 'scale',
      name: 'Bathroom scale',
      pairedAt: '2026-05-02T07:10:00Z',
    }),
    update: { name: 'Upstairs scale' },
    invalid: { kind: 'thermometer' },
  },
  readingReceipt: {
    create: async () => ({ fingerprint: '4200', deviceTimeMs: 1_777_705_800_000 }),
    update: { deviceTimeMs: 1_777_705_801_000 },
    invalid: { fingerprint: '64200' },
  },
};
