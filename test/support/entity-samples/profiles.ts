export const ENTITY_SAMPLES = {
  profile: {
    create: async () => ({
      name: 'Sam',
      type: 'spouse',
      sex: 'male',
      birthDate: '1985-10-02',
      heightCm: 180,
    }),
    update: { goalWeightKg: 78 },
    invalid: { name: 'x'.repeat(21) },
  },
  settings: {
    create: async () => ({ graphStyle: 'classic' }),
    update: { weightUnit: 'lb' },
    invalid: { graphStyle: 'modern' },
  },
};
