export function buildEmotionEntry(profileId, overrides = {}) {
  return { profileId, at: '2026-05-02T18:15:00Z', tags: ['calm'], intensity: 3, ...overrides };
}
