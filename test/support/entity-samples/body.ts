const measuredAt = '2026-05-02T07:10:00Z';

export const ENTITY_SAMPLES = {
  bodyRecord: {
    create: async ({ profileId }) => ({
      profileId,
      measuredAt,
      weightKg: 64.2,
      metrics: { bodyFatPct: 24.1 },
    }),
    update: { weightKg: 64.5 },
    invalid: { weightKg: 300.1 },
  },
  measureRecord: {
    create: async ({ profileId }) => ({ profileId, measuredAt, parts: { waist: 80, hip: 92 } }),
    update: { parts: { waist: 79, hip: 92 } },
    invalid: { parts: { waist: 4 } },
  },
};
