export const ENTITY_SAMPLES = {
  emotionEntry: {
    create: async ({ profileId }) => ({
      profileId,
      at: '2026-05-02T18:15:00Z',
      tags: ['calm', 'grateful'],
      intensity: 4,
      memo: 'A slow evening.',
    }),
    update: { tags: ['tired'], intensity: 2 },
    invalid: { tags: ['happy', 'calm', 'grateful', 'loved', 'excited', 'proud'] },
  },
};
