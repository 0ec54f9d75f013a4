const CUSTOM_EXERCISE = { name: 'Sandbag carry', group: 'strength', bodyParts: ['back'], met: 6 };

export const ENTITY_SAMPLES = {
  customExercise: { create: async () => CUSTOM_EXERCISE, update: { met: 7 }, invalid: { met: 0 } },
  exerciseEntry: {
    create: async ({ profileId }) => ({
      profileId,
      date: '2026-05-02',
      defId: 'goblet-squat',
      sets: [{ reps: 10, weightKg: 16 }],
    }),
    update: { durationSec: 300 },
    invalid: { durationSec: -1 },
  },
  routine: {
    create: async ({ profileId }) => ({
      profileId,
      name: 'Leg day',
      purpose: 'strength',
      goal: 'Squat my own weight',
      items: [{ defId: 'barbell-back-squat', sets: 5, reps: 5, weightKg: 50 }],
    }),
    update: { name: 'Lower body' },
    invalid: { name: '' },
  },
};
